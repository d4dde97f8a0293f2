import type { DevicePosition, LocationService } from '@/services/device/location';

type Listener = (position: DevicePosition) => void;

const listeners = new Set<Listener>();
let intervalMs = 1000;
let currentFix: DevicePosition | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Replays one fix per interval. The last one remains the position until the drive is stopped. */
export function startSimulatedDrive([fix, ...laterFixes]: DevicePosition[]): void {
  clearTimeout(timer);
  if (!fix) return;
  currentFix = fix;
  listeners.forEach((listener) => listener(fix));
  timer = setTimeout(() => startSimulatedDrive(laterFixes), intervalMs);
}

export function stopSimulatedDrive(): void {
  clearTimeout(timer);
  currentFix = undefined;
}

/** Passes the device's positions through, except during a simulated drive. */
export function withSimulatedDrive(
  location: LocationService,
  fixIntervalMs = intervalMs,
): LocationService {
  intervalMs = fixIntervalMs;
  return {
    ...location,
    getCurrentPosition: async () => currentFix ?? location.getCurrentPosition(),
    watchPosition(listener, onError) {
      listeners.add(listener);
      if (currentFix) listener(currentFix);
      const stopWatching = location.watchPosition(
        (position) => {
          if (!currentFix) listener(position);
        },
        () => {
          if (!currentFix) onError?.();
        },
      );
      return () => {
        listeners.delete(listener);
        stopWatching();
      };
    },
  };
}
