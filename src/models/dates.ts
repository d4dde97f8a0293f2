import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

import type { Language } from '@/locales/i18n';

export const TIME_ZONE = 'Europe/Warsaw';

/** An ISO timestamp, an ISO calendar date, epoch milliseconds or a Date. */
export type DateValue = string | number | Date;

const DATE_LOCALES = { pl, en: enGB };

/** The same instant, with getters and date-fns arithmetic in Warsaw time. */
export function toWarsawDate(value: DateValue): TZDate {
  return new TZDate(new Date(value).getTime(), TIME_ZONE);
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
    formatRelative: (value: DateValue, now: DateValue = Date.now()) =>
      formatDistanceStrict(value, now, { locale, addSuffix: true }),
  };
}

export type DateFormatters = ReturnType<typeof createDateFormatters>;
