import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { lockAlarm, updateAlarm } from '../alarms/repository.ts';
import type { AlarmRow } from '../alarms/tables.ts';
import { brigades } from '../brigades/tables.ts';
import { geocodeText } from '../search/geocode-text.ts';

async function findPosition(app: FastifyInstance, { brigadeId, address, description }: AlarmRow) {
  const rows = await app.database
    .select({ lat: brigades.lat, lng: brigades.lng })
    .from(brigades)
    .where(eq(brigades.id, brigadeId));
  for (const text of [address, description].filter(Boolean)) {
    const result = await geocodeText(app.mapDatabase, text, requireRow(rows, 'Brigade'));
    if (result) return { lat: result.lat, lng: result.lng };
  }
  return undefined;
}

/** Runs after the alarm's commit, so that neither its duration nor its failure affects the pushes. */
export async function geocodeAlarm(app: FastifyInstance, alarm: AlarmRow) {
  try {
    const position = await findPosition(app, alarm);
    if (!position) return;
    await app.database.transaction(async (transaction) => {
      const current = await lockAlarm(transaction, alarm.id);
      const isEditedMeanwhile = current.lat !== null || current.address !== alarm.address;
      if (isEditedMeanwhile) return;
      await updateAlarm(transaction, alarm.id, { ...position, isApproximate: true });
    });
  } catch (error) {
    app.log.error({ err: error }, 'Geocoding an intake alarm failed');
  }
}
