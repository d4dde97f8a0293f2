import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { restoreLocalState } from '@/services/local/restoreLocalState';
import { useSessionStore } from '@/services/local/sessionStore';
import { retryTokenRevocation } from '@/services/sessionService';

/** Repeats a token read that a locked phone refused, and a sign-out that missed the server. */
export function useSessionRecovery(): void {
  const { secureStorage } = useDeviceServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && !useSessionStore.getState().isLoaded) void restoreLocalState(secureStorage);
  }, [isForeground, secureStorage]);

  useEffect(() => {
    if (isForeground && isOnline) void retryTokenRevocation();
  }, [isForeground, isOnline]);
}
