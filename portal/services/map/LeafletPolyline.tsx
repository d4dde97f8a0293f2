import { polyline as createPolyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState } from 'react';

import type { MapPolyline } from '@/services/device/mapView';

export function LeafletPolyline({ map, polyline }: { map: LeafletMap; polyline: MapPolyline }) {
  const { points, color, width, isDashed } = polyline;
  const [line] = useState(() => createPolyline([], { interactive: false }));

  useEffect(() => {
    line.addTo(map);
    return () => void line.remove();
  }, [line, map]);

  useEffect(() => {
    const dashArray = isDashed ? [width / 2, width * 2] : undefined;
    line.setLatLngs(points).setStyle({ color, weight: width, dashArray });
  }, [line, points, color, width, isDashed]);

  return null;
}
