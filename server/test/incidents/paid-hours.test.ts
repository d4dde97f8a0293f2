import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assignPaidHours } from '../../src/modules/incidents/paperwork/paid-hours.ts';

const PROPERTY_OPTIONS = { seed: 998 };
const createTrip = ([startMinute, endMinute]) => ({
  departedAt: new Date(startMinute * 60_000),
  endedAt: new Date(endMinute * 60_000),
});
const sumHours = (ranges) =>
  assignPaidHours(ranges.map(createTrip)).reduce((sum, trip) => sum + trip.paidHours, 0);
const rangesArbitrary = fc.array(
  fc
    .tuple(fc.nat(1000), fc.integer({ min: 1, max: 200 }))
    .map(([start, length]) => [start, start + length]),
);

it.each([
  ['60 minutes', [[0, 60]], 1],
  ['61 minutes', [[0, 61]], 2],
  ['a recall at departure', [[0, 0]], 1],
  [
    'two trips within one hour',
    [
      [0, 20],
      [35, 55],
    ],
    1,
  ],
  [
    'a second trip that outlasts the first hour',
    [
      [0, 20],
      [35, 65],
    ],
    2,
  ],
  [
    'a second trip after the first hour',
    [
      [0, 20],
      [90, 150],
    ],
    2,
  ],
])('pays %s', (_name, ranges, expectedHours) => {
  expect(sumHours(ranges)).toBe(expectedHours);
});

it('never pays less than the time on trips', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      const minutes = ranges.flatMap(([start, end]) =>
        Array.from({ length: end - start }, (_, index) => start + index),
      );
      expect(sumHours(ranges) * 60).toBeGreaterThanOrEqual(new Set(minutes).size);
    }),
    PROPERTY_OPTIONS,
  );
});

it('pays nothing more for a trip that is reported twice', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      expect(sumHours([...ranges, ...ranges])).toBe(sumHours(ranges));
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not depend on the order of the trips', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      expect(sumHours(ranges.toReversed())).toBe(sumHours(ranges));
    }),
    PROPERTY_OPTIONS,
  );
});
