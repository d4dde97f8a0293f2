import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="danger"
      title={t('ui.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('ui.retry'), onPress: onRetry }}
    />
  );
}
