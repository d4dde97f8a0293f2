import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/theme';
import { startConnectivityTracking } from '@/services/connectivity';
import type { DeviceServices } from '@/services/device/deviceServices';
import { setVersionHeader } from '@/services/httpClient';
import { useFavoritesStore } from '@/services/local/favoritesStore';
import { useSavedAreaStore } from '@/services/local/savedAreaStore';
import { restoreSession } from '@/services/local/sessionStore';
import { useSettingsStore } from '@/services/local/settingsStore';

/** Unreadable storage leaves the defaults in place: the public map must still open. */
async function restoreLocalState(services: DeviceServices): Promise<void> {
  await Promise.allSettled([
    restoreSession(services.secureStorage),
    useSettingsStore.persist.rehydrate(),
    useFavoritesStore.persist.rehydrate(),
    useSavedAreaStore.persist.rehydrate(),
  ]);
}

/** Returns true once the fonts and the stored state are loaded. */
export function useAppStartup(services: DeviceServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    setVersionHeader(services.appVersion);
    startConnectivityTracking();
    void restoreLocalState(services).then(() => setIsStateRestored(true));
  }, [services]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
