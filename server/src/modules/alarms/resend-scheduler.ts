import { and, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import pLimit from 'p-limit';
import { defineStatement } from '../../database/prepared.ts';
import { coalesceRuns } from '../../lib/coalesce.ts';
import { isActiveAlarm } from './repository.ts';
import { legacyResendJob, resendIfDue, runLegacyResend } from './resend.ts';
import { alarms } from './tables.ts';

const POLL_INTERVAL_MS = 1000;
/** Leaves most of the pool to new alarms and responses when hundreds of resends are due. */
const MAX_CONCURRENT_RESENDS = 3;

const dueAlarmsStatement = defineStatement('list_due_resends', (executor) =>
  executor
    .select({ id: alarms.id })
    .from(alarms)
    .where(and(isActiveAlarm, lte(alarms.nextResendAt, sql.placeholder('now'))))
    .orderBy(alarms.nextResendAt),
);

/** Never rejects. A resend that fails stays due, so the next poll repeats it. */
async function runDueResends(app: FastifyInstance) {
  const logError = (error: unknown) => app.log.error({ err: error }, 'Resending an alarm failed');
  try {
    const dueAlarms = await dueAlarmsStatement(app.database).execute({ now: app.clock.now() });
    const limit = pLimit(MAX_CONCURRENT_RESENDS);
    await limit.map(dueAlarms, ({ id }) => resendIfDue(app, id).catch(logError));
  } catch (error) {
    logError(error);
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Resolves when the pushes of every resend that is due have been queued. */
    runDueResends(): Promise<void>;
  }
}

/** Every instance polls, because graphile-worker keeps a killed worker's job locked for 4 hours. */
export const resendSchedulerPlugin = fastifyPlugin(async (app) => {
  app.decorate(
    'runDueResends',
    coalesceRuns(() => runDueResends(app)),
  );
  app.jobs.handle(legacyResendJob, ({ alarmId }) => runLegacyResend(app, alarmId));

  let pollTimer: NodeJS.Timeout | undefined;
  app.addHook('onListen', async () => {
    pollTimer = setInterval(() => app.pendingTasks.track(app.runDueResends()), POLL_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(pollTimer));
});
