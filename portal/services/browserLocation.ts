import {
  toDevicePosition,
  type DevicePosition,
  type LocationService,
  type PermissionState,
} from '@/services/device/location';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, timeout: 15_000 };

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function getCurrentPosition(): Promise<DevicePosition> {
  const position = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
  return toDevicePosition(position);
}

export const browserLocation: LocationService = {
  getPermission,
  getCurrentPosition,

  /** A browser shows its prompt only when a position is requested. */
  async requestPermission() {
    const permission = await getPermission();
    if (permission !== 'undetermined') return permission;
    return getCurrentPosition().then((): PermissionState => 'granted', getPermission);
  },

  watchPosition(listener, onError) {
    const watchId = navigator.geolocation.watchPosition(
      (position) => listener(toDevicePosition(position)),
      onError,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
