import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isTransientError, toApiError } from '@/services/apiError';

export function isAddressLocked(error: unknown): boolean {
  return toApiError(error).code === 'ADDRESS_LOCKED';
}

export function SignInError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  if (isAddressLocked(error)) {
    return (
      <Notice tone="danger" title={t('auth.signIn.lockedTitle')} message={getErrorMessage(error)} />
    );
  }
  return (
    <Notice
      tone="danger"
      message={
        toApiError(error).code === 'OFFLINE' ? t('auth.signIn.offline') : getErrorMessage(error)
      }
      action={isTransientError(error) ? { label: t('ui.retry'), onPress: onRetry } : undefined}
    />
  );
}
