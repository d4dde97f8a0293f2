import type { Route, RouteStep } from './schemas.ts';

/** The parts that we use of Valhalla's response in the OSRM format. */
export interface OsrmResponse {
  routes: {
    distance: number;
    duration: number;
    geometry: { coordinates: [number, number][] };
    legs: { steps: OsrmStep[] }[];
  }[];
  waypoints: { distance: number }[];
}

interface OsrmStep {
  name: string;
  ref?: string;
  mode: string;
  distance: number;
  duration: number;
  intersections: { geometry_index: number }[];
  maneuver: {
    type: string;
    modifier?: string;
    exit?: number;
    bearing_before: number;
    bearing_after: number;
  };
}

const STEP_TYPES: Partial<Record<string, RouteStep['type']>> = {
  depart: 'depart',
  turn: 'turn',
  'end of road': 'turn',
  fork: 'fork',
  merge: 'merge',
  'on ramp': 'onRamp',
  'off ramp': 'offRamp',
  roundabout: 'roundabout',
  rotary: 'roundabout',
  'exit roundabout': 'exitRoundabout',
  'exit rotary': 'exitRoundabout',
  arrive: 'arrive',
};

const MODIFIERS: Partial<Record<string, RouteStep['modifier']>> = {
  straight: 'straight',
  'slight right': 'slightRight',
  right: 'right',
  'sharp right': 'sharpRight',
  uturn: 'uturn',
  'sharp left': 'sharpLeft',
  left: 'left',
  'slight left': 'slightLeft',
};

/** Clockwise from straight ahead. */
const DIRECTIONS = ['straight', 'right', 'uturn', 'left'] as const;

function getStepType({ maneuver, mode }: OsrmStep): RouteStep['type'] {
  if (mode === 'ferry' && maneuver.type !== 'arrive') return 'ferry';
  const isStraight = !maneuver.modifier || maneuver.modifier === 'straight';
  const type = STEP_TYPES[maneuver.type] ?? 'turn';
  return type === 'turn' && isStraight ? 'continue' : type;
}

function getExitDirection(entry: OsrmStep, exit: OsrmStep) {
  const turnDegrees = (exit.maneuver.bearing_after - entry.maneuver.bearing_before + 360) % 360;
  return DIRECTIONS[Math.round(turnDegrees / 90) % DIRECTIONS.length];
}

function convertStep(step: OsrmStep, nextStep?: OsrmStep): RouteStep {
  const type = getStepType(step);
  // Valhalla describes the entry into a roundabout; a driver needs the road that leaves it.
  const exitStep =
    type === 'roundabout' && nextStep && getStepType(nextStep) === 'exitRoundabout'
      ? nextStep
      : undefined;
  const road = exitStep ?? step;
  const modifier = exitStep
    ? getExitDirection(step, exitStep)
    : MODIFIERS[step.maneuver.modifier ?? ''];
  return {
    type,
    modifier: modifier ?? null,
    roundaboutExit: step.maneuver.exit || null,
    streetName: road.name || null,
    roadRef: road.ref?.split(';')[0] ?? null,
    geometryIndex: step.intersections[0]?.geometry_index ?? 0,
    distanceMeters: Math.round(step.distance),
    durationSeconds: Math.round(step.duration),
  };
}

export function convertOsrmResponse({ routes: [route], waypoints }: OsrmResponse): Route {
  if (!route) throw new Error('Valhalla reported success without a route.');
  const steps = route.legs.flatMap((leg) => leg.steps);
  return {
    distanceMeters: Math.round(route.distance),
    durationSeconds: Math.round(route.duration),
    geometry: route.geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
    steps: steps.map((step, index) => convertStep(step, steps[index + 1])),
    originGapMeters: Math.round(waypoints[0]?.distance ?? 0),
    destinationGapMeters: Math.round(waypoints.at(-1)?.distance ?? 0),
  };
}
