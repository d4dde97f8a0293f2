import fc from 'fast-check';

import type { DevicePosition } from '@/services/device/location';

import { createFix, createRoute, createTrace, type Point } from '../../../test/routeFixtures';
import { getDueAnnouncement, type Announcement } from './announcements';
import { movePoint } from './planarGeometry';
import { measureRoute, type MeasuredRoute } from './route';
import { advanceProgress, INITIAL_PROGRESS } from './routeProgress';

const RUN_OPTIONS = { seed: 998, numRuns: 200 };
const MAX_NOISE_METERS = 12;

const legArbitrary = fc.record({
  turnDegrees: fc.integer({ min: -170, max: 170 }),
  lengthMeters: fc.integer({ min: 80, max: 500 }),
});

/** Routes that may cross themselves and double back. */
const routeArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 8 }).map((legs) => {
  const points: Point[] = [[0, 0]];
  let bearing = 0;
  for (const { turnDegrees, lengthMeters } of legs) {
    bearing += (turnDegrees * Math.PI) / 180;
    const [east, north] = points.at(-1)!;
    points.push([
      east + lengthMeters * Math.sin(bearing),
      north + lengthMeters * Math.cos(bearing),
    ]);
  }
  const turns = Object.fromEntries(legs.slice(1).map((_leg, index) => [index + 1, {}]));
  return measureRoute(createRoute(points, turns));
});

const noiseArbitrary = fc.record({
  directionDegrees: fc.integer({ min: 0, max: 359 }),
  distanceMeters: fc.integer({ min: 0, max: MAX_NOISE_METERS }),
  headingErrorDegrees: fc.integer({ min: -20, max: 20 }),
});

const driveArbitrary = fc
  .tuple(
    routeArbitrary,
    fc.integer({ min: 5, max: 25 }),
    fc.array(noiseArbitrary, { minLength: 20 }),
  )
  .map(([route, speed, noises]) => {
    const fixes = createTrace(route, speed).map((fix, index) => {
      const noise = noises[index % noises.length]!;
      const headingDegrees = (fix.headingDegrees! + noise.headingErrorDegrees + 360) % 360;
      return {
        ...fix,
        ...movePoint(fix, noise.directionDegrees, noise.distanceMeters),
        headingDegrees,
      };
    });
    return { route, speed, fixes };
  });

function listProgress(route: MeasuredRoute, fixes: DevicePosition[]) {
  let progress = INITIAL_PROGRESS;
  return fixes.map((fix) => (progress = advanceProgress(route, progress, fix)));
}

test('a noisy drive is never off the route', () => {
  const property = fc.property(driveArbitrary, ({ route, fixes }) =>
    listProgress(route, fixes).every(({ status }) => status !== 'offRoute'),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('the offset of a noisy drive stays within 50 m of the truth', () => {
  const property = fc.property(driveArbitrary, ({ route, fixes }) =>
    listProgress(route, fixes).every(
      ({ offsetMeters }, index) => Math.abs(offsetMeters - fixes[index]!.offsetMeters) <= 50,
    ),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('a noisy drive arrives', () => {
  const property = fc.property(
    driveArbitrary,
    ({ route, fixes }) => listProgress(route, fixes).at(-1)?.status === 'arrived',
  );
  fc.assert(property, RUN_OPTIONS);
});

test('a noisy drive is told to execute each turn exactly once', () => {
  const property = fc.property(driveArbitrary, ({ route, speed, fixes }) => {
    const announcements: Announcement[] = [];
    for (const { offsetMeters } of listProgress(route, fixes)) {
      const spokenStages = new Map(announcements.map(({ maneuver, stage }) => [maneuver, stage]));
      const motion = { offsetMeters, speedMetersPerSecond: speed };
      const announcement = getDueAnnouncement(route, motion, spokenStages);
      if (announcement) announcements.push(announcement);
    }
    const executed = announcements.filter(({ stage }) => stage === 'execute');
    expect(executed.map(({ maneuver }) => maneuver)).toEqual(route.maneuvers.slice(1, -1));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('arbitrary fixes keep the offset within the route', () => {
  const coordinate = fc.integer({ min: -600, max: 600 });
  const points = fc.array(fc.tuple(coordinate, coordinate), { maxLength: 50 });
  const property = fc.property(routeArbitrary, points, (route, fixPoints) =>
    listProgress(
      route,
      fixPoints.map((point, second) => createFix(point, second, second * 37)),
    ).every(({ offsetMeters }) => offsetMeters >= 0 && offsetMeters <= route.distanceMeters),
  );
  fc.assert(property, RUN_OPTIONS);
});
