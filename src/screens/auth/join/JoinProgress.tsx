import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';

import { BrigadeHeading } from '@/components/BrigadeHeading';
import { getStationIcon, MapBanner } from '@/components/map';
import { EmptyState, Notice, QueryView } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useJoinStatus } from '@/hooks/useJoinStatus';
import type { ApiSchema } from '@/models/api';
import { openUnitTab } from '@/navigation/openBrigadeTab';

import { JoinForm } from './JoinForm';
import { PendingRequest } from './PendingRequest';

const STATION_MAP_HEIGHT = 140;

export function JoinProgress({ brigadeId }: { brigadeId: string }) {
  return (
    <QueryView query={useJoinStatus(brigadeId)}>
      {(status) => <JoinStatusView status={status} />}
    </QueryView>
  );
}

function JoinStatusView({
  status: { brigade, hasAdmin, request },
}: {
  status: ApiSchema<'JoinStatus'>;
}) {
  const { t } = useTranslation();
  // On a small phone the map would push the submit button out of view.
  const isNarrow = useIsNarrowWindow();
  const { id, name, lat, lng } = brigade;

  if (request?.status === 'active') {
    return (
      <EmptyState
        icon={faCircleCheck}
        tone="success"
        title={t('auth.join.activeTitle')}
        message={t('auth.join.activeMessage', { brigade: name })}
        action={{ label: t('auth.join.openBrigade'), onPress: () => openUnitTab(id) }}
      />
    );
  }
  return (
    <>
      {!isNarrow && (
        <MapBanner
          isRounded
          height={STATION_MAP_HEIGHT}
          label={t('brigade.stationMap')}
          markers={[{ id, lat, lng, label: name, icon: getStationIcon(brigade) }]}
        />
      )}
      <BrigadeHeading brigade={brigade} />
      {request?.status === 'declined' && (
        <Notice
          tone="danger"
          title={t('auth.join.declinedTitle')}
          message={t('auth.join.declinedMessage')}
        />
      )}
      {!hasAdmin && (
        <Notice title={t('auth.join.noAdminTitle')} message={t('auth.join.noAdminMessage')} />
      )}
      {request?.status === 'pending' ? (
        <PendingRequest brigadeId={id} note={request.note} requestedAt={request.requestedAt} />
      ) : (
        <JoinForm brigadeId={id} hasAdmin={hasAdmin} />
      )}
    </>
  );
}
