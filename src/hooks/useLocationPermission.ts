import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

const LOCATION_PERMISSION_KEY = ['public', 'locationPermission'];

/** `permission` is read again whenever the app returns to the foreground. */
export function useLocationPermission() {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: LOCATION_PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnMount: 'always',
    meta: { persist: false },
  });

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(LOCATION_PERMISSION_KEY, await location.requestPermission());
  }, [location, queryClient]);

  return { permission, requestPermission };
}
