import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getIncidentPoint, type Alarm } from '@/models/alarm';
import type { Coordinates } from '@/models/geo';
import { measureRoute, type MeasuredRoute } from '@/models/guidance/route';
import { getReliableHeading } from '@/models/guidance/routeProgress';
import type { DevicePosition } from '@/services/device/location';
import { isSharingGranted, useHasSharingGrant } from '@/services/local/sharingStore';
import { fetchRoute } from '@/services/routeService';

import { useStationRoute } from './useStationRoute';

/** The route from the station, until one from the vehicle's position replaces it. */
export function useGuidanceRoute(alarm: Alarm) {
  const destination = getIncidentPoint(alarm);
  const stationQuery = useStationRoute(alarm);
  const canSendPosition = useHasSharingGrant(alarm.id) && alarm.status === 'active';
  const [latestResult, setLatestResult] = useState<{ route: MeasuredRoute; to: Coordinates }>();

  // A mutation, because a query would store the position and could send it again after consent ends.
  const positionRequest = useMutation({
    mutationFn: fetchRoute,
    networkMode: 'always',
    gcTime: 0,
  });

  function requestFromPosition(from: DevicePosition): void {
    if (!destination || !canSendPosition || !isSharingGranted(alarm.id)) return;
    if (positionRequest.isPending) return;
    positionRequest.mutate(
      { from, to: destination, headingDegrees: getReliableHeading(from) },
      { onSuccess: (route, { to }) => setLatestResult({ route: measureRoute(route), to }) },
    );
  }

  function resetToStation(): void {
    positionRequest.reset();
    setLatestResult(undefined);
  }

  const isResultCurrent = latestResult?.to.lat === alarm.lat && latestResult.to.lng === alarm.lng;
  const positionRoute = isResultCurrent ? latestResult.route : undefined;

  return {
    route: positionRoute ?? stationQuery.data,
    startsAtStation: !positionRoute,
    stationQuery,
    canSendPosition,
    isRequestPending: positionRequest.isPending,
    requestError: positionRequest.error,
    requestFromPosition,
    resetToStation,
  };
}
