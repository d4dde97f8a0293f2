import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { AppProviders } from '@/AppProviders';
import { useTheme } from '@/constants/theme';
import { FONT_ASSETS } from '@/constants/theme/fontAssets';
import { useAppStartup } from '@/hooks/useAppStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createQueryClient } from '@/services/queryClient';

void SplashScreen.preventAutoHideAsync();

function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

/** `children` are drawn over the screens, inside the providers. */
export function App({ services, children }: PropsWithChildren<{ services: DeviceServices }>) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = useAppStartup(services) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => services.screen.lockPortrait(), [services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ThemedStatusBar />
      <RootNavigator />
      {children}
    </AppProviders>
  );
}
