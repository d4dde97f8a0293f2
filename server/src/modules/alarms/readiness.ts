import type { CrewReadiness } from './schemas.ts';

/** A member who chose a number of minutes. "Later" never counts, wherever the member is. */
export interface CrewCandidate {
  etaMin: number;
  isOverdue: boolean;
  isQualifiedDriver: boolean;
  isQualifiedCommander: boolean;
}

function assessCrew(crew: CrewCandidate[], minimumCrewCount: number) {
  const drivers = crew.filter((member) => member.isQualifiedDriver);
  const onlyDriver = drivers.length === 1 ? drivers[0] : undefined;
  return {
    crewCount: crew.length,
    minimumCrewCount,
    missingCrewCount: Math.max(0, minimumCrewCount - crew.length),
    hasDriver: drivers.length > 0,
    hasCommander: crew.some((member) => member.isQualifiedCommander && member !== onlyDriver),
  };
}

function isCrewComplete(crew: CrewCandidate[], minimumCrewCount: number) {
  const { missingCrewCount, hasDriver, hasCommander } = assessCrew(crew, minimumCrewCount);
  return missingCrewCount === 0 && hasDriver && hasCommander;
}

/** Finds the earliest time at which a complete crew is at the station. */
export function getCrewReadiness(
  candidates: CrewCandidate[],
  minimumCrewCount: number,
): CrewReadiness {
  const assessment = assessCrew(candidates, minimumCrewCount);
  if (!isCrewComplete(candidates, minimumCrewCount)) {
    return { ...assessment, status: 'incomplete', etaMin: null };
  }
  const arrivals = candidates
    .filter((candidate) => !candidate.isOverdue)
    .sort((left, right) => left.etaMin - right.etaMin);
  const lastArrival = arrivals.find((_, index) =>
    isCrewComplete(arrivals.slice(0, index + 1), minimumCrewCount),
  );
  if (!lastArrival) return { ...assessment, status: 'unconfirmed', etaMin: null };
  const { etaMin } = lastArrival;
  return { ...assessment, status: etaMin === 0 ? 'ready' : 'expected', etaMin };
}
