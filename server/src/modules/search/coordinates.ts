import type { Executor } from '../../database/client.ts';
import type { Position } from '../../lib/schemas.ts';
import { findNearestLocality } from './places.ts';
import type { SearchResult } from './schemas.ts';

export async function toCoordinatesResult(
  executor: Executor,
  position: Position,
): Promise<SearchResult> {
  const locality = await findNearestLocality(executor, position);
  return {
    kind: 'coordinates',
    label: `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
    detail: locality?.name ?? null,
    ...position,
    approximate: false,
    brigadeId: null,
  };
}
