import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap, MARKER_Z_INDEXES, MarkerGraphic, type AppMapHandle } from '@/components/map';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { getDistanceMeters } from '@/models/geo';
import { getFollowZoom, getVehiclePose, isNearDestination } from '@/models/guidance/followCamera';
import type { MapPadding, MapTarget } from '@/models/mapCamera';
import type { MapMarker } from '@/services/device/mapView';

import { useAlarmMarkers } from '../alarm/useAlarmMarkers';
import { useRouteLines } from './useRouteLines';

/** One camera animation lasts until the next fix. */
const FOLLOW_DURATION_MS = 1000;
const OVERVIEW_MAX_ZOOM = 17;
const ARRIVAL_MAX_ZOOM = 18;
/** On arrival the map also frames the nearest water source, if it is this close to the incident. */
const FRAMED_WATER_RADIUS_METERS = 300;
/** Within it the dot of the own position would hide the station's marker. */
const STATION_RADIUS_METERS = 50;
/** Added above the vehicle while following, as a fraction of the uncovered height. */
const LOOK_AHEAD_RATIO = 0.5;

interface GuidanceMapProps {
  guidance: Guidance;
  padding: Required<MapPadding>;
  isFollowing: boolean;
  onUserGesture: () => void;
}

export function GuidanceMap({ guidance, padding, isFollowing, onUserGesture }: GuidanceMapProps) {
  const { t } = useTranslation();
  const { alarm, activeRoute, progress, position, routing } = guidance;
  const { station, incident, waterSources } = useAlarmMarkers(alarm);
  const mapRef = useRef<AppMapHandle>(null);
  const [height, setHeight] = useState(0);
  const [mapHeadingDegrees, setMapHeadingDegrees] = useState(0);

  const hasArrived = progress.status === 'arrived';
  const pose = activeRoute && position && getVehiclePose(activeRoute, progress, position);
  const zoom = activeRoute && getFollowZoom(activeRoute, progress);
  const isNearEnd = activeRoute !== undefined && isNearDestination(activeRoute, progress);
  const polylines = useRouteLines(guidance);

  const nearbyWater = waterSources.find(
    (source) => incident && getDistanceMeters(source, incident) <= FRAMED_WATER_RADIUS_METERS,
  );
  const shownPoints = hasArrived ? [pose, nearbyWater] : (routing.route?.geometry ?? [station]);
  const points = [...shownPoints, incident].flatMap((point) =>
    point ? [{ lat: point.lat, lng: point.lng }] : [],
  );
  const followTarget = pose && zoom && !hasArrived ? { ...pose, zoom } : undefined;
  const liveTarget: MapTarget = followTarget ?? {
    points,
    maxZoom: hasArrived ? ARRIVAL_MAX_ZOOM : OVERVIEW_MAX_ZOOM,
  };
  const lookAheadHeight = (height - padding.top - padding.bottom) * LOOK_AHEAD_RATIO;
  const cameraPadding = { ...padding, top: padding.top + (followTarget ? lookAheadHeight : 0) };

  // Camera moves are imperative, because they also follow the padding and stop after a gesture.
  const [initialTarget] = useState(liveTarget);
  const cameraKey = JSON.stringify([liveTarget, cameraPadding]);
  const moveCamera = useEffectEvent(() => mapRef.current?.moveTo(liveTarget));
  useEffect(() => {
    if (isFollowing) moveCamera();
  }, [isFollowing, cameraKey]);

  // A marker jumps from fix to fix while the camera is animated, so a followed vehicle is a fixed view.
  const isVehicleFixed = followTarget !== undefined && isFollowing;
  const markers: MapMarker[] = [station, ...(incident ? [incident] : [])];
  const isAtStation = position && getDistanceMeters(position, station) < STATION_RADIUS_METERS;
  // Unlike the hydrant layer, these are cached with the alarm and so are shown offline too.
  if (isNearEnd) markers.push(...waterSources);
  if (pose && !isVehicleFixed) {
    markers.push({
      id: 'vehicle',
      icon: 'vehicle',
      lat: pose.lat,
      lng: pose.lng,
      rotationDegrees: pose.headingDegrees - mapHeadingDegrees,
      label: t('map.ownPosition'),
      zIndex: MARKER_Z_INDEXES.responder,
    });
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AppMap
        ref={mapRef}
        label={t('guidance.map')}
        target={initialTarget}
        padding={cameraPadding}
        attributionInset={padding}
        animationDurationMs={followTarget && FOLLOW_DURATION_MS}
        layers={{ houseNumbers: isNearEnd || !activeRoute, hydrants: isNearEnd }}
        markers={markers}
        polylines={polylines}
        ownPosition={pose || isAtStation ? null : position}
        onRegionChange={({ headingDegrees }) => setMapHeadingDegrees(headingDegrees)}
        onUserGesture={onUserGesture}
      >
        {isVehicleFixed && (
          <View style={[styles.vehicleFrame, cameraPadding]}>
            <MarkerGraphic appearance={{ icon: 'vehicle' }} />
          </View>
        )}
      </AppMap>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  vehicleFrame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
