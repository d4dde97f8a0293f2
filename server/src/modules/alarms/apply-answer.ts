import { addMinutes, clamp, differenceInMilliseconds, subMilliseconds } from 'date-fns';
import type { NewResponse } from './schemas.ts';
import { getSharingStartValues, NO_SHARING } from './sharing.ts';
import type { AlarmRow, ResponseRow } from './tables.ts';

const MAX_NETWORK_DELAY_MINUTES = 1;

export interface Answer extends NewResponse {
  alarmId: string;
  userId: string;
  receivedAt: Date;
  /** Set on the member's own answer. */
  sessionId?: string;
  /** Set when a commander answers for the member. */
  recordedBy?: string;
}

/** `respondedAt` and `sentAt` come from one clock, so their difference is free of its skew. */
function getTapTime({ respondedAt, sentAt, receivedAt }: Answer, alarm: AlarmRow) {
  const ageMs = respondedAt ? differenceInMilliseconds(sentAt ?? receivedAt, respondedAt) : 0;
  return clamp(subMilliseconds(receivedAt, ageMs), { start: alarm.createdAt, end: receivedAt });
}

/**
 * A request that was held up in the network looks newer than it is, so two answers of one device
 * are ordered by that device's clock. Over longer gaps that clock may have been set back.
 */
function isSuperseded(answer: Answer, tapTime: Date, stored: ResponseRow) {
  if (answer.recordedBy) return false;
  const isRecent = answer.receivedAt < addMinutes(stored.updatedAt, MAX_NETWORK_DELAY_MINUTES);
  const isDeviceClockComparable =
    stored.responseSessionId === answer.sessionId && (isRecent || !answer.sentAt);
  if (isDeviceClockComparable && stored.deviceRespondedAt && answer.respondedAt) {
    return answer.respondedAt < stored.deviceRespondedAt;
  }
  return tapTime < stored.respondedAt;
}

/** Returns the member's row after `answer`. Only the member's own answer starts sharing. */
export function applyAnswer(alarm: AlarmRow, stored: ResponseRow | undefined, answer: Answer) {
  const { userId, choice, sessionId, receivedAt } = answer;
  const tapTime = getTapTime(answer, alarm);
  if (stored && isSuperseded(answer, tapTime, stored)) {
    // A commander's later entry overrides a member's "Not coming", but not the end of sharing.
    return choice === 'no' && stored.recordedBy ? { ...stored, ...NO_SHARING } : stored;
  }
  const row: ResponseRow = {
    ...(stored ?? { ...NO_SHARING, arrivedAt: null, firstRespondedAt: tapTime }),
    alarmId: alarm.id,
    userId,
    choice,
    respondedAt: tapTime,
    deviceRespondedAt: answer.respondedAt ?? null,
    responseSessionId: sessionId ?? null,
    recordedBy: answer.recordedBy ?? null,
    updatedAt: receivedAt,
  };
  if (choice === 'no') return { ...row, ...NO_SHARING, arrivedAt: null };
  return sessionId ? { ...row, ...getSharingStartValues(alarm, sessionId, receivedAt) } : row;
}
