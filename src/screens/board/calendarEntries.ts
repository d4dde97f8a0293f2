import type { ApiSchema } from '@/models/api';
import { getMonthOfDay } from '@/models/calendarMonth';
import { toIsoDate } from '@/models/dates';

export interface CalendarEntry {
  item: ApiSchema<'BoardItem'>;
  kind: 'eventAt' | 'deadline';
  time: string;
  /** The Warsaw date of `time`. */
  day: string;
}

/** In time order. An item appears twice when it has both an event and a deadline in `month`. */
export function listCalendarEntries(
  items: ApiSchema<'BoardItem'>[],
  month: string,
): CalendarEntry[] {
  return items
    .flatMap((item) =>
      (['eventAt', 'deadline'] as const).flatMap((kind) => {
        const time = item[kind];
        return time ? [{ item, kind, time, day: toIsoDate(time) }] : [];
      }),
    )
    .filter((entry) => getMonthOfDay(entry.day) === month)
    .sort((left, right) => left.time.localeCompare(right.time));
}
