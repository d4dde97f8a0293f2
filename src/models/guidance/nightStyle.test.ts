import { isNight } from './nightStyle';

const WARSAW = { lat: 52.23, lng: 21.01 };
const SZCZECIN = { lat: 53.43, lng: 14.55 };

// In Warsaw on 21 June the sun rises at 04:14 and sets at 21:01.
test.each([
  ['00:30', true],
  ['04:10', true],
  ['04:18', false],
  ['20:57', false],
  ['21:05', true],
])('at %s on a midsummer day in Warsaw, night is %s', (time, expected) => {
  expect(isNight(new Date(`2026-06-21T${time}+02:00`), WARSAW)).toBe(expected);
});

test('it is still day in the west after sunset in Warsaw', () => {
  expect(isNight(new Date('2026-06-21T21:15+02:00'), SZCZECIN)).toBe(false);
});
