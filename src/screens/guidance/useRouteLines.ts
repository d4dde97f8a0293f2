import { useMemo } from 'react';

import { useTheme } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { createTurnArrow, findTurnOffset } from '@/models/guidance/followCamera';
import { getManeuversAround, getPointAt, sliceRoute } from '@/models/guidance/route';
import type { MapPolyline } from '@/services/device/mapView';

import { GUIDANCE_COLORS } from './guidanceTheme';

/** Keeps the line under the vehicle while the camera is still moving through a junction. */
const TRAIL_METERS = 60;

/** The lines change once per manoeuvre, so that a fix sends no geometry to the native map. */
export function useRouteLines({ alarm, routing, activeRoute, progress }: Guidance): MapPolyline[] {
  const { colors } = useTheme();
  const { route } = routing;
  const { lat, lng } = alarm;
  const maneuvers = activeRoute && getManeuversAround(activeRoute, progress.offsetMeters);
  const startMeters = (maneuvers?.previous?.offsetMeters ?? 0) - TRAIL_METERS;
  const turnMeters = activeRoute && findTurnOffset(activeRoute, progress.offsetMeters);
  const width = activeRoute ? 10 : 6;

  return useMemo(() => {
    if (!route || lat === null || lng === null) return [];
    const points = sliceRoute(route, startMeters, route.distanceMeters);
    const remainder = [getPointAt(route, route.distanceMeters), { lat, lng }];
    const routeLines = [
      { id: 'remainder', points: remainder, color: colors.danger, width: 4, isDashed: true },
      { id: 'casing', points, color: GUIDANCE_COLORS.routeCasing, width: width + 3 },
      { id: 'route', points, color: colors.route, width },
    ];
    if (turnMeters === undefined) return routeLines;

    const { shaft, head } = createTurnArrow(route, turnMeters);
    return [
      ...routeLines,
      { id: 'shaftCasing', points: shaft, color: GUIDANCE_COLORS.routeCasing, width: 10 },
      { id: 'headCasing', points: head, color: GUIDANCE_COLORS.routeCasing, width: 10 },
      { id: 'shaft', points: shaft, color: colors.onFill, width: 6 },
      { id: 'head', points: head, color: colors.onFill, width: 6 },
    ];
  }, [route, lat, lng, startMeters, turnMeters, width, colors]);
}
