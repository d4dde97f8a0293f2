import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/theme';
import { startConnectivityTracking } from '@/services/connectivity';
import type { DeviceServices } from '@/services/device/deviceServices';
import { setVersionHeader } from '@/services/httpClient';
import { restoreLocalState } from '@/services/local/restoreLocalState';

/** Returns true once the fonts and the stored state are loaded. */
export function useAppStartup(services: DeviceServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    setVersionHeader(services.appVersion);
    startConnectivityTracking();
    void restoreLocalState(services.secureStorage).then(() => setIsStateRestored(true));
  }, [services]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
