import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getSessionToken, onSessionEnd } from '@/services/local/sessionStore';

/** The public map looks the same without a session, so an expired one would go unnoticed. */
export function useSignOutToast(): void {
  const { t } = useTranslation();

  useEffect(
    () =>
      onSessionEnd(() => {
        if (!getSessionToken()) showToast({ message: t('common.gate.signedOut'), tone: 'warning' });
      }),
    [t],
  );
}
