import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';

export function NoMarksState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();
  const addAction = { label: t('unit.marks.add'), onPress: () => navigation.navigate('MarkForm') };

  return (
    <EmptyState
      icon={faTags}
      title={t('unit.marks.emptyTitle')}
      message={t('unit.marks.emptyMessage')}
      action={isCommander ? addAction : undefined}
    />
  );
}
