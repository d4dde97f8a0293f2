import 'leaflet/dist/leaflet.css';
import './leafletMap.css';

import { map as createMap, type LeafletMouseEvent, type Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '@/models/mapCamera';
import type { MapViewProps } from '@/services/device/mapView';

import { LeafletMarker } from './LeafletMarker';
import { LeafletPolyline } from './LeafletPolyline';
import { LeafletTileLayer } from './LeafletTileLayer';
import { useLeafletCamera } from './useLeafletCamera';

/** Leaflet throws at the end of a zoom animation when its map has been removed meanwhile. */
function createMapRemover(map: LeafletMap): () => void {
  let isZooming = false;
  map.on({ zoomanim: () => (isZooming = true), zoomend: () => (isZooming = false) });
  return () => {
    if (isZooming) map.once('moveend', () => map.remove());
    else map.remove();
  };
}

function LeafletContent({ map, ...props }: MapViewProps & { map: LeafletMap }) {
  useLeafletCamera(map, props);

  const handleClick = useEffectEvent(({ latlng: { lat, lng } }: LeafletMouseEvent) =>
    props.onPress?.({ lat, lng }),
  );
  useEffect(() => {
    const handlers = { click: (event: LeafletMouseEvent) => handleClick(event) };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  return (
    <>
      {props.tileLayers.map((layer, index) => (
        <LeafletTileLayer key={layer.name} map={map} layer={layer} zIndex={index} />
      ))}
      {props.polylines.map((polyline) => (
        <LeafletPolyline key={polyline.id} map={map} polyline={polyline} />
      ))}
      {props.markers.map((marker) => (
        <LeafletMarker key={marker.id} map={map} marker={marker} />
      ))}
    </>
  );
}

export function LeafletMapView(props: MapViewProps) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [{ isInteractive, move: initialMove }] = useState(props);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const leafletMap = createMap(container, {
        center: initialMove.camera,
        zoom: initialMove.camera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: ZOOM_STEP,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        boxZoom: false,
        dragging: isInteractive,
        touchZoom: isInteractive,
        doubleClickZoom: isInteractive,
        scrollWheelZoom: isInteractive,
        keyboard: isInteractive,
      });
      setMap(leafletMap);
      return createMapRemover(leafletMap);
    },
    [initialMove, isInteractive],
  );

  return (
    <div className="map-frame">
      <div ref={attachMap} className="map-canvas" role="region" aria-label={props.label} />
      {map && <LeafletContent map={map} {...props} />}
    </div>
  );
}
