import type { AlarmResponse } from './schemas.ts';
import type { ResponseRow } from './tables.ts';

/** The app sends a position at least every 30 s. */
const MAX_POSITION_AGE_MS = 90_000;

const CHOSEN_MINUTES = { '5': 5, '10': 10, '15': 15, later: null, no: null };
const MINUTE_MS = 60_000;

/** The instants, in epoch milliseconds, at which the row's view changes without a write. */
function getDeadlines(row: ResponseRow) {
  const chosenMinutes = CHOSEN_MINUTES[row.choice];
  return {
    position: row.positionAt ? row.positionAt.getTime() + MAX_POSITION_AGE_MS : 0,
    roadEta: row.routedPositionAt ? row.routedPositionAt.getTime() + MAX_POSITION_AGE_MS : 0,
    arrival: chosenMinutes ? row.respondedAt.getTime() + chosenMinutes * MINUTE_MS : Infinity,
    sharing: row.sharingEndsAt?.getTime() ?? 0,
  };
}

export function getNextChangeTime(rows: ResponseRow[], now: Date) {
  const deadlines = rows.flatMap((row) => Object.values(getDeadlines(row)));
  return Math.min(...deadlines.filter((deadline) => deadline > now.getTime()));
}

/** The chosen minutes are not counted down: nothing shows that the member is getting closer. */
function getEta(
  row: ResponseRow,
  isRoadEtaCurrent: boolean,
): Pick<AlarmResponse, 'etaMin' | 'etaSource'> {
  if (row.arrivedAt) return { etaMin: 0, etaSource: 'station' };
  if (row.roadDurationSeconds !== null && isRoadEtaCurrent) {
    return { etaMin: Math.max(1, Math.ceil(row.roadDurationSeconds / 60)), etaSource: 'road' };
  }
  const etaMin = CHOSEN_MINUTES[row.choice];
  return { etaMin, etaSource: etaMin === null ? null : 'choice' };
}

export function toAlarmResponse(row: ResponseRow, now: Date): AlarmResponse {
  const time = now.getTime();
  const deadlines = getDeadlines(row);
  const isSharing = time < deadlines.sharing;
  const { etaMin, etaSource } = getEta(row, isSharing && time < deadlines.roadEta);
  return {
    alarmId: row.alarmId,
    userId: row.userId,
    choice: row.choice,
    etaMin,
    etaSource,
    isOverdue: etaSource === 'choice' && time >= deadlines.arrival,
    lat: isSharing ? row.lat : null,
    lng: isSharing ? row.lng : null,
    positionAt: isSharing ? row.positionAt : null,
    isPositionStale: isSharing && row.positionAt !== null && time >= deadlines.position,
    sharingEndsAt: isSharing ? row.sharingEndsAt : null,
    recordedBy: row.recordedBy,
    respondedAt: row.respondedAt,
    updatedAt: row.updatedAt,
  };
}

function getSortMinutes({ etaMin, choice }: AlarmResponse) {
  return etaMin ?? (choice === 'later' ? Number.MAX_SAFE_INTEGER - 1 : Number.MAX_SAFE_INTEGER);
}

/** Orders by ETA, then "Later" without an ETA, then "Not coming". */
export function compareByEta(left: AlarmResponse, right: AlarmResponse) {
  return (
    getSortMinutes(left) - getSortMinutes(right) ||
    left.respondedAt.getTime() - right.respondedAt.getTime()
  );
}
