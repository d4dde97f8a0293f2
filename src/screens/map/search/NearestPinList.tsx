import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { BrigadePin } from '@/models/brigadePins';
import { findNearest, getDistanceMeters, type Coordinates } from '@/models/geo';

import { BrigadePinRow } from './BrigadePinRow';

const MAX_ROW_COUNT = 30;

interface NearestPinListProps {
  pins: BrigadePin[];
  center: Coordinates;
  onPinPress: (pin: BrigadePin) => void;
}

export function NearestPinList({ pins, center, onPinPress }: NearestPinListProps) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const nearestPins = useMemo(() => findNearest(pins, center, MAX_ROW_COUNT), [pins, center]);

  return (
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
  );
}
