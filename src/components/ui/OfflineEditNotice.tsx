import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';
import { useReplaceOfflineBanner } from './offlineMessages';

export function OfflineEditNotice() {
  const { t } = useTranslation();
  useReplaceOfflineBanner();
  if (useIsOnline()) return null;

  return <Notice tone="warning" icon={faPlugCircleXmark} message={t('ui.offline.editing')} />;
}
