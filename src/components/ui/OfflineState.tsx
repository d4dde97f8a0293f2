import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={faPlugCircleXmark}
      tone="neutral"
      title={t('ui.offline.title')}
      message={t('ui.offline.message')}
    />
  );
}
