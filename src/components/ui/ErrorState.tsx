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
  const content = {
    tone: 'danger',
    title: t('ui.loadFailed'),
    message: getErrorMessage(error),
    action: { label: t('ui.retry'), onPress: onRetry },
  } as const;

  return isCompact ? (
    <Notice {...content} />
  ) : (
    <EmptyState icon={faTriangleExclamation} {...content} />
  );
}
