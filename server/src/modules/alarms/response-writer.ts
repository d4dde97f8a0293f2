import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import fastifyPlugin from 'fastify-plugin';
import type { Database, Executor } from '../../database/client.ts';
import { defineStatement, selectJsonRows, toJsonRows } from '../../database/prepared.ts';
import { createBatcher } from '../../lib/batcher.ts';
import { cancelTaggedPushes } from '../push/push-queue.ts';
import { type ResponseSubmission, applySubmission } from './apply-submission.ts';
import { dropAssignment } from './assignment.ts';
import { getParticipantId, publishParticipantChanges } from './events.ts';
import { AlarmClosedError, lockAlarm, lockAlarms } from './repository.ts';
import { type ResponseRow, responses } from './tables.ts';

const MIN_BATCH_INTERVAL_MS = 25;

/** Position batches lock rows in the same order, so the two cannot deadlock. */
const lockStatement = defineStatement('lock_responses', (executor) =>
  executor
    .select()
    .from(responses)
    .where(
      sql`(${responses.alarmId}, ${responses.userId}) in
      (select * from unnest(${sql.placeholder('alarmIds')}::uuid[], ${sql.placeholder('userIds')}::uuid[]))`,
    )
    .orderBy(responses.alarmId, responses.userId)
    .for('no key update'),
);

const upsertStatement = defineStatement('upsert_responses', (executor) => {
  const { alarmId, userId, ...columns } = getTableColumns(responses);
  const newValues = Object.keys(columns).map((key) => [
    key,
    sql.raw(`excluded.${toSnakeCase(key)}`),
  ]);
  return executor
    .insert(responses)
    .select(selectJsonRows(responses))
    .onConflictDoUpdate({ target: [alarmId, userId], set: Object.fromEntries(newValues) });
});

async function lockResponses(transaction: Executor, submissions: readonly ResponseSubmission[]) {
  const rows = await lockStatement(transaction).execute({
    alarmIds: submissions.map((submission) => submission.alarmId),
    userIds: submissions.map((submission) => submission.userId),
  });
  return new Map(rows.map((row) => [getParticipantId(row), row]));
}

/** Returns, for each submission, the row that stands after it. */
async function writeSubmissions(transaction: Executor, submissions: readonly ResponseSubmission[]) {
  const alarms = await lockAlarms(
    transaction,
    submissions.map((submission) => submission.alarmId),
  );
  const storedRows = await lockResponses(transaction, submissions);
  const newRows = new Map<string, ResponseRow & { brigadeId: string }>();
  const results = [];
  for (const submission of submissions) {
    const alarm = alarms.find(({ id }) => id === submission.alarmId);
    if (alarm?.status !== 'active') {
      results.push(new AlarmClosedError());
      continue;
    }
    const key = getParticipantId(submission);
    const row = applySubmission(alarm, newRows.get(key) ?? storedRows.get(key), submission);
    if (row.choice === 'no' && [alarm.driverId, alarm.commanderId].includes(row.userId)) {
      // Read again, because an earlier submission of this batch may have changed the assignment.
      const currentAlarm = await lockAlarm(transaction, alarm.id);
      await dropAssignment(transaction, currentAlarm, row.userId, submission.receivedAt);
    }
    newRows.set(key, { ...row, brigadeId: alarm.brigadeId });
    results.push(row);
  }

  const rows = [...newRows.values()];
  await upsertStatement(transaction).execute({ rows: toJsonRows(rows) });
  await cancelTaggedPushes(
    transaction,
    rows.map(({ alarmId, userId }) => ({ tag: alarmId, userId })),
  );
  await publishParticipantChanges(transaction, rows);
  return results;
}

/** A failed batch is repeated one by one, so that one bad submission cannot fail the others. */
async function commitSubmissions(
  database: Database,
  submissions: readonly ResponseSubmission[],
): Promise<(ResponseRow | Error)[]> {
  try {
    return await database.transaction((transaction) => writeSubmissions(transaction, submissions));
  } catch (error) {
    if (submissions.length === 1) return [error as Error];
    return (
      await Promise.all(submissions.map((submission) => commitSubmissions(database, [submission])))
    ).flat();
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Resolves after the commit. Under load, the submissions of many requests share a transaction. */
    writeResponse(submission: ResponseSubmission): Promise<ResponseRow>;
  }
}

export const responseWriterPlugin = fastifyPlugin(async (app) => {
  const writeResponse = createBatcher<ResponseSubmission, ResponseRow>(
    MIN_BATCH_INTERVAL_MS,
    (submissions) => commitSubmissions(app.database, submissions),
  );
  app.decorate('writeResponse', writeResponse);
});
