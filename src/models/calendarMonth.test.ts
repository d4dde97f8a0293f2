import { listMonthWeeks, shiftMonth } from './calendarMonth';

it('starts the first week on Monday', () => {
  expect(listMonthWeeks('2027-01')[0]?.[0]).toBe('2026-12-28');
});

it('lists each day once across the October clock change', () => {
  const days = listMonthWeeks('2026-10').flat();
  expect([days.length, new Set(days).size]).toEqual([35, 35]);
});

it('moves across the end of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
