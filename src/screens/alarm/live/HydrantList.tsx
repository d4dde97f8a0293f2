import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getFeatureName } from '@/components/map';
import { Row, RowGroup } from '@/components/ui';
import { useAlarmHydrants } from '@/hooks/alarms/useAlarm';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Alarm } from '@/models/alarm';
import type { MapFeature } from '@/services/mapService';

const MAX_ROW_COUNT = 3;

/** The type decides the equipment: an underground hydrant needs a standpipe. */
function describeHydrant({ hydrantType, label }: MapFeature, t: TFunction): string {
  return [hydrantType && t(`map.feature.types.${hydrantType}`), label].filter(Boolean).join(' · ');
}

export function HydrantList({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const isOnline = useIsOnline();
  const { data: hydrants, isError, refetch } = useAlarmHydrants(alarm);
  if (alarm.lat === null) return null;

  return (
    <RowGroup
      title={t('alarm.hydrants.title')}
      footer={alarm.isApproximate ? t('alarm.hydrants.approximate') : undefined}
    >
      {!hydrants && !isError && <Row title={t(isOnline ? 'ui.loading' : 'ui.offline.title')} />}
      {!hydrants && isError && (
        <Row title={t('ui.loadFailed')} value={t('ui.retry')} onPress={refetch} />
      )}
      {hydrants?.length === 0 && <Row title={t('alarm.hydrants.none')} />}
      {hydrants?.slice(0, MAX_ROW_COUNT).map((hydrant) => (
        <Row
          key={hydrant.id}
          icon={hydrant.hydrantType === 'suctionPoint' ? faWater : faDroplet}
          title={getFeatureName(hydrant, t)}
          subtitle={describeHydrant(hydrant, t)}
          value={formatDistance(hydrant.distanceMeters)}
        />
      ))}
    </RowGroup>
  );
}
