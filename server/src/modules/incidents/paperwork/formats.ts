import { differenceInMinutes } from 'date-fns';
import { WARSAW_TIME_ZONE } from '../../../lib/time.ts';
import type { Trip } from './paid-hours.ts';

// A statement formats thousands of times, and date-fns in a time zone is much slower than this.
const createFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('pl', { ...options, timeZone: WARSAW_TIME_ZONE }).format;

export const formatDate = createFormat({ day: '2-digit', month: '2-digit', year: 'numeric' });
export const formatTime = createFormat({ hour: '2-digit', minute: '2-digit' });
export const formatDateTime = (time: Date) => `${formatDate(time)} ${formatTime(time)}`;

export function getTripMinutes({ departedAt, endedAt }: Trip) {
  return differenceInMinutes(endedAt, departedAt, { roundingMethod: 'ceil' });
}
