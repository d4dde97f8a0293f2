import { useQuery } from '@tanstack/react-query';

import { toBrigadePins } from '@/models/brigadePins';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { BRIGADE_PINS_PATH, fetchBrigadePins } from '@/services/mapService';

import { createStoredQueryOptions, getStoredQueryKey } from './storedQueryOptions';

export const brigadePinKeys = { all: getStoredQueryKey(BRIGADE_PINS_PATH) };

/** Every brigade in one download, so that no request reveals which area the user is in. */
export function useBrigadePins() {
  const { tileStore } = useDeviceServices();
  return useQuery({
    ...createStoredQueryOptions(tileStore, BRIGADE_PINS_PATH, fetchBrigadePins),
    select: toBrigadePins,
  });
}
