import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const title = t('ui.loadFailed');
  const action = { label: t('ui.retry'), onPress: onRetry };

  if (isCompact) return <Notice tone="danger" title={title} action={action} />;
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
