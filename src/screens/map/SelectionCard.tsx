import { useHomeStation } from '@/hooks/useHomeStation';

import { FeatureCard } from './FeatureCard';
import type { MapLayersState } from './layers/useMapLayers';
import { LocationProblemCard } from './LocationProblemCard';
import { PlaceCard } from './PlaceCard';
import type { useMapSelection } from './useMapSelection';
import type { useOwnPosition } from './useOwnPosition';

interface SelectionCardProps {
  selection: ReturnType<typeof useMapSelection>;
  ownPosition: ReturnType<typeof useOwnPosition>;
  layers: MapLayersState;
}

/** One card at a time: closing it reveals the next in this order. */
export function SelectionCard({ selection, ownPosition, layers }: SelectionCardProps) {
  const station = useHomeStation();
  const { feature, place } = selection;

  if (ownPosition.problem) {
    return (
      <LocationProblemCard problem={ownPosition.problem} onClose={ownPosition.dismissProblem} />
    );
  }
  if (feature) {
    return (
      <FeatureCard
        feature={feature}
        origins={{ place, ownPosition: ownPosition.position, station }}
        onLocate={ownPosition.locate}
        onClose={() => selection.selectFeature(null)}
      />
    );
  }
  if (!place) return null;
  return (
    <PlaceCard
      place={place}
      onShowHydrants={layers.enabled.hydrants ? undefined : () => layers.toggle('hydrants')}
      onClose={() => selection.selectPlace(null)}
    />
  );
}
