import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, QueryView, Screen } from '@/components/ui';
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

/** Only commanders and admins see it: another member may read their own medical checks alone. */
function MissingChecksNotice({ crew }: { crew: CrewMember[] }) {
  const { t } = useTranslation();
  const { isCommander, isAdmin } = useActiveMembership();
  const count = crew.filter(({ medicalStatus }) => medicalStatus === 'missing').length;
  if (count === 0 || !(isCommander || isAdmin)) return null;

  return (
    <Notice
      tone="warning"
      title={t('portal.expiries.missingChecksTitle', { count })}
      message={t('portal.expiries.missingChecksMessage')}
    />
  );
}

function DueRecords({ crew, columns }: { crew: CrewMember[]; columns: ExpiryColumn[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = listDueRecords(crew, columns);
  if (records.length === 0) {
    return (
      <EmptyState
        icon={faCalendarCheck}
        tone="neutral"
        title={t('portal.expiries.emptyTitle')}
        message={t('portal.expiries.emptyMessage')}
      />
    );
  }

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
      <MissingChecksNotice crew={crewQuery.data ?? []} />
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
