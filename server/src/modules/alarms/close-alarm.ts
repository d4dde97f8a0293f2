import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { sendAlarmClosedPush } from './alarm-pushes.ts';
import { addTimelineEntry, lockAlarm, updateAlarm } from './repository.ts';
import { endSharing } from './sharing.ts';
import { responses } from './tables.ts';

/** Closing a closed alarm changes nothing, so a retry is safe. */
export function closeAlarm(app: FastifyInstance, alarmId: string, actorId: string) {
  return app.database.transaction(async (transaction) => {
    const alarm = await lockAlarm(transaction, alarmId);
    if (alarm.status === 'closed') return;
    const now = app.clock.now();
    await updateAlarm(transaction, alarmId, { status: 'closed', closedAt: now });
    await endSharing(transaction, eq(responses.alarmId, alarmId));
    await addTimelineEntry(transaction, { alarmId, kind: 'closed', actorId, createdAt: now });
    await sendAlarmClosedPush(transaction, alarm, actorId, now);
  });
}
