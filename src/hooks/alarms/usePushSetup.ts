import { useEffect, useRef } from 'react';

import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { useLanguage } from '@/hooks/useLanguage';
import { useMe } from '@/hooks/useMe';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

/** Keeps this phone able to ring: its channels, its permission and its token on the server. */
export function usePushSetup(): void {
  const { push } = useDeviceServices();
  const language = useLanguage();
  const { data: results, refetch: checkAlerts } = useAlertStatus();
  const { token, retry: registerAgain } = useDeviceRegistration();
  const hasPrompted = useRef(false);
  // A visitor is never asked. An applicant is, so that the approval can be announced.
  const hasBrigade = Boolean(useMe().data?.memberships.length);
  const canPrompt = Boolean(results?.some(({ state }) => state === 'undetermined'));

  useEffect(() => {
    void push?.configure();
  }, [push, language]);

  useEffect(() => {
    if (!hasBrigade || !canPrompt || hasPrompted.current) return;
    hasPrompted.current = true;
    void push?.requestPermission().then(() => checkAlerts());
  }, [push, hasBrigade, canPrompt, checkAlerts]);

  useEffect(() => {
    // Reading the token also fires this listener, so an unchanged token must not register again.
    if (token) return push?.onTokenChange((next) => next.token !== token && registerAgain());
  }, [push, token, registerAgain]);
}
