import { useState } from 'react';

import { MARKER_Z_INDEXES } from '@/components/map';
import type { MapMarker } from '@/services/device/mapView';
import type { MapFeature } from '@/services/mapService';
import type { SearchResult } from '@/services/searchService';

/** The searched place stays on the map while the hydrants around it are tapped. */
export function useMapSelection() {
  const [place, setPlace] = useState<SearchResult | null>(null);
  const [feature, setFeature] = useState<MapFeature | null>(null);

  const markers: MapMarker[] = [];
  const zIndex = MARKER_Z_INDEXES.destination;
  if (place) {
    const { lat, lng, label } = place;
    markers.push({ id: 'place', icon: 'place', lat, lng, label, zIndex });
  }

  return {
    place,
    feature,
    markers,
    selectFeature: setFeature,
    selectPlace(newPlace: SearchResult | null) {
      setFeature(null);
      setPlace(newPlace);
    },
  };
}
