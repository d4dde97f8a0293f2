import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui';
import { ThemeProvider } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { DeviceServices } from '@/services/device/deviceServices';
import { DeviceServicesContext } from '@/services/device/DeviceServicesContext';
import { getSessionToken, onSessionEnd } from '@/services/local/sessionStore';
import { useSettingsStore } from '@/services/local/settingsStore';
import { clearPrivateQueries, createPersistOptions } from '@/services/queryClient';

interface AppProvidersProps extends PropsWithChildren {
  services: DeviceServices;
  queryClient: QueryClient;
}

function useAppearanceScheme(): 'light' | 'dark' {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSettingsStore((settings) => settings.appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  const scheme = useAppearanceScheme();
  const [persistOptions] = useState(() => createPersistOptions(services.appVersion));

  useEffect(() => onSessionEnd(() => clearPrivateQueries(queryClient)), [queryClient]);

  /** Covers a session that ended while the cache was not being written. */
  function handleCacheRestored() {
    if (!getSessionToken()) clearPrivateQueries(queryClient);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceServicesContext value={services}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={handleCacheRestored}
          >
            <I18nextProvider i18n={i18n}>
              <ThemeProvider scheme={scheme}>
                {children}
                <OverlayHost />
              </ThemeProvider>
            </I18nextProvider>
          </PersistQueryClientProvider>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
