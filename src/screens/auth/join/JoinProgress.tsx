import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';

import { AppText, EmptyState, Notice, QueryView, Stack } from '@/components/ui';
import { useJoinStatus } from '@/hooks/useJoinStatus';
import type { ApiSchema } from '@/models/api';
import { openUnitTab } from '@/navigation/openBrigadeTab';

import { JoinForm } from './JoinForm';
import { PendingRequest } from './PendingRequest';

export function JoinProgress({ brigadeId }: { brigadeId: string }) {
  return <QueryView query={useJoinStatus(brigadeId)}>{(status) => <JoinStatusView status={status} />}</QueryView>;
}

function JoinStatusView({ status: { brigade, hasAdmin, request } }: { status: ApiSchema<'JoinStatus'> }) {
  const { t } = useTranslation();
  const area = [brigade.gmina && `gm. ${brigade.gmina}`, brigade.county && `pow. ${brigade.county}`];

  if (request?.status === 'active') {
    return (
      <EmptyState
        icon={faCircleCheck}
        tone="success"
        title={t('auth.join.activeTitle')}
        message={t('auth.join.activeMessage', { brigade: brigade.name })}
        action={{ label: t('auth.join.openBrigade'), onPress: () => openUnitTab(brigade.id) }}
      />
    );
  }
  return (
    <>
      <Stack gap="xxs">
        <AppText variant="title" role="heading" aria-level={2}>
          {brigade.name}
        </AppText>
        {area.some(Boolean) && (
          <AppText variant="meta" color="textSecondary">
            {area.filter(Boolean).join(', ')}
          </AppText>
        )}
      </Stack>
      {request?.status === 'declined' && (
        <Notice tone="danger" title={t('auth.join.declinedTitle')} message={t('auth.join.declinedMessage')} />
      )}
      {!hasAdmin && <Notice title={t('auth.join.noAdminTitle')} message={t('auth.join.noAdminMessage')} />}
      {request?.status === 'pending' ? (
        <PendingRequest brigadeId={brigade.id} note={request.note} requestedAt={request.requestedAt} />
      ) : (
        <JoinForm brigadeId={brigade.id} />
      )}
    </>
  );
}
