import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { brigades } from '../brigades/tables.ts';
import { geocodeText } from '../search/geocode-text.ts';
import { lockAlarm, updateAlarm } from './repository.ts';
import type { AlarmRow } from './tables.ts';

const MAX_WAIT_MS = 1000;

async function findPosition(app: FastifyInstance, brigadeId: string, texts: string[]) {
  const rows = await app.database
    .select({ lat: brigades.lat, lng: brigades.lng })
    .from(brigades)
    .where(eq(brigades.id, brigadeId));
  for (const text of texts.filter(Boolean)) {
    const result = await geocodeText(app.mapDatabase, text, requireRow(rows, 'Brigade'));
    if (result) return { lat: result.lat, lng: result.lng };
  }
  return undefined;
}

/**
 * Gives an active alarm without a position the first one that `texts` name, as approximate. Call it
 * after the alarm's commit, so that it cannot delay the pushes. It never rejects.
 */
export async function geocodeAlarm(app: FastifyInstance, alarm: AlarmRow, texts: string[]) {
  if (alarm.status !== 'active' || alarm.lat !== null) return;
  try {
    const position = await findPosition(app, alarm.brigadeId, texts);
    if (!position) return;
    await app.database.transaction(async (transaction) => {
      const current = await lockAlarm(transaction, alarm.id);
      const isEditedMeanwhile = current.lat !== null || current.address !== alarm.address;
      if (isEditedMeanwhile) return;
      await updateAlarm(transaction, alarm.id, { ...position, isApproximate: true });
    });
  } catch (error) {
    app.log.error({ err: error }, 'Geocoding an alarm failed');
  }
}

/** For a commander's request, which waits briefly. A later position arrives on the socket. */
export async function geocodeAddress(app: FastifyInstance, alarm: AlarmRow) {
  const geocoding = app.pendingTasks.track(geocodeAlarm(app, alarm, [alarm.address]));
  await Promise.race([geocoding, sleep(MAX_WAIT_MS, undefined, { ref: false })]);
}
