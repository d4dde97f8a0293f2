import { addMinutes, clamp, differenceInMilliseconds, subMilliseconds } from 'date-fns';
import type { NewResponse } from './schemas.ts';
import { getSharingStartValues, NO_SHARING } from './sharing.ts';
import type { AlarmRow, ResponseRow } from './tables.ts';

const MAX_NETWORK_DELAY_MINUTES = 1;

/** One request to set a member's response. It may lose to the stored one. */
export interface ResponseSubmission extends NewResponse {
  alarmId: string;
  userId: string;
  receivedAt: Date;
  /** Set on the member's own submission. */
  sessionId?: string;
  /** Set when a commander responds for the member. */
  recordedBy?: string;
}

/** `respondedAt` and `sentAt` come from one clock, so their difference is free of its skew. */
function getTapTime({ respondedAt, sentAt, receivedAt }: ResponseSubmission, alarm: AlarmRow) {
  const ageMs = respondedAt ? differenceInMilliseconds(sentAt ?? receivedAt, respondedAt) : 0;
  return clamp(subMilliseconds(receivedAt, ageMs), { start: alarm.createdAt, end: receivedAt });
}

/**
 * A request that was held up in the network looks newer than it is, so two submissions of one device
 * are ordered by that device's clock. Over longer gaps that clock may have been set back.
 */
function isSuperseded(submission: ResponseSubmission, tapTime: Date, stored: ResponseRow) {
  if (submission.recordedBy) return false;
  const isRecent = submission.receivedAt < addMinutes(stored.updatedAt, MAX_NETWORK_DELAY_MINUTES);
  const isDeviceClockComparable =
    stored.responseSessionId === submission.sessionId && (isRecent || !submission.sentAt);
  if (isDeviceClockComparable && stored.deviceRespondedAt && submission.respondedAt) {
    return submission.respondedAt < stored.deviceRespondedAt;
  }
  return tapTime < stored.respondedAt;
}

/** Returns the member's row after `submission`. Only the member's own submission starts sharing. */
export function applySubmission(
  alarm: AlarmRow,
  stored: ResponseRow | undefined,
  submission: ResponseSubmission,
) {
  const { userId, choice, sessionId, receivedAt } = submission;
  const tapTime = getTapTime(submission, alarm);
  if (stored && isSuperseded(submission, tapTime, stored)) {
    // A commander's later entry overrides a member's "Not coming", but not the end of sharing.
    return choice === 'no' && stored.recordedBy ? { ...stored, ...NO_SHARING } : stored;
  }
  const row: ResponseRow = {
    ...(stored ?? { ...NO_SHARING, arrivedAt: null, firstRespondedAt: tapTime }),
    alarmId: alarm.id,
    userId,
    choice,
    respondedAt: tapTime,
    deviceRespondedAt: submission.respondedAt ?? null,
    responseSessionId: sessionId ?? null,
    recordedBy: submission.recordedBy ?? null,
    updatedAt: receivedAt,
  };
  if (choice === 'no') return { ...row, ...NO_SHARING, arrivedAt: null };
  return sessionId ? { ...row, ...getSharingStartValues(alarm, sessionId, receivedAt) } : row;
}
