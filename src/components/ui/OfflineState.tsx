import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useReplaceOfflineBanner } from './offlineMessages';

export function OfflineState() {
  const { t } = useTranslation();
  useReplaceOfflineBanner();

  return (
    <EmptyState
      icon={faPlugCircleXmark}
      tone="neutral"
      title={t('ui.offline.title')}
      message={t('ui.offline.message')}
    />
  );
}
