import type { AlarmDetail, AlarmMember, AlarmResponse } from '@/models/alarm';

import { BRIGADE_ID, createMembership, USER_ID } from './accountFixtures';

export const ALARM_ID = 'alarm-1';

export function createAlarmMember(
  userId: string,
  displayName: string,
  overrides: Partial<AlarmMember> = {},
): AlarmMember {
  return {
    userId,
    displayName,
    avatarUrl: null,
    marks: [],
    isQualifiedDriver: true,
    isQualifiedCommander: true,
    delivery: 'sent',
    unavailableUntil: null,
    ...overrides,
  };
}

/** A "≤5 min" response without a position. */
export function createResponse(
  userId: string,
  overrides: Partial<AlarmResponse> = {},
): AlarmResponse {
  const now = new Date().toISOString();
  return {
    alarmId: ALARM_ID,
    userId,
    choice: '5',
    etaMin: 5,
    etaSource: 'choice',
    isOverdue: false,
    lat: null,
    lng: null,
    positionAt: null,
    isPositionStale: false,
    sharingEndsAt: new Date(Date.now() + 3_600_000).toISOString(),
    recordedBy: null,
    respondedAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function createSummary(
  readiness: Partial<AlarmDetail['summary']['readiness']> = {},
): AlarmDetail['summary'] {
  return {
    readiness: {
      status: 'incomplete',
      etaMin: null,
      crewCount: 0,
      minimumCrewCount: 4,
      missingCrewCount: 4,
      hasDriver: false,
      hasCommander: false,
      ...readiness,
    },
    closestUserId: null,
    comingCount: 0,
    laterCount: 0,
    notComingCount: 0,
    unansweredCount: 0,
    unavailableCount: 0,
  };
}

export const READY_CREW = {
  status: 'expected',
  etaMin: 5,
  crewCount: 4,
  missingCrewCount: 0,
  hasDriver: true,
  hasCommander: true,
} as const;

/** An alarm raised just now, which nobody has answered. */
export function createAlarm(overrides: Partial<AlarmDetail> = {}): AlarmDetail {
  const now = new Date().toISOString();
  return {
    id: ALARM_ID,
    brigadeId: BRIGADE_ID,
    brigade: createMembership().brigade,
    type: 'Pożar budynku mieszkalnego',
    incidentClass: 'P',
    address: 'Północna 14, Lipowo',
    description: '',
    lat: 51.11,
    lng: 18.92,
    isApproximate: false,
    isTest: false,
    status: 'active',
    source: 'app',
    createdBy: 'anna',
    createdAt: now,
    lastAlertedAt: now,
    closedAt: null,
    driverId: null,
    commanderId: null,
    members: [
      createAlarmMember('anna', 'Anna Wójcik'),
      createAlarmMember(USER_ID, 'Jan Nowak'),
      createAlarmMember('marek', 'Marek Kowalczyk'),
    ],
    responses: [],
    summary: createSummary(),
    ...overrides,
  };
}
