import { setTimeout } from 'node:timers/promises';
import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { coalesceRuns } from '../../lib/coalesce.ts';
import type { Position } from '../../lib/schemas.ts';
import { RoutingError } from '../routing/errors.ts';
import { type ParticipantKey, publishParticipantChanges } from './events.ts';
import { responses } from './tables.ts';

/** The share of one core that an instance spends on ETAs. */
const CPU_BUDGET = 0.5;
/** A long run is a wait, such as for the router's start, rather than CPU time. */
const MAX_PAUSE_MS = 250;

interface EtaRequest extends ParticipantKey {
  from: Position;
  to: Position;
  positionAt: Date;
}

/**
 * Computes road ETAs one at a time. Responders take turns, each with their latest position, so
 * under load the positions in between are skipped and nothing else waits.
 */
export class EtaUpdater {
  private readonly pendingRequests = new Map<string, EtaRequest>();
  private readonly drain = coalesceRuns(() => this.processPendingRequests());

  constructor(private readonly app: FastifyInstance) {}

  request(responderKey: string, request: EtaRequest) {
    this.pendingRequests.set(responderKey, request);
    void this.drain();
  }

  async stop() {
    this.pendingRequests.clear();
    await this.drain();
  }

  private async processPendingRequests() {
    for (const [responderKey, request] of this.pendingRequests) {
      this.pendingRequests.delete(responderKey);
      const startTime = performance.now();
      await this.updateEta(request).catch((error) => {
        this.app.log.error({ err: error }, 'Updating an ETA failed');
      });
      const pauseMs = (performance.now() - startTime) * (1 / CPU_BUDGET - 1);
      await setTimeout(Math.min(pauseMs, MAX_PAUSE_MS));
    }
  }

  /** Returns null without a route, and the chosen minutes then apply. */
  private async findRoadDurationSeconds({ from, to }: EtaRequest) {
    try {
      return Math.round(await this.app.router.getDurationSeconds({ from, to, vehicle: 'car' }));
    } catch (error) {
      if (error instanceof RoutingError) return null;
      throw error;
    }
  }

  private async updateEta(request: EtaRequest) {
    const { alarmId, userId, positionAt } = request;
    const roadDurationSeconds = await this.findRoadDurationSeconds(request);
    // Sharing may have ended, or another instance may have routed a later position.
    const { rowCount } = await this.app.database
      .update(responses)
      .set({ roadDurationSeconds, routedPositionAt: positionAt })
      .where(
        and(
          eq(responses.alarmId, alarmId),
          eq(responses.userId, userId),
          gte(responses.positionAt, positionAt),
          or(isNull(responses.routedPositionAt), lte(responses.routedPositionAt, positionAt)),
        ),
      );
    if (rowCount) await publishParticipantChanges(this.app.database, [request]);
  }
}
