import type { ApiSchema } from '@/models/api';

import { listCalendarEntries } from './calendarEntries';

function listEntryDays(times: { eventAt: string | null; deadline: string | null }, month: string) {
  return listCalendarEntries([times as ApiSchema<'BoardItem'>], month).map(({ kind, day }) => [
    kind,
    day,
  ]);
}

test('lists the deadline and the event of one item in time order', () => {
  const times = { eventAt: '2027-01-16T16:00:00Z', deadline: '2027-01-14T16:00:00Z' };
  expect(listEntryDays(times, '2027-01')).toEqual([
    ['deadline', '2027-01-14'],
    ['eventAt', '2027-01-16'],
  ]);
});

test('assigns an entry to its month in Warsaw', () => {
  const times = { eventAt: '2027-01-31T23:30:00Z', deadline: '2027-01-30T16:00:00Z' };
  expect(listEntryDays(times, '2027-02')).toEqual([['eventAt', '2027-02-01']]);
});
