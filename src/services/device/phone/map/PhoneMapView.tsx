import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';

import { useTheme } from '@/constants/theme';
import { MAX_ZOOM, MIN_ZOOM } from '@/models/mapCamera';
import type { CameraMove, MapViewProps } from '@/services/device/mapView';

import { fromNativeRegion, toNativeCamera } from './nativeCamera';
import { PhoneMarker } from './PhoneMarker';
import { PhoneOverlays } from './PhoneOverlays';

/** Android hides Google's map by its type; on iOS the first tile layer replaces Apple's. */
const PLATFORM_PROPS =
  Platform.OS === 'android'
    ? ({ mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM } as const)
    : { cameraZoomRange: { minCenterCoordinateDistance: 80, maxCenterCoordinateDistance: 6e6 } };

export function PhoneMapView(props: MapViewProps) {
  const { label, size, move, markers, isInteractive, onCameraChange, onUserGesture } = props;
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(move.camera, size));
  const [isReady, setIsReady] = useState(false);

  const applyMove = useEffectEvent(({ camera, durationMs }: CameraMove) => {
    const nativeCamera = toNativeCamera(camera, size);
    if (durationMs > 0) mapRef.current?.animateCamera(nativeCamera, { duration: durationMs });
    else mapRef.current?.setCamera(nativeCamera);
    // An animation that the next one interrupts never reports a region.
    onCameraChange(camera);
  });

  // The native map drops the camera commands that it receives before it is ready.
  useEffect(() => {
    if (isReady) applyMove(move);
  }, [isReady, move]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action === 'marker-press') return;
    props.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      {...PLATFORM_PROPS}
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialCamera={initialCamera}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // Only Android sets `isGesture`; on iOS a drag is the sign of a gesture.
      onPanDrag={onUserGesture && (() => onUserGesture())}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onUserGesture?.()}
      onRegionChangeComplete={(region) => {
        if (region.longitudeDelta <= 0) return;
        onCameraChange(fromNativeRegion(region, size, move.camera.headingDegrees));
      }}
    >
      <PhoneOverlays tileLayers={props.tileLayers} polylines={props.polylines} />
      {markers.map((marker) => (
        <PhoneMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
