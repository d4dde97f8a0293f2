import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

import type { Language } from '@/locales/i18n';

export const TIME_ZONE = 'Europe/Warsaw';

/** An ISO timestamp, an ISO calendar date, epoch milliseconds or a Date. */
export type DateValue = string | number | Date;

const DATE_LOCALES = { pl, en: enGB };

const HOUR_MS = 60 * 60 * 1000;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Clocks in the EU change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastDayWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastDayWeekday, 1);
}

/** Computed here because time zone libraries need parts of `Intl` that Hermes does not provide. */
function getWarsawOffsetMs(instant: Date): number {
  const year = instant.getUTCFullYear();
  const isSummerTime =
    instant.getTime() >= getClockChangeTime(year, MARCH_INDEX) &&
    instant.getTime() < getClockChangeTime(year, OCTOBER_INDEX);
  return (isSummerTime ? 2 : 1) * HOUR_MS;
}

/**
 * The Warsaw wall-clock time of `value`, for getters, formatting and calendar arithmetic.
 * The result is not the same instant, so never send or compare its timestamp.
 * A date derived from an earlier result is already in Warsaw time and is returned unchanged.
 */
export function toWarsawDate(value: DateValue): Date {
  if (value instanceof UTCDateMini) return value;
  const instant = new Date(value);
  return new UTCDateMini(instant.getTime() + getWarsawOffsetMs(instant));
}

/** The Warsaw calendar date of `value` as `yyyy-MM-dd`. */
export function toIsoDate(value: DateValue): string {
  return format(toWarsawDate(value), 'yyyy-MM-dd');
}

export function createDateFormatters(language: Language) {
  const locale = DATE_LOCALES[language];
  const formatPattern = (value: DateValue, pattern: string) =>
    format(toWarsawDate(value), pattern, { locale });

  return {
    formatPattern,
    formatDate: (value: DateValue) => formatPattern(value, 'd MMM yyyy'),
    formatShortDate: (value: DateValue) => formatPattern(value, 'd MMM'),
    formatTime: (value: DateValue) => formatPattern(value, 'HH:mm'),
    formatDateTime: (value: DateValue) => formatPattern(value, 'd MMM yyyy, HH:mm'),
    formatMonth: (value: DateValue) => {
      const month = formatPattern(value, 'LLLL yyyy');
      return month.charAt(0).toUpperCase() + month.slice(1);
    },
  };
}

export type DateFormatters = ReturnType<typeof createDateFormatters>;
