import { useTranslation } from 'react-i18next';

import { BackHeader, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useCrew } from '@/hooks/useCrew';

import { CrewList, type CrewListProps } from './CrewList';

export function CrewScreen({ Table }: Pick<CrewListProps, 'Table'>) {
  const { t } = useTranslation();
  const crewQuery = useCrew(useActiveMembership().brigadeId);

  return (
    <Screen scroll={false} header={<BackHeader title={t('unit.crew.title')} />}>
      <QueryView query={crewQuery}>
        {(crew) => <CrewList crew={crew} onRefresh={crewQuery.refetch} Table={Table} />}
      </QueryView>
    </Screen>
  );
}
