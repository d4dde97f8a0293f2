import { useEffect, useState } from 'react';

import { startConnectivityTracking } from '@/services/connectivity';
import type { DeviceServices } from '@/services/device/deviceServices';
import { setVersionHeader } from '@/services/httpClient';
import { restoreLocalState } from '@/services/local/restoreLocalState';

/** Returns true once the stored state is loaded. */
export function useAppStartup(services: DeviceServices): boolean {
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    setVersionHeader(services.appVersion);
    startConnectivityTracking();
    void restoreLocalState(services.secureStorage).then(() => setIsStateRestored(true));
  }, [services]);

  return isStateRestored;
}
