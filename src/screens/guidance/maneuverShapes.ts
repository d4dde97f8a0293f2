import { getSide } from '@/models/guidance/phrases';
import type { Maneuver } from '@/models/guidance/route';

/** SVG paths in a box of 48, drawn for a turn to the right. `context` is the road not taken. */
interface ManeuverShape {
  path: string;
  context?: string;
  isMirrored?: boolean;
}

const STRAIGHT = { path: 'M24 43V6M14 16L24 6L34 16' };
const RIGHT = { path: 'M11 43V27Q11 17 21 17H41M31 7L41 17L31 27' };
const SLIGHT_RIGHT = { path: 'M15 43V32Q15 27 19 23L36 6M23 6H36V19' };
const SHARP_RIGHT = { path: 'M10 43V12Q10 3 17 10L39 32M39 19V32H26' };
const U_TURN = { path: 'M37 43V17A10.5 10.5 0 0 0 16 17V35M7 26L16 35L25 26' };
const FORK = { path: 'M22 43V32Q22 27 26 23L41 8M29 8H41V20', context: 'M22 32Q22 27 18 23L5 10' };
const RAMP = { path: 'M13 43V38Q13 33 17 29L37 9M24 9H37V22', context: 'M13 38V5' };
const MERGE = { path: 'M11 43Q28 33 28 22V6M18 16L28 6L38 16', context: 'M28 43V22' };
const FERRY = {
  path: 'M24 30V5M15 14L24 5L33 14',
  context: 'M5 40Q10 35 14.5 40T24 40T33.5 40T43 40',
};
const ARRIVE = { path: 'M11 44V6M11 8H39L32 17L39 26H11' };

const RING = 'M24 12a13 13 0 1 0 0 26a13 13 0 1 0 0-26';

/** Traffic circles anticlockwise, so the exit to the left is no mirror image of the right one. */
const ROUNDABOUTS = {
  right: 'M24 49V38A13 13 0 0 0 37 25H50M44.5 19L50.5 25L44.5 31',
  straight: 'M24 49V38A13 13 0 0 0 24 12V-2M18 3.5L24-2.5L30 3.5',
  left: 'M24 49V38A13 13 0 1 0 11 25H-2M3.5 19L-2.5 25L3.5 31',
  uturn: 'M32 49V35.2A13 13 0 1 0 16 35.2V49M10 43.5L16 49.5L22 43.5',
};

const TURNS: Record<NonNullable<Maneuver['modifier']>, ManeuverShape> = {
  straight: STRAIGHT,
  uturn: U_TURN,
  right: RIGHT,
  left: RIGHT,
  slightRight: SLIGHT_RIGHT,
  slightLeft: SLIGHT_RIGHT,
  sharpRight: SHARP_RIGHT,
  sharpLeft: SHARP_RIGHT,
};

export function isRoundabout({ type }: Maneuver): boolean {
  return type === 'roundabout' || type === 'exitRoundabout';
}

export function getManeuverShape(maneuver: Maneuver): ManeuverShape {
  const { type, modifier } = maneuver;
  const side = getSide(maneuver);
  const isMirrored = side === 'left';

  if (isRoundabout(maneuver)) {
    const direction = modifier === 'uturn' ? modifier : (side ?? 'straight');
    return { path: ROUNDABOUTS[direction], context: RING };
  }
  if (type === 'arrive') return ARRIVE;
  if (type === 'ferry') return FERRY;
  if (type === 'merge') return { ...MERGE, isMirrored };
  if (side && type === 'fork') return { ...FORK, isMirrored };
  if (side && (type === 'onRamp' || type === 'offRamp')) return { ...RAMP, isMirrored };
  return { ...TURNS[modifier ?? 'straight'], isMirrored };
}
