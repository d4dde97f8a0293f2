import { useEffect } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { trimTileStore } from '@/services/offlineMapService';

/** Measuring the store reads every directory, so it waits until start-up is over. */
const TRIM_DELAY_MS = 15_000;

export function useTileStoreTrim(): void {
  const { tileStore } = useDeviceServices();

  useEffect(() => {
    // A failed trim is repeated at the next start.
    const timer = setTimeout(() => trimTileStore(tileStore).catch(() => undefined), TRIM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [tileStore]);
}
