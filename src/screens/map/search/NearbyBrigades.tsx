import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, RowGroup } from '@/components/ui';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { BrigadePin } from '@/models/brigadePins';
import { findNearest, getDistanceMeters, type Coordinates } from '@/models/geo';

import { BrigadePinRow } from './BrigadePinRow';

const MAX_ROW_COUNT = 30;

interface NearbyBrigadesProps {
  center: Coordinates;
  onPinPress: (pin: BrigadePin) => void;
}

export function NearbyBrigades({ center, onPinPress }: NearbyBrigadesProps) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const query = useBrigadePins();
  const nearestPins = useMemo(
    () => findNearest(query.data ?? [], center, MAX_ROW_COUNT),
    [query.data, center],
  );

  return (
    <QueryView
      query={query}
      isEmpty={(pins) => pins.length === 0}
      empty={
        <EmptyState
          icon={faWarehouse}
          title={t('map.list.emptyTitle')}
          message={t('map.list.emptyMessage')}
        />
      }
    >
      {() => (
        <RowGroup variant="plain" title={t('map.list.title')}>
          {nearestPins.map((pin) => (
            <BrigadePinRow
              key={pin.id}
              pin={pin}
              distance={formatDistance(getDistanceMeters(center, pin))}
              onPress={onPinPress}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
