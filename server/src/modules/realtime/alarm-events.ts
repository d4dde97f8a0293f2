import { isDeepStrictEqual } from 'node:util';
import type { AlarmDetail } from '../alarms/schemas.ts';
import type { AlarmEvent } from './schemas.ts';

/** Unchanged rows share their field values, so most comparisons need no deep traversal. */
function haveEqualFields<Row extends object>(left: Row, right: Row) {
  for (const key in left) {
    if (left[key] !== right[key] && !isDeepStrictEqual(left[key], right[key])) return false;
  }
  return true;
}

function diffRows<Row extends { userId: string }>(previousRows: Row[], currentRows: Row[]) {
  const unmatchedRows = new Map(previousRows.map((row) => [row.userId, row]));
  const changedRows = currentRows.filter((row) => {
    const previousRow = unmatchedRows.get(row.userId);
    unmatchedRows.delete(row.userId);
    return !previousRow || !haveEqualFields(previousRow, row);
  });
  return { changedRows, hasRemovedRows: unmatchedRows.size > 0 };
}

function getHeaderFields(detail: AlarmDetail) {
  const { members, responses, summary, driverId, commanderId, ...headerFields } = detail;
  return headerFields;
}

/** Returns the smallest events that turn a client's `previous` view into `alarm`. */
export function getAlarmEvents(
  previous: AlarmDetail | undefined,
  alarm: AlarmDetail,
): AlarmEvent[] {
  const { id: alarmId, summary, driverId, commanderId } = alarm;
  if (alarm.status === 'closed') return [{ type: 'alarm.closed', alarmId, alarm }];
  if (!previous) return [{ type: 'alarm.created', alarmId, alarm }];

  const events: AlarmEvent[] = [];
  const responses = diffRows(previous.responses, alarm.responses);
  const members = diffRows(previous.members, alarm.members);
  const isHeaderEqual = haveEqualFields(getHeaderFields(previous), getHeaderFields(alarm));
  if (!isHeaderEqual || members.hasRemovedRows) {
    events.push({ type: 'alarm.updated', alarmId, alarm });
  } else if (members.changedRows.length > 0) {
    events.push({ type: 'members.updated', alarmId, members: members.changedRows, summary });
  } else if (responses.changedRows.length === 0 && !isDeepStrictEqual(previous.summary, summary)) {
    events.push({ type: 'alarm.updated', alarmId, alarm });
  }
  for (const response of responses.changedRows) {
    events.push({ type: 'response.updated', alarmId, response, summary });
  }
  if (previous.driverId !== driverId || previous.commanderId !== commanderId) {
    events.push({ type: 'assignment.changed', alarmId, driverId, commanderId });
  }
  return events;
}
