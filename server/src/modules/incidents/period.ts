import { addDays, parseISO } from 'date-fns';
import { and, eq, gte, lt, not } from 'drizzle-orm';
import { warsawTime } from '../../lib/time.ts';
import { alarms } from '../alarms/tables.ts';
import type { Period } from './schemas.ts';

export function getDayStart(date: string) {
  return parseISO(date, { in: warsawTime });
}

/** Returns the first instant after the Warsaw day `date`. */
function getDayEnd(date: string) {
  return addDays(getDayStart(date), 1);
}

export function matchPeriod(brigadeId: string, { from, to }: Partial<Period>) {
  return and(
    eq(alarms.brigadeId, brigadeId),
    from ? gte(alarms.createdAt, new Date(getDayStart(from))) : undefined,
    to ? lt(alarms.createdAt, new Date(getDayEnd(to))) : undefined,
  );
}

/** Test alarms stay out of statistics and pay. */
export function matchRealIncidents(brigadeId: string, period: Period) {
  return and(matchPeriod(brigadeId, period), not(alarms.isTest));
}
