import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const WARSAW_TIME_ZONE = 'Europe/Warsaw';

/** The `in` option of date-fns functions. */
export const warsawTime = tz(WARSAW_TIME_ZONE);

/** Returns the calendar date of `instant` in Warsaw as `yyyy-MM-dd`. */
export function getWarsawDate(instant: Date) {
  return format(instant, 'yyyy-MM-dd', { in: warsawTime });
}
