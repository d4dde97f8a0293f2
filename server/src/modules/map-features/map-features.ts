import { and, inArray, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { type BoundingBox, isInBoundingBox } from '../../lib/bounding-box.ts';
import { buildBoxAround, buildPoint } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';
import { mapFeatures } from '../geodata/tables.ts';
import { hydrantTypeSchema, type MapFeature, type NearbyHydrant } from './schemas.ts';

export const MAX_FEATURE_COUNT = 5000;

const STORED_KINDS = { hydrant: ['hydrant', 'suctionPoint'], kmPost: ['kmPost'] } as const;

type MapFeatureRow = typeof mapFeatures.$inferSelect;

function getLabel({ distanceKilometers, diameterMillimeters }: MapFeatureRow) {
  if (distanceKilometers !== null) return String(distanceKilometers);
  return diameterMillimeters === null ? null : `DN ${diameterMillimeters}`;
}

function toMapFeature(row: MapFeatureRow): MapFeature {
  const hydrantType = row.kind === 'suctionPoint' ? row.kind : row.hydrantType;
  return {
    id: row.id,
    kind: row.kind === 'kmPost' ? 'kmPost' : 'hydrant',
    lat: row.lat,
    lng: row.lng,
    label: getLabel(row),
    hydrantType: hydrantTypeSchema.safeParse(hydrantType).data ?? null,
    diameterMm: row.diameterMillimeters,
    roadRef: row.roadRef?.split(';')[0] ?? null,
  };
}

export async function listMapFeatures(
  executor: Executor,
  kind: MapFeature['kind'],
  box: BoundingBox,
) {
  const rows = await executor
    .select()
    .from(mapFeatures)
    .where(
      and(
        inArray(mapFeatures.kind, STORED_KINDS[kind]),
        isInBoundingBox(mapFeatures.location, box),
      ),
    )
    .limit(MAX_FEATURE_COUNT + 1);
  return {
    items: rows.slice(0, MAX_FEATURE_COUNT).map(toMapFeature),
    isTruncated: rows.length > MAX_FEATURE_COUNT,
  };
}

/** Returns hydrants and suction points, the nearest first. */
export async function listNearestHydrants(
  executor: Executor,
  position: Position,
  { limit, maxDistanceMeters }: { limit: number; maxDistanceMeters: number },
): Promise<NearbyHydrant[]> {
  const distanceMeters = sql<number>`ST_Distance(
    ${mapFeatures.location}::geography, ${buildPoint(position)}::geography)`;
  const rows = await executor
    .select({ feature: mapFeatures, distanceMeters })
    .from(mapFeatures)
    .where(
      and(
        inArray(mapFeatures.kind, STORED_KINDS.hydrant),
        sql`${mapFeatures.location} && ${buildBoxAround(position, maxDistanceMeters)}`,
        lte(distanceMeters, maxDistanceMeters),
      ),
    )
    .orderBy(distanceMeters)
    .limit(limit);
  return rows.map((row) => ({
    ...toMapFeature(row.feature),
    distanceMeters: Math.round(row.distanceMeters),
  }));
}
