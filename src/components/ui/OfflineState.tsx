import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { useReplaceOfflineBanner } from './offlineMessages';

export function OfflineState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  useReplaceOfflineBanner();
  const content = {
    icon: faPlugCircleXmark,
    title: t('ui.offline.title'),
    message: t('ui.offline.message'),
  };

  return isCompact ? (
    <Notice tone="warning" {...content} />
  ) : (
    <EmptyState tone="neutral" {...content} />
  );
}
