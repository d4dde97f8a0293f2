import { differenceInMinutes, format } from 'date-fns';
import { warsawTime } from '../../../lib/time.ts';
import type { Trip } from './paid-hours.ts';

export const formatDate = (time: Date) => format(time, 'dd.MM.yyyy', { in: warsawTime });
export const formatTime = (time: Date) => format(time, 'HH:mm', { in: warsawTime });
export const formatDateTime = (time: Date) => `${formatDate(time)} ${formatTime(time)}`;

export function getTripMinutes({ departedAt, endedAt }: Trip) {
  return differenceInMinutes(endedAt, departedAt, { roundingMethod: 'ceil' });
}
