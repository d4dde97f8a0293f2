import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement, selectJsonRows, toJsonRows } from '../../database/prepared.ts';
import type { PushResult } from '../push/send-attempt.ts';
import { type ParticipantKey, publishParticipantChanges } from './events.ts';
import { deliveries, type DeliveryStatus } from './tables.ts';

export type DeliveryChange = ParticipantKey & { status: DeliveryStatus };

/** `delivered` is final: the phone's receipt can arrive before the relay's answer. */
const upsertStatement = defineStatement('upsert_deliveries', (executor) =>
  executor
    .insert(deliveries)
    .select(selectJsonRows(deliveries))
    .onConflictDoUpdate({
      target: [deliveries.alarmId, deliveries.userId],
      set: { status: sql`excluded.status` },
      setWhere: sql`${deliveries.status} not in ('delivered', excluded.status)`,
    }),
);

export async function saveDeliveries(executor: Executor, changes: DeliveryChange[]) {
  if (changes.length === 0) return;
  // Concurrent statements lock rows in the same order and so cannot deadlock.
  const rows = changes
    .map(({ alarmId, userId, status }) => ({ alarmId, userId, status }))
    .sort((left, right) => (left.alarmId + left.userId < right.alarmId + right.userId ? -1 : 1));
  await upsertStatement(executor).execute({ rows: toJsonRows(rows) });
}

export async function recordDeliveries(executor: Executor, changes: DeliveryChange[]) {
  await saveDeliveries(executor, changes);
  await publishParticipantChanges(executor, changes);
}

/** Every push has a row, so the receipt of a member who was sent none changes nothing. */
export async function recordReceipt(
  executor: Executor,
  { brigadeId, alarmId, userId }: ParticipantKey,
) {
  const rows = await executor
    .update(deliveries)
    .set({ status: 'delivered' })
    .where(
      and(
        eq(deliveries.alarmId, alarmId),
        eq(deliveries.userId, userId),
        ne(deliveries.status, 'delivered'),
      ),
    )
    .returning();
  await publishParticipantChanges(
    executor,
    rows.map((row) => ({ ...row, brigadeId })),
  );
}

export function recordPushResults(executor: Executor, results: PushResult[]) {
  const changes = results.flatMap(({ job: { data, userId }, status }) =>
    data.kind === 'alarm'
      ? [{ brigadeId: data.brigadeId, alarmId: data.alarmId, userId, status }]
      : [],
  );
  return recordDeliveries(executor, changes);
}
