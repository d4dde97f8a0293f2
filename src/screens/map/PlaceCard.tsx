import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { useTranslation } from 'react-i18next';

import { MarkerGraphic } from '@/components/map';
import { AppText, Button } from '@/components/ui';
import { formatCoordinates } from '@/models/geo';
import type { SearchResult } from '@/services/searchService';

import { MapCard } from './MapCard';

interface PlaceCardProps {
  place: SearchResult;
  /** Absent while hydrants are shown. */
  onShowHydrants?: () => void;
  onClose: () => void;
}

export function PlaceCard({ place, onShowHydrants, onClose }: PlaceCardProps) {
  const { t } = useTranslation();

  return (
    <MapCard
      title={place.label}
      subtitle={place.detail ?? (place.kind === 'coordinates' ? null : formatCoordinates(place))}
      leading={<MarkerGraphic appearance={{ icon: 'place' }} />}
      onClose={onClose}
    >
      {place.approximate && (
        <AppText variant="meta" weight="semibold" color="warning">
          {t(
            place.kind === 'roadPosition'
              ? 'map.place.approximateRoadPosition'
              : 'map.place.approximate',
          )}
        </AppText>
      )}
      {onShowHydrants && (
        <Button
          variant="tonal"
          icon={faDroplet}
          label={t('map.place.showHydrants')}
          onPress={onShowHydrants}
        />
      )}
    </MapCard>
  );
}
