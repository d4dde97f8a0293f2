import type { Executor } from '../../database/client.ts';
import type { Position } from '../../lib/schemas.ts';
import { listNearestHydrants } from '../map-features/map-features.ts';

export function listIncidentHydrants(executor: Executor, incident: Position) {
  return listNearestHydrants(executor, incident, { limit: 5, maxDistanceMeters: 1500 });
}
