import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, OfflineEditNotice, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useJoinRequests } from '@/hooks/useJoinRequests';

import { JoinRequestCard } from './JoinRequestCard';

export function JoinRequestsScreen() {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const query = useJoinRequests(brigadeId);

  return (
    <Screen header={<BackHeader title={t('auth.requests.title')} />} onRefresh={query.refetch}>
      <QueryView
        query={query}
        isEmpty={(requests) => requests.length === 0}
        empty={
          <EmptyState
            icon={faUserPlus}
            title={t('auth.requests.emptyTitle')}
            message={t('auth.requests.emptyMessage')}
          />
        }
      >
        {(requests) => (
          <>
            <OfflineEditNotice />
            {requests.map((request) => (
              <JoinRequestCard key={request.membershipId} brigadeId={brigadeId} request={request} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
