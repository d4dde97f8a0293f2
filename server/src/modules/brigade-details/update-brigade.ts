import { getYear } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { warsawTime } from '../../lib/time.ts';
import { brigadesChangedEvent } from '../brigades/events.ts';
import { brigades } from '../brigades/tables.ts';
import type { BrigadeChanges } from './schemas.ts';

type Brigade = typeof brigades.$inferSelect;

const POLAND_BOUNDS = { minLat: 48.9, maxLat: 55, minLng: 14, maxLng: 24.2 };

function isInPolandBounds({ lat, lng }: { lat: number; lng: number }) {
  const { minLat, maxLat, minLng, maxLng } = POLAND_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

function checkChanges(brigade: Brigade, changes: BrigadeChanges, now: Date) {
  if (changes.position && !isInPolandBounds(changes.position)) {
    throw new ApiError(422, 'STATION_OUTSIDE_POLAND', 'position must be in Poland.');
  }
  if (changes.foundedYear && changes.foundedYear > getYear(now, { in: warsawTime })) {
    throw new ApiError(400, 'INVALID_REQUEST', 'foundedYear must not be in the future.');
  }
  if (brigade.kind === 'PSP' && changes.inRescueSystem === false) {
    throw new ApiError(400, 'INVALID_REQUEST', 'inRescueSystem is always true for kind PSP.');
  }
}

/** An unchanged value is not an edit, so later imports keep updating it. */
function listChangedFields(brigade: Brigade, { position, ...values }: BrigadeChanges) {
  const fields = Object.keys(values) as (keyof typeof values)[];
  const changedFields = fields.filter((field) => values[field] !== brigade[field]);
  const hasMoved = position && (position.lat !== brigade.lat || position.lng !== brigade.lng);
  return hasMoved ? [...changedFields, 'lat', 'lng'] : changedFields;
}

export function updateBrigade(app: FastifyInstance, brigadeId: string, changes: BrigadeChanges) {
  const now = app.clock.now();
  return app.database.transaction(async (transaction) => {
    const isBrigade = eq(brigades.id, brigadeId);
    const rows = await transaction.select().from(brigades).where(isBrigade).for('no key update');
    const brigade = requireRow(rows, 'Brigade');
    checkChanges(brigade, changes, now);
    const changedFields = listChangedFields(brigade, changes);
    if (changedFields.length === 0) return;

    const { position, ...values } = changes;
    const editedFields = [...new Set([...brigade.editedFields, ...changedFields])];
    await transaction
      .update(brigades)
      .set({ ...values, ...position, editedFields, updatedAt: now })
      .where(isBrigade);
    await brigadesChangedEvent.publish(transaction, {});
  });
}
