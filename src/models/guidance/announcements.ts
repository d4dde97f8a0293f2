import { getManeuversAround, type Maneuver, type MeasuredRoute } from './route';

/** In the order in which they are spoken for one manoeuvre. */
const STAGES = ['continue', 'prepare', 'execute'] as const;

type Stage = (typeof STAGES)[number];

export interface Announcement {
  stage: Stage;
  maneuver: Maneuver;
  distanceMeters: number;
  /** A manoeuvre that comes too soon after this one for a warning of its own. */
  following?: Maneuver;
}

/** The last stage that was spoken for each manoeuvre. */
export type SpokenStages = ReadonlyMap<Maneuver, Stage>;

const EXECUTE_LEAD = { seconds: 5, minMeters: 35 };
const CLOSE_LEAD = { seconds: 10, minMeters: 80 };
const PREPARE_LEAD = { seconds: 20, minMeters: 200 };
const MIN_CONTINUE_METERS = 1000;

function getLeadMeters({ seconds, minMeters }: typeof EXECUTE_LEAD, speed: number): number {
  return Math.max(minMeters, seconds * speed);
}

function getStage({ type }: Maneuver, distanceMeters: number, speed: number): Stage | null {
  const isWithin = (lead: typeof EXECUTE_LEAD) => distanceMeters <= getLeadMeters(lead, speed);
  // The arrival is announced when it has happened.
  if (isWithin(EXECUTE_LEAD)) return type === 'arrive' ? null : 'execute';
  // A warning that starts now would still be playing when the instruction is due.
  if (isWithin(CLOSE_LEAD) || type === 'exitRoundabout') return null;
  if (isWithin(PREPARE_LEAD)) return 'prepare';
  return distanceMeters >= MIN_CONTINUE_METERS ? 'continue' : null;
}

/** What is due at this offset and speed and has not been spoken yet, if anything. */
export function getDueAnnouncement(
  route: MeasuredRoute,
  { offsetMeters, speedMetersPerSecond }: { offsetMeters: number; speedMetersPerSecond: number },
  spokenStages: SpokenStages,
): Announcement | null {
  const { next: maneuver, following } = getManeuversAround(route, offsetMeters);
  const distanceMeters = maneuver.offsetMeters - offsetMeters;
  const stage = getStage(maneuver, distanceMeters, speedMetersPerSecond);
  const spokenStage = spokenStages.get(maneuver);
  if (!stage || (spokenStage && STAGES.indexOf(spokenStage) >= STAGES.indexOf(stage))) return null;

  const gapMeters = (following?.offsetMeters ?? Infinity) - maneuver.offsetMeters;
  const isFollowingClose =
    stage === 'execute' &&
    maneuver.type !== 'roundabout' &&
    gapMeters <= getLeadMeters(CLOSE_LEAD, speedMetersPerSecond);
  return { stage, maneuver, distanceMeters, following: isFollowingClose ? following : undefined };
}
