import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';

import { toIsoDate, toWarsawDate } from './dates';

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** Months are written `yyyy-MM` and days `yyyy-MM-dd`. */
export const getMonthOfDay = (day: string) => day.slice(0, 7);

export function shiftMonth(month: string, monthCount: number) {
  return getMonthOfDay(toIsoDate(addMonths(toWarsawDate(`${month}-01`), monthCount)));
}

/** Returns whole weeks from Monday, including the days that belong to the adjacent months. */
export function listMonthWeeks(month: string) {
  const start = toWarsawDate(`${month}-01`);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfWeek(monday, WEEK_OPTIONS) }).map(toIsoDate),
  );
}
