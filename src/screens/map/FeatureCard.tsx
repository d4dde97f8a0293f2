import { useTranslation } from 'react-i18next';

import { getFeatureAppearance, getFeatureName, MarkerGraphic } from '@/components/map';
import { Button, SummaryStrip } from '@/components/ui';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatCoordinates, getDistanceMeters, type Coordinates } from '@/models/geo';
import type { MapFeature } from '@/services/mapService';

import { MapCard } from './MapCard';

const ORIGIN_NAMES = ['place', 'ownPosition', 'station'] as const;

interface FeatureCardProps {
  feature: MapFeature;
  /** The distance is measured from the first of these that is known. */
  origins: Record<(typeof ORIGIN_NAMES)[number], Coordinates | null | undefined>;
  onLocate: () => void;
  onClose: () => void;
}

export function FeatureCard({ feature, origins, onLocate, onClose }: FeatureCardProps) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { kind, hydrantType, diameterMm, roadRef } = feature;
  const originName = ORIGIN_NAMES.find((name) => origins[name]) ?? 'ownPosition';
  const origin = origins[originName];

  const fact =
    kind === 'kmPost'
      ? { label: t('map.feature.road'), value: roadRef }
      : { label: t('map.feature.diameter'), value: diameterMm && `${diameterMm} mm` };
  const distance = origin && formatDistance(getDistanceMeters(origin, feature));

  return (
    <MapCard
      title={getFeatureName(feature, t)}
      subtitle={
        kind === 'hydrant'
          ? t(`map.feature.types.${hydrantType ?? 'unknown'}`)
          : formatCoordinates(feature)
      }
      leading={<MarkerGraphic appearance={getFeatureAppearance(feature)} />}
      onClose={onClose}
    >
      <SummaryStrip
        unknownLabel={t('map.feature.unknown')}
        items={[
          { label: fact.label, value: fact.value || null },
          { label: t(`map.feature.distanceFrom.${originName}`), value: distance ?? '—' },
        ]}
      />
      {!origin && <Button variant="tonal" label={t('map.feature.measure')} onPress={onLocate} />}
    </MapCard>
  );
}
