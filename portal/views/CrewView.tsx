import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import { CrewScreen } from '@/screens/unit/crew/CrewScreen';
import type { CrewMember } from '@/services/crewService';

import { Table, TableScroller, type Column } from '../components/Table';
import { useFitsTable } from '../navigation/paneLayout';
import { ExpiryCell } from './ExpiryCell';
import { MemberName } from './MemberName';
import { useExpiryColumns } from './useExpiryColumns';

function CrewTable({ members }: { members: CrewMember[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { query, columns: expiryColumns } = useExpiryColumns();

  const columns: Column<CrewMember>[] = [
    {
      key: 'member',
      title: t('portal.crew.member'),
      renderCell: (member) => <MemberName member={member} />,
      footer: t('portal.crew.validCount'),
    },
    ...expiryColumns.map(({ key, title, getExpiry }) => ({
      key,
      title,
      isCompact: true,
      renderCell: (member: CrewMember) => <ExpiryCell expiry={getExpiry(member)} />,
      footer: members.map(getExpiry).filter((expiry) => expiry && expiry.status !== 'expired')
        .length,
    })),
  ];

  return (
    <QueryView query={query}>
      {() => (
        <TableScroller>
          <Table
            label={t('unit.crew.title')}
            columns={columns}
            rows={members}
            getRowKey={({ membershipId }) => membershipId}
            isRowSelected={({ membershipId }) => isDetailRoute('Member', { membershipId })}
            onRowPress={({ membershipId }) => navigation.navigate('Member', { membershipId })}
          />
        </TableScroller>
      )}
    </QueryView>
  );
}

export function CrewView() {
  return <CrewScreen Table={useFitsTable('Crew') ? CrewTable : undefined} />;
}
