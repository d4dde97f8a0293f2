import { useEffect, useState } from 'react';

import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { DevicePosition } from '@/services/device/location';

type GpsStatus = 'available' | 'searching' | 'denied';

/** A position from a cell tower cannot tell one street from the next. */
const MAX_ACCURACY_METERS = 100;
const SIGNAL_TIMEOUT_MS = 8000;
const WATCH_RETRY_DELAY_MS = 5000;

/** `position` is the last usable fix, also while the signal is lost. */
export function useVehiclePosition() {
  const { location } = useDeviceServices();
  const { permission, requestPermission } = useLocationPermission();
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const [hasSignal, setHasSignal] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  useEffect(() => {
    if (permission !== 'granted') return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function handleFix(fix: DevicePosition) {
      if ((fix.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) return;
      setPosition(fix);
      setHasSignal(true);
      clearTimeout(timer);
      // Some receivers report nothing while the vehicle stands still.
      if (!fix.speedMetersPerSecond) return;
      timer = setTimeout(() => setHasSignal(false), SIGNAL_TIMEOUT_MS);
    }

    // A watch that failed because location services were off does not resume by itself.
    function handleError() {
      setHasSignal(false);
      clearTimeout(timer);
      timer = setTimeout(() => setRetryCount(retryCount + 1), WATCH_RETRY_DELAY_MS);
    }

    const stopWatching = location.watchPosition(handleFix, handleError);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [location, permission, retryCount]);

  const signalStatus = hasSignal ? 'available' : 'searching';
  const gpsStatus: GpsStatus = permission === 'denied' ? 'denied' : signalStatus;
  return { position, gpsStatus };
}
