import type { DevicePosition } from '@/services/device/location';

import { createFix, createRoute, createTrace, type Point } from '../../../test/routeFixtures';
import { getRemainingSeconds, measureRoute, type MeasuredRoute } from './route';
import { advanceProgress, INITIAL_PROGRESS } from './routeProgress';

// prettier-ignore
const POINTS = {
  corner: [[0, 0], [0, 300], [300, 300]],
  hairpin: [[0, 0], [0, 300], [15, 300], [15, -100]],
  outAndBack: [[0, 0], [0, 300], [0, 100], [200, 100]],
  loop: [[0, 0], [0, 300], [100, 300], [100, 100], [0, 100], [0, 500]],
} satisfies Record<string, Point[]>;

const cornerRoute = measureRoute(createRoute(POINTS.corner, { 1: { modifier: 'right' } }));

function replayFixes(route: MeasuredRoute, fixes: DevicePosition[]) {
  return fixes.reduce((progress, fix) => advanceProgress(route, progress, fix), INITIAL_PROGRESS);
}

/** Drives north at 10 m/s. */
function driveNorth(secondCount: number) {
  return Array.from({ length: secondCount + 1 }, (_, second) =>
    createFix([0, second * 10], second),
  );
}

test('projects a fix beside the road onto it', () => {
  expect(replayFixes(cornerRoute, [createFix([12, 100], 0)]).offsetMeters).toBeCloseTo(100, 0);
});

test('stays on its leg of a hairpin when a fix lands on the other leg', () => {
  const route = measureRoute(createRoute(POINTS.hairpin));
  const strayFix = { ...createFix([15, 110], 11), headingDegrees: null };

  expect(replayFixes(route, [...driveNorth(10), strayFix]).offsetMeters).toBeCloseTo(110, 0);
});

test.each([
  ['in opposite directions', POINTS.outAndBack, 45],
  ['in the same direction', POINTS.loop, 80],
])('tells the second pass of a road from the first %s', (_name, points, second) => {
  const route = measureRoute(createRoute(points));
  const fixes = createTrace(route).slice(0, second + 1);

  expect(replayFixes(route, fixes).offsetMeters).toBeCloseTo(second * 10, 0);
});

test('does not move back when a fix jitters', () => {
  const fixes = [...driveNorth(10), createFix([0, 90], 11)];

  expect(replayFixes(cornerRoute, fixes).offsetMeters).toBeCloseTo(100, 0);
});

test('advances to the first fix after a gap', () => {
  const fixes = [...driveNorth(2), createFix([100, 300], 40, 90)];

  expect(replayFixes(cornerRoute, fixes).offsetMeters).toBeCloseTo(400, 0);
});

test('ignores one fix far from the road', () => {
  const fixes = [...driveNorth(10), createFix([90, 110], 11)];

  expect(replayFixes(cornerRoute, fixes).status).toBe('onRoute');
});

test('is off the route 3 s after a wrong turn', () => {
  const detour = [1, 2, 3].map((second) => createFix([-10 * second, 100], 10 + second, 270));

  expect(replayFixes(cornerRoute, [...driveNorth(10), ...detour]).status).toBe('offRoute');
});

test('is off the route 5 s after a missed turn', () => {
  expect(replayFixes(cornerRoute, driveNorth(35)).status).toBe('offRoute');
});

test('is off the route when driving it backwards', () => {
  const retreat = [1, 2, 3].map((second) => createFix([0, 100 - 10 * second], 10 + second, 180));

  expect(replayFixes(cornerRoute, [...driveNorth(10), ...retreat]).status).toBe('offRoute');
});

test('is on the route again after rejoining it', () => {
  const fixes = [...driveNorth(40), createFix([150, 300], 60, 90)];

  expect(replayFixes(cornerRoute, fixes).status).toBe('onRoute');
});

test('is not off the route in the yard that it starts from', () => {
  const route = measureRoute(createRoute(POINTS.corner, {}, { originGapMeters: 80 }));
  const fixes = [0, 5, 10].map((second) => createFix([-80, 0], second));

  expect(replayFixes(route, fixes).status).toBe('onRoute');
});

test('arrives at the end of the route from the other side too', () => {
  expect(replayFixes(cornerRoute, [createFix([310, 300], 0, 270)]).status).toBe('arrived');
});

test('remains arrived when the vehicle moves on', () => {
  const fixes = [...createTrace(cornerRoute), createFix([900, 300], 200, 90)];

  expect(replayFixes(cornerRoute, fixes).status).toBe('arrived');
});

test('counts the rest of the current leg and all later legs as remaining time', () => {
  expect(getRemainingSeconds(cornerRoute, 100)).toBeCloseTo(50, 1);
});
