import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, Screen } from '@/components/ui';
import { EMPTY_FILTER } from '@/models/incidents';

import { ActiveFilterChips } from './ActiveFilterChips';
import { IncidentList, type IncidentListProps } from './IncidentList';
import { IncidentsActions } from './IncidentsActions';

export function IncidentsScreen({ Table }: Pick<IncidentListProps, 'Table'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const actions = <IncidentsActions filter={filter} onChangeFilter={setFilter} />;

  return (
    <Screen scroll={false} header={<PageTitle title={t('incidents.title')} actions={actions} />}>
      <ActiveFilterChips filter={filter} onChange={setFilter} />
      <IncidentList filter={filter} Table={Table} />
    </Screen>
  );
}
