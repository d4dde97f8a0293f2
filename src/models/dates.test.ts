import { createDateFormatters, TIME_ZONE, toIsoDate, toWarsawDate } from './dates';

test('shows Warsaw time on both sides of the October clock change', () => {
  const { formatTime } = createDateFormatters('en');

  expect(formatTime('2026-10-24T23:30:00Z')).toBe('01:30');
  expect(formatTime('2026-10-25T01:30:00Z')).toBe('02:30');
});

test('takes the calendar date from Warsaw, not from UTC', () => {
  expect(toIsoDate('2026-06-30T22:30:00Z')).toBe('2026-07-01');
});

test('names a Polish month in the nominative case', () => {
  expect(createDateFormatters('pl').formatMonth('2026-09-15')).toBe('Wrzesień 2026');
});

test('agrees with the time zone database in the hours around every clock change', () => {
  const { formatTime } = createDateFormatters('en');
  const reference = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, timeStyle: 'short' });
  const instants = [];
  for (let year = 2000; year <= 2040; year++) {
    for (let day = 24; day <= 31; day++) {
      instants.push(
        ...[2, 9].flatMap((month) => [0, 1].map((hour) => Date.UTC(year, month, day, hour))),
      );
    }
  }

  expect(instants.map(formatTime)).toEqual(instants.map(reference.format));
});

test('does not shift a Warsaw date a second time', () => {
  expect(toIsoDate(toWarsawDate('2026-06-30T21:30:00Z'))).toBe('2026-06-30');
});
