import { addMinutes, addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../lib/errors.ts';
import { users } from '../accounts/tables.ts';
import type { Session } from '../auth/sessions.ts';
import { enqueuePushes, type NewPush } from './push-queue.ts';
import { devices } from './tables.ts';

const EXPIRY_MINUTES = 1;

const TEXTS = {
  pl: { title: 'Próba dźwięku', message: 'Tak zabrzmi alarm. To tylko próba.' },
  en: { title: 'Sound test', message: 'This is how an alarm sounds. It is only a test.' },
};

/** The delay gives the user time to lock the phone. */
export async function sendTestPush(app: FastifyInstance, session: Session, delaySeconds: number) {
  const [device] = await app.database
    .select({ id: devices.id, language: users.language })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(devices.sessionId, session.id));
  if (!device) throw new ApiError(409, 'NO_DEVICE', 'This session has no registered device.');
  const dueAt = addSeconds(app.clock.now(), delaySeconds);
  const push: NewPush = {
    ...TEXTS[device.language],
    userId: session.userId,
    deviceId: device.id,
    tag: device.id,
    data: { kind: 'alertTest' },
    expiresAt: addMinutes(dueAt, EXPIRY_MINUTES),
  };
  await enqueuePushes(app.database, [push], dueAt);
}
