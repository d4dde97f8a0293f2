import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ZOOM_STEP } from '@/models/mapCamera';
import type { CameraMove, MapViewProps } from '@/services/device/mapView';

const GESTURE_EVENT_TYPES = ['pointerdown', 'wheel', 'keydown'];

/** Leaflet cannot rotate a map, so CSS rotates a square container that covers the frame. */
function layOutContainer(map: LeafletMap, size: MapViewProps['size'], isRotated: boolean): void {
  const diagonal = Math.ceil(Math.hypot(size.width, size.height));
  const { width, height } = isRotated ? { width: diagonal, height: diagonal } : size;
  const { style } = map.getContainer();
  style.width = `${width}px`;
  style.height = `${height}px`;
  // Margins snap to pixels. A translation by half a pixel shows seams between the tiles.
  style.margin = `${-height / 2}px 0 0 ${-width / 2}px`;
  map.invalidateSize();
}

function rotateContainer(map: LeafletMap, headingDegrees: number, durationMs: number): void {
  const { style } = map.getContainer();
  style.setProperty('--map-rotation-duration', `${durationMs}ms`);
  style.setProperty('--map-heading', `${headingDegrees}deg`);
}

export function useLeafletCamera(map: LeafletMap, props: MapViewProps): void {
  const { size, move, isInteractive } = props;
  // Not limited to 0–360, so that the transition from 359° to 1° takes the short way.
  const headingRef = useRef(0);
  const hasRotatedRef = useRef(false);
  // Leaflet cannot cancel a zoom animation, and a move that overlaps one ends at a wrong position
  // or shifts the layers apart. Such a move waits for the animation's end.
  const isZoomingRef = useRef(false);
  const deferredCameraRef = useRef<CameraMove['camera']>(null);

  const reportCamera = useEffectEvent(() => {
    const { lat, lng } = map.getCenter();
    const headingDegrees = ((headingRef.current % 360) + 360) % 360;
    props.onCameraChange({ lat, lng, zoom: map.getZoom(), headingDegrees });
  });

  const applyMove = useEffectEvent(({ camera, durationMs }: CameraMove) => {
    const turnDegrees = camera.headingDegrees - headingRef.current;
    headingRef.current += turnDegrees - 360 * Math.round(turnDegrees / 360);
    hasRotatedRef.current ||= camera.headingDegrees !== 0;
    layOutContainer(map, size, hasRotatedRef.current);
    rotateContainer(map, headingRef.current, durationMs);
    const animation = { animate: durationMs > 0, duration: durationMs / 1000, easeLinearity: 1 };
    if (isZoomingRef.current) {
      deferredCameraRef.current = camera;
      return;
    }
    // Leaflet starts a zoom animation, and fires `zoomstart`, one frame after the call.
    const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
    isZoomingRef.current = zoom !== map.getZoom();
    map.setView(camera, zoom, animation);
  });

  // Leaflet's gestures assume a north-up container, so a rotated map turns north first.
  const handleGestureStart = useEffectEvent(({ type }: Event) => {
    deferredCameraRef.current = null;
    if (headingRef.current === 0 && type === 'pointerdown') return;
    headingRef.current = 0;
    rotateContainer(map, 0, 0);
    props.onUserGesture?.();
  });
  const reportGesture = useEffectEvent(() => props.onUserGesture?.());

  useEffect(() => {
    const handlers = {
      moveend: () => reportCamera(),
      zoomstart: () => (isZoomingRef.current = true),
      zoomend() {
        const camera = deferredCameraRef.current;
        isZoomingRef.current = false;
        deferredCameraRef.current = null;
        if (camera) map.setView(camera, camera.zoom, { animate: false });
      },
      dragstart: () => reportGesture(),
      dblclick: () => reportGesture(),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    if (!isInteractive) return;
    const controller = new AbortController();
    const options = { capture: true, passive: true, signal: controller.signal };
    for (const type of GESTURE_EVENT_TYPES) {
      map.getContainer().addEventListener(type, (event) => handleGestureStart(event), options);
    }
    return () => controller.abort();
  }, [map, isInteractive]);

  useEffect(() => layOutContainer(map, size, hasRotatedRef.current), [map, size]);
  useEffect(() => applyMove(move), [move]);
}
