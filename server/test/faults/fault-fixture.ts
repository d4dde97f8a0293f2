import { expect, vi } from 'vitest';
import { createDispatchFixture, HOME, listPushes } from '../alarms/dispatch-fixture.ts';
import type { TestServer } from '../support/test-server.ts';
import { TestSocket, WAIT_OPTIONS } from '../support/test-socket.ts';

export async function listDegraded(server: TestServer): Promise<string[]> {
  return (await server.request(null, 'GET', '/health')).json().degraded;
}

export function waitUntilDegraded(server: TestServer, component: string) {
  return vi.waitFor(
    async () => expect(await listDegraded(server)).toContain(component),
    WAIT_OPTIONS,
  );
}

export function waitUntilHealthy(server: TestServer, component: string) {
  return vi.waitFor(
    async () => expect(await listDegraded(server)).not.toContain(component),
    WAIT_OPTIONS,
  );
}

/** Blocks every statement on `tableName`, so that a test can act while one is in progress. */
export async function lockTable(server: TestServer, tableName: string) {
  const pool = server.database.$client;
  const client = await pool.connect();
  await client.query(`begin; lock table ${tableName}`);
  const isContended = async () => {
    const { rowCount } = await pool.query(
      `select from pg_locks where relation = $1::regclass and not granted
          and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    );
    return Boolean(rowCount);
  };
  return {
    waitUntilContended: () => vi.waitUntil(isContended, WAIT_OPTIONS),
    async release() {
      await client.query('rollback');
      client.release();
    },
  };
}

/** Runs an alarm from its push to its close, and checks that each write is stored. */
export async function expectAlarmsToWork(server: TestServer) {
  const unit = await createDispatchFixture(server);
  const alarm = await unit.startAlarm();
  expect(await listPushes(server, unit.member)).toHaveLength(1);

  const client = await TestSocket.connect(server.url, unit.commander, alarm.id);
  await alarm.respond(unit.member, '10');
  await alarm.sendPosition(unit.member, HOME);
  await client.waitForMessage('response.updated', ({ response }) => response.lat === HOME.lat);

  await alarm.close();
  expect(await alarm.getDetail()).toMatchObject({
    status: 'closed',
    responses: [{ userId: unit.member.id, choice: '10' }],
  });
}
