import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { AlertCheckResult } from '@/services/device/push';

const ALERT_STATUS_KEY = ['public', 'alertStatus'];

export function isFixable({ state }: AlertCheckResult): boolean {
  return state === 'denied' || state === 'undetermined';
}

/** The system's notification settings, read again whenever the app returns to the foreground. */
export function useAlertStatus() {
  const { push } = useDeviceServices();
  return useQuery({
    queryKey: ALERT_STATUS_KEY,
    queryFn: () => push?.checkAlerts() ?? [],
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });
}
