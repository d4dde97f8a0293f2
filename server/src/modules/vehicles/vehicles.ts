import { and, eq, isNull, type Placeholder, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { releaseMedia } from '../media/cleanup.ts';
import { requireOwnMedia } from '../media/media.ts';
import { getPhotoUrl, getThumbnailUrl } from '../media/urls.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import type { VehicleFields } from './schemas.ts';
import { vehicles } from './tables.ts';

const MAX_VEHICLE_COUNT = 50;

function matchBrigade(brigadeId: string | Placeholder) {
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

const vehiclesStatement = defineStatement('list_vehicles', (executor) =>
  executor
    .select()
    .from(vehicles)
    .where(matchBrigade(sql.placeholder('brigadeId')))
    .orderBy(vehicles.createdAt, vehicles.name),
);

export async function listVehicles(executor: Executor, brigadeId: string) {
  const rows = await vehiclesStatement(executor).execute({ brigadeId });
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

async function lockVehicle(transaction: Executor, brigadeId: string, vehicleId: string) {
  const condition = matchVehicle(brigadeId, vehicleId);
  return requireRow(
    await transaction.select().from(vehicles).where(condition).for('update'),
    'Vehicle',
  );
}

export function updateVehicle(
  executor: Executor,
  { brigadeId, userId }: ActiveMembership,
  vehicleId: string,
  fields: VehicleFields,
) {
  return executor.transaction(async (transaction) => {
    const current = await lockVehicle(transaction, brigadeId, vehicleId);
    if (fields.photoId && fields.photoId !== current.photoId) {
      await requireOwnMedia(transaction, { mediaId: fields.photoId, userId, kind: 'photo' });
    }
    await transaction.update(vehicles).set(fields).where(eq(vehicles.id, vehicleId));
    await releaseMedia(transaction, current.photoId);
    return toVehicle({ ...current, ...fields });
  });
}

export function deleteVehicle(executor: Executor, brigadeId: string, vehicleId: string, now: Date) {
  return executor.transaction(async (transaction) => {
    const { photoId } = await lockVehicle(transaction, brigadeId, vehicleId);
    await transaction
      .update(vehicles)
      .set({ deletedAt: now, photoId: null })
      .where(eq(vehicles.id, vehicleId));
    await releaseMedia(transaction, photoId);
  });
}
