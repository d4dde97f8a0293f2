import { and, eq, isNull } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { requireOwnMedia } from '../media/media.ts';
import { getPhotoUrl, getThumbnailUrl } from '../media/urls.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import type { VehicleFields } from './schemas.ts';
import { vehicles } from './tables.ts';

const MAX_VEHICLE_COUNT = 50;

function matchBrigade(brigadeId: string) {
  return and(eq(vehicles.brigadeId, brigadeId), isNull(vehicles.deletedAt));
}

function matchVehicle(brigadeId: string, vehicleId: string) {
  return and(matchBrigade(brigadeId), eq(vehicles.id, vehicleId));
}

function toVehicle(row: typeof vehicles.$inferSelect) {
  return {
    ...row,
    photoUrl: row.photoId && getPhotoUrl(row.photoId),
    thumbnailUrl: row.photoId && getThumbnailUrl(row.photoId),
  };
}

export async function listVehicles(executor: Executor, brigadeId: string) {
  const rows = await executor
    .select()
    .from(vehicles)
    .where(matchBrigade(brigadeId))
    .orderBy(vehicles.createdAt, vehicles.name);
  return rows.map(toVehicle);
}

export async function createVehicle(
  executor: Executor,
  { brigadeId, userId }: ActiveMembership,
  fields: VehicleFields,
) {
  const vehicleCount = await executor.$count(vehicles, matchBrigade(brigadeId));
  checkRowLimit('vehicles', vehicleCount, MAX_VEHICLE_COUNT);
  if (fields.photoId) {
    await requireOwnMedia(executor, { mediaId: fields.photoId, userId, kind: 'photo' });
  }
  const rows = await executor
    .insert(vehicles)
    .values({ ...fields, brigadeId })
    .returning();
  return toVehicle(requireRow(rows, 'Vehicle'));
}

export async function updateVehicle(
  executor: Executor,
  { brigadeId, userId }: ActiveMembership,
  vehicleId: string,
  fields: VehicleFields,
) {
  const condition = matchVehicle(brigadeId, vehicleId);
  const current = requireRow(await executor.select().from(vehicles).where(condition), 'Vehicle');
  if (fields.photoId && fields.photoId !== current.photoId) {
    await requireOwnMedia(executor, { mediaId: fields.photoId, userId, kind: 'photo' });
  }
  const rows = await executor.update(vehicles).set(fields).where(condition).returning();
  return toVehicle(requireRow(rows, 'Vehicle'));
}

export async function deleteVehicle(
  executor: Executor,
  brigadeId: string,
  vehicleId: string,
  now: Date,
) {
  const rows = await executor
    .update(vehicles)
    .set({ deletedAt: now, photoId: null })
    .where(matchVehicle(brigadeId, vehicleId))
    .returning();
  requireRow(rows, 'Vehicle');
}
