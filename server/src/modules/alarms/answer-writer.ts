import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import fastifyPlugin from 'fastify-plugin';
import type { Database, Executor } from '../../database/client.ts';
import { defineStatement, selectJsonRows, toJsonRows } from '../../database/prepared.ts';
import { createBatcher } from '../../lib/batcher.ts';
import { cancelTaggedPushes } from '../push/push-queue.ts';
import { type Answer, applyAnswer } from './apply-answer.ts';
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

async function lockResponses(transaction: Executor, answers: readonly Answer[]) {
  const rows = await lockStatement(transaction).execute({
    alarmIds: answers.map((answer) => answer.alarmId),
    userIds: answers.map((answer) => answer.userId),
  });
  return new Map(rows.map((row) => [getParticipantId(row), row]));
}

/** Returns, for each answer, the row that stands after it. */
async function writeAnswers(transaction: Executor, answers: readonly Answer[]) {
  const alarms = await lockAlarms(
    transaction,
    answers.map((answer) => answer.alarmId),
  );
  const storedRows = await lockResponses(transaction, answers);
  const newRows = new Map<string, ResponseRow & { brigadeId: string }>();
  const results = [];
  for (const answer of answers) {
    const alarm = alarms.find(({ id }) => id === answer.alarmId);
    if (alarm?.status !== 'active') {
      results.push(new AlarmClosedError());
      continue;
    }
    const key = getParticipantId(answer);
    const row = applyAnswer(alarm, newRows.get(key) ?? storedRows.get(key), answer);
    if (row.choice === 'no' && [alarm.driverId, alarm.commanderId].includes(row.userId)) {
      // Read again, because an earlier answer of this batch may have changed the assignment.
      const currentAlarm = await lockAlarm(transaction, alarm.id);
      await dropAssignment(transaction, currentAlarm, row.userId, answer.receivedAt);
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

/** A failed batch is repeated answer by answer, so that one bad answer cannot refuse the others. */
async function commitAnswers(
  database: Database,
  answers: readonly Answer[],
): Promise<(ResponseRow | Error)[]> {
  try {
    return await database.transaction((transaction) => writeAnswers(transaction, answers));
  } catch (error) {
    if (answers.length === 1) return [error as Error];
    return (await Promise.all(answers.map((answer) => commitAnswers(database, [answer])))).flat();
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Resolves after the commit. Under load, the answers of many requests share a transaction. */
    writeAnswer(answer: Answer): Promise<ResponseRow>;
  }
}

export const answerWriterPlugin = fastifyPlugin(async (app) => {
  const writeAnswer = createBatcher<Answer, ResponseRow>(MIN_BATCH_INTERVAL_MS, (answers) =>
    commitAnswers(app.database, answers),
  );
  app.decorate('writeAnswer', writeAnswer);
});
