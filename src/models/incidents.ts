import { endOfQuarter } from 'date-fns/endOfQuarter';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subQuarters } from 'date-fns/subQuarters';

import type { ApiSchema } from './api';
import { getMonthOfDay, shiftMonth } from './calendarMonth';
import { toIsoDate, toWarsawDate, type DateValue } from './dates';

export type IncidentClass = ApiSchema<'IncidentSummary'>['incidentClass'];

export const INCIDENT_CLASSES = ['P', 'MZ', 'PZR', 'C', 'AF'] as const satisfies IncidentClass[];

/** Warsaw calendar dates, both inclusive. */
export interface Period {
  from: string;
  to: string;
}

export interface IncidentFilter {
  from: string | null;
  to: string | null;
  incidentClass: IncidentClass | null;
  isReportMissing: boolean;
}

export const EMPTY_FILTER: IncidentFilter = {
  from: null,
  to: null,
  incidentClass: null,
  isReportMissing: false,
};

export function getLastTwelveMonths(now: DateValue): Period {
  const today = toIsoDate(now);
  return { from: `${shiftMonth(getMonthOfDay(today), -11)}-01`, to: today };
}

export function getYearPeriod(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getPreviousQuarter(now: DateValue): Period {
  const date = subQuarters(toWarsawDate(now), 1);
  return { from: toIsoDate(startOfQuarter(date)), to: toIsoDate(endOfQuarter(date)) };
}

export function sumCounts(counts: number[]) {
  return counts.reduce((sum, count) => sum + count, 0);
}
