import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../database/prepared.ts';
import { createBatcher } from '../../lib/batcher.ts';
import type { Position } from '../../lib/schemas.ts';
import { RoutingError } from '../routing/errors.ts';
import { CpuBudgetQueue } from './cpu-budget-queue.ts';
import { type ParticipantKey, publishParticipantChanges } from './events.ts';
import { responses } from './tables.ts';

/** The share of one core that an instance spends on ETAs. */
const CPU_BUDGET = 0.5;
const MIN_PUBLISH_INTERVAL_MS = 100;

interface EtaRequest extends ParticipantKey {
  from: Position;
  to: Position;
  positionAt: Date;
}

/** Changes nothing if sharing has ended, or if another instance has routed a later position. */
const updateStatement = defineStatement('update_road_eta', (executor) => {
  const positionAt = sql`${sql.placeholder('positionAt')}`;
  return executor
    .update(responses)
    .set({
      roadDurationSeconds: sql`${sql.placeholder('roadDurationSeconds')}`,
      routedPositionAt: positionAt,
    })
    .where(
      and(
        eq(responses.alarmId, sql.placeholder('alarmId')),
        eq(responses.userId, sql.placeholder('userId')),
        gte(responses.positionAt, positionAt),
        or(isNull(responses.routedPositionAt), lte(responses.routedPositionAt, positionAt)),
      ),
    );
});

/** Returns null without a route, and the chosen minutes then apply. */
async function findRoadDurationSeconds(app: FastifyInstance, { from, to }: EtaRequest) {
  try {
    return Math.round(await app.router.getDurationSeconds({ from, to, vehicle: 'car' }));
  } catch (error) {
    if (error instanceof RoutingError) return null;
    throw error;
  }
}

export function createEtaQueue(app: FastifyInstance) {
  const logError = (error: unknown) => app.log.error({ err: error }, 'Updating an ETA failed');
  const publishChange = createBatcher(
    MIN_PUBLISH_INTERVAL_MS,
    async (keys: readonly ParticipantKey[]) => {
      await publishParticipantChanges(app.database, keys);
      return keys;
    },
  );

  async function updateEta(request: EtaRequest) {
    const roadDurationSeconds = await findRoadDurationSeconds(app, request);
    const { rowCount } = await updateStatement(app.database).execute({
      ...request,
      roadDurationSeconds,
    });
    // Not awaited: the wait for the event's batch must not count against the budget.
    if (rowCount) app.pendingTasks.track(publishChange(request)).catch(logError);
  }
  return new CpuBudgetQueue(CPU_BUDGET, (request: EtaRequest) =>
    updateEta(request).catch(logError),
  );
}
