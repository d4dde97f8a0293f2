import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createBrigade, createMember } from '../../../dev/server/factories.ts';
import { getWarsawDate } from '../../src/lib/time.ts';
import { deleteExpiredSignInDataJob } from '../../src/modules/auth/cleanup.ts';
import { rateLimitCounters, signInCodes } from '../../src/modules/auth/tables.ts';
import { medicalChecks } from '../../src/modules/crew/tables.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { deleteExpiredDataJob } from '../../src/modules/retention/retention.ts';
import { defineJob } from '../../src/plugins/jobs.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function createOwner(status: 'active' | 'left' = 'active') {
  const { id: brigadeId } = await createBrigade(server.database);
  const { id: userId } = await createMember(server.database, brigadeId, { status });
  return { brigadeId, userId };
}

it.each([
  [179, 1],
  [181, 0],
])('a notification that is %i days old leaves %i rows', async (ageDays, expectedRowCount) => {
  const owner = await createOwner();
  const createdAt = subDays(new Date(), ageDays);
  await server.database
    .insert(notifications)
    .values({ ...owner, kind: 'alarm', title: 'Pożar', refId: crypto.randomUUID(), createdAt });

  await server.runJob(deleteExpiredDataJob, {});

  const isOwned = eq(notifications.userId, owner.userId);
  expect(await server.database.$count(notifications, isOwned)).toBe(expectedRowCount);
});

it.each([
  ['left', 370, 0],
  ['left', 360, 1],
  ['active', 370, 1],
] as const)(
  'with status %s, a medical check that expired %i days ago leaves %i rows',
  async (status, ageDays, expectedRowCount) => {
    const owner = await createOwner(status);
    const validUntil = getWarsawDate(subDays(new Date(), ageDays));
    await server.database
      .insert(medicalChecks)
      .values({ ...owner, date: '2020-01-01', validUntil });

    await server.runJob(deleteExpiredDataJob, {});

    const isOwned = eq(medicalChecks.userId, owner.userId);
    expect(await server.database.$count(medicalChecks, isOwned)).toBe(expectedRowCount);
  },
);

it('a job without attempts left is deleted', async () => {
  const { $client: pool } = server.database;
  const isFailedJob = "task_identifier = 'failed'";
  await defineJob('failed').enqueue(server.database, {}, { maxAttempts: 1 });
  await pool.query(`select graphile_worker.permanently_fail_jobs(array_agg(id))
                      from graphile_worker.jobs where ${isFailedJob}`);

  await server.runJob(deleteExpiredDataJob, {});

  expect((await pool.query(`select from graphile_worker.jobs where ${isFailedJob}`)).rowCount).toBe(
    0,
  );
});

it('an unfinished sign-in leaves nothing after 25 hours', async () => {
  await server.request(null, 'POST', '/auth/request', { email: 'anna@zastep.test' });
  server.clock.advanceMinutes(25 * 60);

  await server.runJob(deleteExpiredSignInDataJob, {});

  expect(await server.database.$count(signInCodes)).toBe(0);
  expect(await server.database.$count(rateLimitCounters)).toBe(0);
});
