import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Executor } from '../../database/client.ts';
import { createBatcher } from '../../lib/batcher.ts';
import { ApiError } from '../../lib/errors.ts';
import type { Position } from '../../lib/schemas.ts';
import type { Session } from '../auth/sessions.ts';
import { createEtaQueue } from './eta-queue.ts';
import { getParticipantId, type ParticipantKey, publishParticipantChanges } from './events.ts';

/** Positions that arrive within this time are written by one statement. */
const MIN_BATCH_INTERVAL_MS = 100;
const STATION_RADIUS_METERS = 60;

interface PositionReport extends Position {
  alarmId: string;
  userId: string;
  sessionId: string;
}

type StoredPosition = ParticipantKey & { from: Position; to: Position; isAtStation: boolean };

/**
 * Stores only the positions of members who share. `sharing_ends_at` is on the updated row, so a
 * concurrent close or "Not coming" cannot be overwritten with a position.
 */
async function storePositions(executor: Executor, reports: readonly PositionReport[], now: Date) {
  const latestReports = [
    ...new Map(reports.map((report) => [getParticipantId(report), report])).values(),
  ];
  const { rows } = await executor.execute<StoredPosition & Record<string, unknown>>(sql`
    with accepted as materialized (
      select report.*, brigades.id as brigade_id,
             brigades.lat as station_lat, brigades.lng as station_lng
        from json_to_recordset(${JSON.stringify(latestReports)}::json)
          as report ("alarmId" uuid, "userId" uuid, "sessionId" uuid, lat float8, lng float8)
        join responses on (responses.alarm_id, responses.user_id) = ("alarmId", "userId")
        join alarms on alarms.id = "alarmId"
        join brigades on brigades.id = alarms.brigade_id
        join memberships on (memberships.user_id, memberships.brigade_id) = ("userId", brigades.id)
        join sessions on sessions.id = "sessionId"
       where responses.sharing_ends_at > ${now} and memberships.status = 'active'
       order by responses.alarm_id, responses.user_id
         for no key update of responses)
    update responses
       set lat = accepted.lat, lng = accepted.lng, position_at = ${now},
           sharing_session_id = "sessionId",
           arrived_at = coalesce(arrived_at, case
             when ST_DWithin(ST_Point(accepted.lng, accepted.lat)::geography,
                             ST_Point(station_lng, station_lat)::geography,
                             ${STATION_RADIUS_METERS})
             then ${now}::timestamptz end)
      from accepted
     where (responses.alarm_id, responses.user_id) = ("alarmId", "userId")
    returning brigade_id as "brigadeId", "alarmId", "userId", arrived_at is not null as "isAtStation",
              json_build_object('lat', accepted.lat, 'lng', accepted.lng) as "from",
              json_build_object('lat', station_lat, 'lng', station_lng) as "to"`);
  return rows;
}

class PositionWriter {
  readonly etaQueue;
  private readonly writeReport = createBatcher(
    MIN_BATCH_INTERVAL_MS,
    (reports: readonly PositionReport[]) => this.writeBatch(reports),
  );

  constructor(private readonly app: FastifyInstance) {
    this.etaQueue = createEtaQueue(app);
  }

  async write(session: Session, alarmId: string, { lat, lng }: Position) {
    const report = {
      alarmId: alarmId.toLowerCase(),
      userId: session.userId,
      sessionId: session.id,
    };
    if (await this.writeReport({ ...report, lat, lng })) return;
    const message = 'Positions are accepted only from a member who is coming to an active alarm.';
    throw new ApiError(409, 'SHARING_NOT_ALLOWED', message);
  }

  /** Returns, for each report, whether it was accepted. */
  private async writeBatch(reports: readonly PositionReport[]) {
    const { database, clock } = this.app;
    const positionAt = clock.now();
    const storedPositions = await storePositions(database, reports, positionAt);
    await publishParticipantChanges(database, storedPositions);
    for (const stored of storedPositions) {
      if (!stored.isAtStation)
        this.etaQueue.add(getParticipantId(stored), { ...stored, positionAt });
    }
    const acceptedKeys = new Set(storedPositions.map(getParticipantId));
    return reports.map((report) => acceptedKeys.has(getParticipantId(report)));
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    positionWriter: PositionWriter;
  }
}

export const positionWriterPlugin = fastifyPlugin(async (app) => {
  app.decorate('positionWriter', new PositionWriter(app));
  app.addHook('onClose', () => app.positionWriter.etaQueue.stop());
});
