import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/constants/theme';
import { LAND_COLORS, listTileLayers, type MapLayerSelection } from '@/constants/tileLayers';
import { useMapFeatures } from '@/hooks/useMapFeatures';
import type { Coordinates } from '@/models/geo';
import type { MapPadding, MapRegion, MapTarget } from '@/models/mapCamera';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { MapMarker, MapPolyline } from '@/services/device/mapView';
import type { MapFeature } from '@/services/mapService';

import { MapAttribution } from './MapAttribution';
import { getFeatureAppearance, getFeatureName, MARKER_Z_INDEXES } from './markers';
import { useMapCamera } from './useMapCamera';

const DEFAULT_LAYERS: MapLayerSelection = { houseNumbers: true, roadNumbers: true };
const DEFAULT_ANIMATION_DURATION_MS = 300;

export interface AppMapHandle {
  moveTo(target: MapTarget): void;
  zoomBy(zoomDelta: number): void;
}

export interface AppMapProps {
  ref?: Ref<AppMapHandle>;
  /** The accessible name. */
  label: string;
  /** The camera moves whenever this value changes. */
  target: MapTarget;
  padding?: MapPadding;
  /** Moves the map's credit out from under a panel that covers its corner. */
  attributionInset?: MapPadding;
  animationDurationMs?: number;
  /** House numbers and road numbers are on unless turned off here. */
  layers?: MapLayerSelection;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  ownPosition?: Coordinates | null;
  /** Drawn with a halo. */
  selectedFeature?: MapFeature | null;
  isInteractive?: boolean;
  onRegionChange?: (region: MapRegion) => void;
  onUserGesture?: () => void;
  onPress?: (coordinates: Coordinates) => void;
  onFeaturePress?: (feature: MapFeature) => void;
  /** Replaces `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map. */
  children?: ReactNode;
}

export function AppMap({
  ref,
  target,
  padding,
  animationDurationMs = DEFAULT_ANIMATION_DURATION_MS,
  markers = [],
  polylines = [],
  ownPosition,
  selectedFeature,
  isInteractive = true,
  onFeaturePress,
  ...props
}: AppMapProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { t } = useTranslation();
  const { MapView } = useDeviceServices();
  const camera = useMapCamera({ target, padding, isInteractive, animationDurationMs });
  const { region, moveTo, zoomBy } = camera;
  useImperativeHandle(ref, () => ({ moveTo, zoomBy }));

  const reportRegion = useEffectEvent((newRegion: MapRegion) => props.onRegionChange?.(newRegion));
  useEffect(() => reportRegion(region), [region]);

  const layers = { ...DEFAULT_LAYERS, ...props.layers };
  const hydrants = useMapFeatures('hydrant', layers.hydrants ? region : undefined);
  const kmPosts = useMapFeatures('kmPost', layers.kmPosts ? region : undefined);
  const layerMarkers = [...hydrants.features, ...kmPosts.features].map((feature): MapMarker => ({
    ...getFeatureAppearance(feature),
    id: `${feature.kind}:${feature.id}`,
    lat: feature.lat,
    lng: feature.lng,
    label: getFeatureName(feature, t),
    zIndex: MARKER_Z_INDEXES[feature.kind],
    onPress: onFeaturePress && (() => onFeaturePress(feature)),
  }));
  if (selectedFeature) {
    layerMarkers.push({
      id: 'selectedFeature',
      icon: 'selection',
      lat: selectedFeature.lat,
      lng: selectedFeature.lng,
      label: t('map.feature.selected'),
      zIndex: MARKER_Z_INDEXES.selection,
    });
  }
  if (ownPosition) {
    layerMarkers.push({
      id: 'ownPosition',
      icon: 'ownPosition',
      lat: ownPosition.lat,
      lng: ownPosition.lng,
      label: t('map.ownPosition'),
      zIndex: MARKER_Z_INDEXES.ownPosition,
    });
  }

  return (
    <View style={[styles.frame, props.style ?? styles.fill]} onLayout={camera.onLayout}>
      <View style={[styles.fill, !isInteractive && styles.inert]}>
        <MapView
          label={props.label}
          size={camera.size}
          move={camera.move}
          tileLayers={listTileLayers(layers, scheme, region.zoom)}
          markers={[...layerMarkers, ...markers]}
          polylines={polylines}
          isInteractive={isInteractive}
          onCameraChange={camera.onCameraChange}
          onUserGesture={props.onUserGesture}
          onPress={props.onPress}
        />
      </View>
      <MapAttribution hasOrthophoto={Boolean(layers.orthophoto)} inset={props.attributionInset} />
      {props.children}
    </View>
  );
}

const useStyles = createStyles(({ scheme }) => ({
  frame: { overflow: 'hidden', backgroundColor: LAND_COLORS[scheme] },
  fill: { flex: 1 },
  // Touches reach the scroll view or button around the map.
  inert: { pointerEvents: 'none' },
}));
