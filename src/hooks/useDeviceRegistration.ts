import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { isFixable, useAlertStatus } from '@/hooks/useAlertStatus';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useIsSignedIn } from '@/hooks/useSession';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { AlertCheckResult, PushService } from '@/services/device/push';
import { registerDevice, sendTestPush } from '@/services/deviceService';

const REGISTRATION_MAX_AGE_MS = 60 * 60_000;
const RETRY_INTERVAL_MS = 30_000;

async function registerPushToken(push: PushService, results: AlertCheckResult[]): Promise<string> {
  const device = await push.getToken();
  await registerDevice({
    ...device,
    canRing: !results.some(isFixable),
    allowsCriticalAlerts: results.some(
      ({ requirement, state }) => requirement === 'doNotDisturb' && state === 'granted',
    ),
  });
  return device.token;
}

/** A query, because the request is idempotent and must repeat on reconnect, resume and change. */
export function useDeviceRegistration() {
  const { push } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const results = useAlertStatus().data;
  const {
    data: token,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['deviceRegistration', results],
    queryFn: push && results && isSignedIn ? () => registerPushToken(push, results) : skipToken,
    staleTime: REGISTRATION_MAX_AGE_MS,
    // A setting that is turned off and on again must be reported again.
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    meta: { persist: false },
  });
  const retry = useCallback(() => void refetch(), [refetch]);

  return { token, isRegistered: token !== undefined, hasFailed: isError && !token, retry };
}

export function useSendTestPush() {
  const { t } = useTranslation();
  return useSaveMutation({
    mutationFn: sendTestPush,
    onSuccess: (_result, delaySeconds) =>
      showToast({
        message: t(
          delaySeconds > 0 ? 'alarm.alertCheck.testScheduled' : 'alarm.alertCheck.testSent',
        ),
        tone: 'success',
      }),
  });
}
