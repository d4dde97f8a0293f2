import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMe } from '@/hooks/useMe';
import { useIsSignedIn } from '@/hooks/useSession';
import {
  findResponse,
  getIncidentPoint,
  omitRoster,
  type Alarm,
  type AlarmDetail,
  type PushText,
} from '@/models/alarm';
import { fetchActiveAlarms, fetchAlarm, fetchAlarmHydrants } from '@/services/alarmService';
import { useIsSocketReady } from '@/services/alarmSocket';
import { findQueuedResponse, useResponseQueue } from '@/services/local/responseQueue';

import { alarmKeys, getCachedAlarm } from './alarmCache';

/** Some networks pass HTTP but not sockets. */
const POLL_INTERVAL_MS = 10_000;

function getAlarmQueryOptions(alarmId: string) {
  return queryOptions({ queryKey: alarmKeys.detail(alarmId), queryFn: () => fetchAlarm(alarmId) });
}

function usePollInterval(): number | false {
  return useIsSocketReady() ? false : POLL_INTERVAL_MS;
}

export function useActiveAlarms() {
  return useQuery({
    queryKey: alarmKeys.active,
    queryFn: fetchActiveAlarms,
    enabled: useIsSignedIn(),
    refetchInterval: usePollInterval(),
  });
}

/** Loads an alarm for a screen. Its data omits the roster, so a response does not change it. */
export function useAlarm(alarmId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getAlarmQueryOptions(alarmId),
    select: omitRoster,
    initialData: () => getCachedAlarm(queryClient, alarmId),
    initialDataUpdatedAt: 0,
    refetchInterval: usePollInterval(),
  });
}

/** One part of an alarm that `useAlarm` loads. The caller renders only when that part changes. */
export function useAlarmPart<Part>(alarmId: string, select: (alarm: AlarmDetail) => Part) {
  return useQuery({ ...getAlarmQueryOptions(alarmId), select, enabled: false }).data;
}

/** The text of the push that opened the alarm. Screens show it until the alarm has loaded. */
export function useAlarmPushText(alarmId: string) {
  return useQuery<PushText>({ queryKey: alarmKeys.pushText(alarmId), queryFn: skipToken }).data;
}

/** The user's choice: the queued one while there is one, otherwise the server's. */
export function useOwnChoice(alarmId: string) {
  const userId = useMe().data?.id;
  const queuedChoice = useResponseQueue((queue) => findQueuedResponse(alarmId, queue)?.choice);
  const storedChoice = useAlarmPart(
    alarmId,
    (alarm) => findResponse(alarm, userId)?.choice ?? null,
  );
  return { choice: queuedChoice ?? storedChoice ?? null, isPending: queuedChoice !== undefined };
}

/** The hydrants nearest to the incident, nearest first. */
export function useAlarmHydrants(alarm: Alarm) {
  const point = getIncidentPoint(alarm);
  return useQuery({
    queryKey: alarmKeys.hydrants(alarm.id, point),
    queryFn: () => fetchAlarmHydrants(alarm.id),
    enabled: point !== null,
    staleTime: Infinity,
  });
}
