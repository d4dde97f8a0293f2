export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyMeters: number | null;
  /** Course over ground, clockwise from north. */
  headingDegrees: number | null;
  speedMetersPerSecond: number | null;
  /** Epoch milliseconds of the fix. */
  timestamp: number;
}

/** The foreground position. Nothing in this service sends it anywhere. */
export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects when the permission is missing or no fix is available. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Reports about one fix a second until the returned function is called. */
  watchPosition(listener: (position: DevicePosition) => void, onError?: () => void): () => void;
  /** Absent where the app cannot open the page that grants the permission. */
  openSettings?(): Promise<void>;
}

/** The shape that expo-location and the Geolocation API share. */
interface PlatformPosition {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'accuracy' | 'heading' | 'speed', number | null>;
}

/** iOS reports an unknown value as -1, and browsers as NaN. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toDevicePosition({ coords, timestamp }: PlatformPosition): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: toKnownValue(coords.accuracy),
    headingDegrees: toKnownValue(coords.heading),
    speedMetersPerSecond: toKnownValue(coords.speed),
    timestamp,
  };
}
