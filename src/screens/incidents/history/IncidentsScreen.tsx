import { useTranslation } from 'react-i18next';

import { PageTitle, Screen } from '@/components/ui';

import { ActiveFilterChips } from './ActiveFilterChips';
import { IncidentList, type IncidentListProps } from './IncidentList';
import { IncidentsActions } from './IncidentsActions';
import { useIncidentFilter } from './useIncidentFilter';

export function IncidentsScreen({ Table }: Pick<IncidentListProps, 'Table'>) {
  const { t } = useTranslation();
  const { filter, setFilter } = useIncidentFilter();
  const actions = <IncidentsActions filter={filter} onChangeFilter={setFilter} />;

  return (
    <Screen scroll={false} header={<PageTitle title={t('incidents.title')} actions={actions} />}>
      <ActiveFilterChips filter={filter} onChange={setFilter} />
      <IncidentList filter={filter} Table={Table} />
    </Screen>
  );
}
