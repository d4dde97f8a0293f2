import {
  divIcon,
  marker as createMarker,
  type LeafletKeyboardEvent,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { MarkerGraphic } from '@/components/map/MarkerGraphic';
import { sizes } from '@/constants/theme';
import type { MapMarker } from '@/services/device/mapView';

/** Leaflet adds a marker's y coordinate, in pixels, to its z-index. */
const Z_INDEX_SCALE = 10_000;

export function LeafletMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }) {
  const { lat, lng, label, zIndex = 0 } = marker;
  const isPressable = marker.onPress !== undefined;
  const [content] = useState(() => document.createElement('div'));
  const [leafletMarker] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({
        html: content,
        className: 'map-marker',
        iconSize: [sizes.touchTarget, sizes.touchTarget],
      }),
      interactive: isPressable,
      keyboard: isPressable,
      autoPanOnFocus: false,
    }),
  );

  const handlePress = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const handlers = {
      click: () => handlePress(),
      keydown: ({ originalEvent }: LeafletKeyboardEvent) => {
        if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
        originalEvent.preventDefault();
        handlePress();
      },
    };
    leafletMarker.on(handlers).addTo(map);
    return () => void leafletMarker.off(handlers).remove();
  }, [leafletMarker, map]);

  useEffect(() => {
    leafletMarker.setLatLng([lat, lng]).setZIndexOffset(zIndex * Z_INDEX_SCALE);
    const element = leafletMarker.getElement();
    element?.setAttribute('role', isPressable ? 'button' : 'img');
    element?.setAttribute('aria-label', label);
    element?.setAttribute('title', label);
  }, [leafletMarker, lat, lng, zIndex, label, isPressable]);

  return createPortal(<MarkerGraphic appearance={marker} />, content);
}
