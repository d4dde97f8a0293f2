import { createDateFormatters, toIsoDate } from './dates';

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
