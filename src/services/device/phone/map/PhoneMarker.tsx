import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';

import { MarkerGraphic } from '@/components/map/MarkerGraphic';
import type { MapMarker } from '@/services/device/mapView';

import { MARKER_IMAGES } from './markerImages';
import { toLatLng } from './nativeCamera';

/** Android's default anchor is the bottom edge; MapKit centres a marker by itself. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function PhoneMarker({ marker }: { marker: MapMarker }) {
  const markerRef = useRef<NativeMarker>(null);
  const commonProps = {
    coordinate: toLatLng(marker),
    anchor: CENTER_ANCHOR,
    zIndex: marker.zIndex,
    accessibilityLabel: marker.label,
    tracksViewChanges: false,
    stopPropagation: true,
    onPress: () => marker.onPress?.(),
  };

  // MapKit cannot rotate a marker's image, so there a rotated icon is a view.
  if ('icon' in marker && (marker.rotationDegrees === undefined || Platform.OS === 'android')) {
    return (
      <Marker
        {...commonProps}
        image={MARKER_IMAGES[marker.icon]}
        rotation={marker.rotationDegrees}
      />
    );
  }

  // Android shows a snapshot of the view: a changed badge is laid out anew and captured again.
  return (
    <Marker {...commonProps} ref={markerRef}>
      <View
        key={'badge' in marker ? JSON.stringify(marker.badge) : marker.icon}
        accessible
        aria-label={marker.label}
        collapsable={false}
        onLayout={() => markerRef.current?.redraw()}
      >
        <MarkerGraphic appearance={marker} />
      </View>
    </Marker>
  );
}
