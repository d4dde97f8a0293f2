import {
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { getIncidentPoint, type Alarm } from '@/models/alarm';
import { measureRoute } from '@/models/guidance/route';
import { useSharingStore } from '@/services/local/sharingStore';
import { fetchRoute } from '@/services/routeService';

const STATION_ROUTES_KEY = ['stationRoutes'];

function getStationRouteOptions(alarm: Alarm) {
  const from = { lat: alarm.brigade.lat, lng: alarm.brigade.lng };
  const to = getIncidentPoint(alarm);
  return queryOptions({
    queryKey: [...STATION_ROUTES_KEY, alarm.id, from, to],
    queryFn: to ? () => fetchRoute({ from, to }) : skipToken,
    staleTime: Infinity,
  });
}

export function useStationRoute(alarm: Alarm) {
  return useQuery({ ...getStationRouteOptions(alarm), select: measureRoute });
}

/** Keeps the route of every alarm that the user is responding to in the persisted cache. */
export function useStationRoutePrefetch(): void {
  const queryClient = useQueryClient();
  const activeAlarms = useActiveAlarms().data;
  const grants = useSharingStore((state) => state.grants);
  const answeredAlarms = (activeAlarms ?? []).filter(({ id }) =>
    grants.some(({ alarmId }) => alarmId === id),
  );
  useQueries({ queries: answeredAlarms.map(getStationRouteOptions) });

  // Routes are large, and the persisted cache has a size limit.
  useEffect(() => {
    if (!activeAlarms) return;
    queryClient.removeQueries({
      queryKey: STATION_ROUTES_KEY,
      type: 'inactive',
      predicate: ({ queryKey: [, alarmId] }) => !activeAlarms.some(({ id }) => id === alarmId),
    });
  }, [activeAlarms, queryClient]);
}
