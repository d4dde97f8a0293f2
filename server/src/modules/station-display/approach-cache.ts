import type { FastifyInstance } from 'fastify';
import type { Position } from '../../lib/schemas.ts';
import { listIncidentHydrants } from '../alarms/hydrants.ts';
import type { Alarm } from '../alarms/schemas.ts';
import { RoutingError } from '../routing/errors.ts';
import type { Approach } from './schemas.ts';

/** The route and hydrants of each alarm. They load in the background, so no alarm waits for them. */
export class ApproachCache {
  private readonly approachesByPosition = new Map<string, Approach | null>();

  constructor(
    private readonly app: FastifyInstance,
    private readonly onLoaded: () => void,
  ) {}

  /** Returns null, and starts loading, for a position that is not cached. */
  getApproach({ brigade, lat, lng }: Alarm) {
    if (lat === null || lng === null) return null;
    const key = `${lat},${lng}`;
    if (!this.approachesByPosition.has(key)) {
      this.approachesByPosition.set(key, null);
      void this.app.pendingTasks.track(this.loadApproach(key, brigade, { lat, lng }));
    }
    return this.approachesByPosition.get(key) ?? null;
  }

  /** Makes the next `getApproach` try again wherever there is no route yet. */
  evictIncomplete() {
    for (const [key, approach] of this.approachesByPosition) {
      if (!approach?.route) this.approachesByPosition.delete(key);
    }
  }

  clear() {
    this.approachesByPosition.clear();
  }

  private async loadApproach(key: string, station: Position, incident: Position) {
    try {
      const [route, hydrants] = await Promise.all([
        this.findRoute(station, incident),
        listIncidentHydrants(this.app.mapDatabase, incident),
      ]);
      this.approachesByPosition.set(key, { route, hydrants });
      this.onLoaded();
    } catch (error) {
      this.app.log.error({ err: error }, "Loading a display's route and hydrants failed");
    }
  }

  private async findRoute({ lat, lng }: Position, to: Position) {
    try {
      return await this.app.router.getRoute({ from: { lat, lng }, to, vehicle: 'fireEngine' });
    } catch (error) {
      if (error instanceof RoutingError) return null;
      throw error;
    }
  }
}
