import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function MenuOverview() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={faGear}
      tone="neutral"
      title={t('portal.menu.title')}
      message={t('portal.menu.message')}
    />
  );
}
