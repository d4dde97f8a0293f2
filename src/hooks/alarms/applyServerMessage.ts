import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { incidentKeys } from '@/hooks/useIncidents';
import { meKeys } from '@/hooks/useMe';
import { notificationKeys } from '@/hooks/useNotifications';
import { mergeMembers, mergeResponse, type AlarmResponse } from '@/models/alarm';
import type { ApiSchema } from '@/models/api';
import type { ServerMessage } from '@/services/alarmSocket';
import { findQueuedResponse } from '@/services/local/responseQueue';
import { revokeSharing, revokeSharingExcept } from '@/services/local/sharingStore';

import { storeActiveAlarms, storeAlarm, updateCachedAlarm } from './alarmCache';

/** Covers a "Not coming" that another device or a commander recorded for this user. */
function revokeSharingIfRefused(queryClient: QueryClient, response: AlarmResponse): void {
  const { alarmId, userId, sharingEndsAt } = response;
  const isOwnResponse = userId === queryClient.getQueryData<ApiSchema<'Me'>>(meKeys.all)?.id;
  if (isOwnResponse && sharingEndsAt === null && !findQueuedResponse(alarmId))
    revokeSharing(alarmId);
}

export function applyServerMessage(queryClient: QueryClient, message: ServerMessage): void {
  const invalidateQueries = (...queryKeys: QueryKey[]) =>
    queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));

  switch (message.type) {
    case 'ready':
      storeActiveAlarms(queryClient, message.alarms);
      revokeSharingExcept(message.alarms.map(({ id }) => id));
      return invalidateQueries(meKeys.all, notificationKeys.all, incidentKeys.all);
    case 'alarm.created':
    case 'alarm.updated':
    case 'alarm.closed':
      storeAlarm(queryClient, message.alarm);
      if (message.alarm.status === 'closed') revokeSharing(message.alarmId);
      return invalidateQueries(incidentKeys.all);
    case 'response.updated':
      updateCachedAlarm(queryClient, message.alarmId, (alarm) => ({
        ...mergeResponse(alarm, message.response),
        summary: message.summary,
      }));
      return revokeSharingIfRefused(queryClient, message.response);
    case 'members.updated':
      return updateCachedAlarm(queryClient, message.alarmId, (alarm) => ({
        ...mergeMembers(alarm, message.members),
        summary: message.summary,
      }));
    case 'assignment.changed':
      return updateCachedAlarm(queryClient, message.alarmId, (alarm) => ({
        ...alarm,
        driverId: message.driverId,
        commanderId: message.commanderId,
      }));
    case 'membership.changed':
      return invalidateQueries(meKeys.all, brigadeKeys.detail(message.brigadeId));
    case 'notification.created':
      // A notification announces a change in a brigade, such as a join request or a board item.
      return invalidateQueries(notificationKeys.all, brigadeKeys.all);
    case 'error':
      if (message.alarmId && message.code === 'SHARING_NOT_ALLOWED') revokeSharing(message.alarmId);
  }
}
