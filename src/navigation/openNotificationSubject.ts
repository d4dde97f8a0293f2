import { dismissOverlays } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

import { navigationRef } from './navigationRef';
import { openBrigadeTab, openMemberPage, openUnitTab } from './openBrigadeTab';

type Notification = ApiSchema<'Notification'>;

/** A push does not carry `isAlarmActive`; its alarm then counts as active. */
export type NotificationSubject = Pick<Notification, 'kind' | 'refId' | 'brigadeId'> &
  Partial<Pick<Notification, 'isAlarmActive'>>;

function openIncident({ brigadeId, refId }: NotificationSubject): void {
  openBrigadeTab(brigadeId, {
    screen: 'IncidentsTab',
    params: { screen: 'Incident', params: { alarmId: refId }, initial: false },
  });
}

function openAlarmOrIncident(subject: NotificationSubject, screen: 'Alarm' | 'LiveAlarm'): void {
  if (subject.isAlarmActive === false) openIncident(subject);
  else navigationRef.navigate(screen, { alarmId: subject.refId });
}

function openBoardItem({ brigadeId, refId }: NotificationSubject): void {
  openBrigadeTab(brigadeId, {
    screen: 'BoardTab',
    params: { screen: 'BoardItem', params: { itemId: refId }, initial: false },
  });
}

const OPENERS: Record<Notification['kind'], (subject: NotificationSubject) => void> = {
  alarm: (subject) => openAlarmOrIncident(subject, 'Alarm'),
  assignmentDropped: (subject) => openAlarmOrIncident(subject, 'LiveAlarm'),
  alarmClosed: openIncident,
  boardItem: openBoardItem,
  boardReminder: openBoardItem,
  joinRequested: ({ brigadeId }) =>
    openBrigadeTab(brigadeId, {
      screen: 'UnitTab',
      params: { screen: 'JoinRequests', initial: false },
    }),
  joinApproved: ({ brigadeId }) => openUnitTab(brigadeId),
  joinDeclined: ({ brigadeId }) => navigationRef.navigate('Join', { brigadeId }),
  membershipRemoved: ({ brigadeId }) => navigationRef.navigate('BrigadeCard', { brigadeId }),
  expiryReminder: ({ brigadeId, refId }) => openMemberPage(brigadeId, refId),
};

export function openNotificationSubject(subject: NotificationSubject): void {
  // A server that is newer than the app can send a kind that has no opener.
  if (!(subject.kind in OPENERS)) return;
  dismissOverlays();
  OPENERS[subject.kind](subject);
}
