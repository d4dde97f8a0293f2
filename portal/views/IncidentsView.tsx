import { useTranslation } from 'react-i18next';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { Button, ListFooter, Stack } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import type { IncidentTableProps } from '@/screens/incidents/history/IncidentList';
import { getIncidentRouteName } from '@/screens/incidents/history/IncidentRow';
import { IncidentsScreen } from '@/screens/incidents/history/IncidentsScreen';
import { IncidentFlags } from '@/screens/incidents/IncidentFlags';

import { Table, TableScroller, type Column } from '../components/Table';
import { useFitsTable } from '../navigation/paneLayout';

function IncidentTable({ query, header }: IncidentTableProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const isDetailRoute = useIsDetailRoute();

  const columns: Column<ApiSchema<'IncidentSummary'>>[] = [
    {
      key: 'type',
      title: t('portal.incidents.type'),
      renderCell: ({ incidentClass, type }) => (
        <>
          <IncidentClassTile incidentClass={incidentClass} size={32} />
          {type}
        </>
      ),
    },
    { key: 'address', title: t('portal.incidents.address'), renderCell: ({ address }) => address },
    {
      key: 'time',
      title: t('portal.incidents.time'),
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      key: 'status',
      title: t('portal.incidents.status'),
      renderCell: (incident) => <IncidentFlags incident={incident} />,
    },
  ];

  return (
    <TableScroller>
      <Stack>
        {header}
        <Table
          label={t('incidents.title')}
          columns={columns}
          rows={query.data ?? []}
          getRowKey={({ id }) => id}
          isRowSelected={({ id }) => isDetailRoute('Incident', { alarmId: id })}
          onRowPress={(incident) =>
            navigation.navigate(getIncidentRouteName(incident), { alarmId: incident.id })
          }
        />
        {query.hasNextPage && (
          <Button
            variant="plain"
            label={t('portal.incidents.loadMore')}
            onPress={() => query.fetchNextPage({ cancelRefetch: false })}
          />
        )}
        <ListFooter query={query} />
      </Stack>
    </TableScroller>
  );
}

export function IncidentsView() {
  return <IncidentsScreen Table={useFitsTable('Incidents') ? IncidentTable : undefined} />;
}
