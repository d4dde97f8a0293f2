import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faNotesMedical } from '@fortawesome/free-solid-svg-icons/faNotesMedical';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useCrew } from '@/hooks/useCrew';
import { useAppNavigation } from '@/navigation/types';
import type { CrewMember } from '@/services/crewService';

import { Table, TableScroller } from '../components/Table';
import { ExpiryCell } from './ExpiryCell';
import { MemberName } from './MemberName';
import { OverviewHeading } from './OverviewHeading';
import { useExpiryColumns, type ExpiryColumn } from './useExpiryColumns';

/** The records that have expired or soon will, the earliest first. */
function listDueRecords(crew: CrewMember[], columns: ExpiryColumn[]) {
  return crew
    .flatMap((member) =>
      columns.flatMap(({ key, title, getExpiry }) => {
        const expiry = getExpiry(member);
        if (!expiry || expiry.status === 'valid') return [];
        return { key: `${member.membershipId}:${key}`, member, title, expiry };
      }),
    )
    .sort((left, right) => (left.expiry.remainingDays ?? 0) - (right.expiry.remainingDays ?? 0));
}

function NoDueRecords({ crew }: { crew: CrewMember[] }) {
  const { t } = useTranslation();
  const count = crew.filter(({ medicalStatus }) => medicalStatus === 'missing').length;

  return count > 0 ? (
    <EmptyState
      icon={faNotesMedical}
      tone="warning"
      title={t('portal.expiries.missingChecksTitle', { count })}
      message={t('portal.expiries.missingChecksMessage')}
    />
  ) : (
    <EmptyState
      icon={faCircleCheck}
      tone="success"
      title={t('portal.expiries.emptyTitle')}
      message={t('portal.expiries.emptyMessage')}
    />
  );
}

function DueRecords({ crew, columns }: { crew: CrewMember[]; columns: ExpiryColumn[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = listDueRecords(crew, columns);
  if (records.length === 0) return <NoDueRecords crew={crew} />;

  return (
    <TableScroller>
      <Table
        label={t('portal.expiries.title')}
        columns={[
          {
            key: 'member',
            title: t('portal.crew.member'),
            renderCell: ({ member }) => <MemberName member={member} />,
          },
          { key: 'record', title: t('portal.expiries.record'), renderCell: ({ title }) => title },
          {
            key: 'expiry',
            title: t('portal.expiries.validUntil'),
            isCompact: true,
            renderCell: ({ expiry }) => <ExpiryCell expiry={expiry} />,
          },
        ]}
        rows={records}
        getRowKey={({ key }) => key}
        onRowPress={({ member: { membershipId } }) =>
          navigation.navigate('Member', { membershipId })
        }
      />
    </TableScroller>
  );
}

export function UnitOverview() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crewQuery = useCrew(useActiveMembership().brigadeId);
  const { query: matrixQuery, columns } = useExpiryColumns();

  return (
    <Screen scroll={false} offlineBanner={false}>
      <OverviewHeading title={t('portal.expiries.title')}>
        <Button
          variant="plain"
          label={t('portal.expiries.showAll')}
          onPress={() => navigation.navigate('Crew')}
        />
      </OverviewHeading>
      <QueryView query={crewQuery}>
        {(crew) => (
          <QueryView query={matrixQuery}>
            {() => <DueRecords crew={crew} columns={columns} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
