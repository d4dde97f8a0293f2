import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { AlarmDetail } from '@/models/alarm';

export const alarmKeys = {
  all: ['alarms'] as const,
  active: ['alarms', 'active'] as const,
  detail: (alarmId: string) => ['alarms', 'detail', alarmId] as const,
  pushText: (alarmId: string) => ['alarms', 'pushText', alarmId] as const,
  hydrants: (alarmId: string, point: object | null) =>
    ['alarms', 'hydrants', alarmId, point] as const,
};

/** A request in flight may have read older state than `data`, so it is cancelled. */
function replaceQueryData(queryClient: QueryClient, queryKey: QueryKey, data: unknown): void {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

function getCachedActiveAlarms(queryClient: QueryClient) {
  return queryClient.getQueryData<AlarmDetail[]>(alarmKeys.active);
}

export function getCachedAlarm(queryClient: QueryClient, alarmId: string) {
  return (
    queryClient.getQueryData<AlarmDetail>(alarmKeys.detail(alarmId)) ??
    getCachedActiveAlarms(queryClient)?.find(({ id }) => id === alarmId)
  );
}

/** Writes the alarm to its own query and to the list of active alarms, newest first. */
export function storeAlarm(queryClient: QueryClient, alarm: AlarmDetail): void {
  replaceQueryData(queryClient, alarmKeys.detail(alarm.id), alarm);
  const activeAlarms = (getCachedActiveAlarms(queryClient) ?? [])
    .filter(({ id }) => id !== alarm.id)
    .concat(alarm.status === 'active' ? [alarm] : [])
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  replaceQueryData(queryClient, alarmKeys.active, activeAlarms);
}

export function updateCachedAlarm(
  queryClient: QueryClient,
  alarmId: string,
  update: (alarm: AlarmDetail) => AlarmDetail,
): void {
  const alarm = getCachedAlarm(queryClient, alarmId);
  if (alarm) storeAlarm(queryClient, update(alarm));
}

/** Replaces the active alarms, and refetches those that ended while no event could arrive. */
export function storeActiveAlarms(queryClient: QueryClient, alarms: AlarmDetail[]): void {
  void queryClient.invalidateQueries({
    queryKey: alarmKeys.all,
    predicate: ({ queryKey: [, kind, alarmId] }) =>
      kind === 'detail' && !alarms.some(({ id }) => id === alarmId),
  });
  for (const alarm of alarms) replaceQueryData(queryClient, alarmKeys.detail(alarm.id), alarm);
  replaceQueryData(queryClient, alarmKeys.active, alarms);
}
