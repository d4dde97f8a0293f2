import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, getPoolTimeouts } from '../../src/database/client.ts';
import { deleteExpiredSignInDataJob } from '../../src/modules/auth/cleanup.ts';
import { responses } from '../../src/modules/alarms/tables.ts';
import { createDispatchFixture, FIRE } from '../alarms/dispatch-fixture.ts';
import { startDatabaseProxy, type TcpProxy } from '../support/tcp-proxy.ts';
import { TestServer } from '../support/test-server.ts';
import { TestSocket, WAIT_OPTIONS } from '../support/test-socket.ts';
import { createTestStorage } from '../support/test-storage.ts';
import { expectAlarmsToWork, waitUntilHealthy } from './fault-fixture.ts';

const storage = await createTestStorage();
/** Bypasses the proxy, as an instance with a working link would. */
const directDatabase = createDatabase(storage.config.DATABASE_URL);
const server = new TestServer();
let proxy: TcpProxy;

function startOutage() {
  proxy.mode = 'refuse';
  proxy.dropConnections();
}

async function endOutage() {
  proxy.restore();
  for (const component of ['database', 'events', 'jobs']) await waitUntilHealthy(server, component);
}

beforeAll(async () => {
  proxy = await startDatabaseProxy(storage.config.DATABASE_URL);
  const environment = { ...storage.config, DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' };
  await server.start({ environment });
});
afterEach(endOutage);
afterAll(async () => {
  await server.stop();
  proxy.stop();
  await directDatabase.$client.end();
  await storage.remove();
});

describe('during an outage', () => {
  it('/health is down and names the database', async () => {
    startOutage();
    const response = await server.request(null, 'GET', '/health');
    expect(response.statusCode).toBe(503);
    expect(response.json().degraded).toContain('database');
  });

  it('an answer is refused with 503, which the app retries', async () => {
    const unit = await createDispatchFixture(server);
    const alarm = await unit.startAlarm();
    startOutage();
    const response = await alarm.respond(unit.member, '5');
    expect([response.statusCode, response.json().code]).toEqual([503, 'SERVICE_UNAVAILABLE']);
  });

  it('a new socket is closed with a code after which the app reconnects', async () => {
    const { member } = await createDispatchFixture(server);
    startOutage();
    const client = await TestSocket.open(server.url);
    client.send({ type: 'auth', token: member.token });
    expect(await client.closeCode).toBe(1011);
  });
});

describe('after an outage', () => {
  it('an open socket gets the answers from before and during it', async () => {
    const unit = await createDispatchFixture(server);
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, '5');
    const client = await TestSocket.connect(server.url, unit.commander);

    startOutage();
    await directDatabase
      .insert(responses)
      .values({ alarmId: alarm.id, userId: unit.secondMember.id, choice: '10' });
    await endOutage();

    await client.waitForMessage('ready', ({ alarms }) => alarms[0].responses.length === 2);
  });

  it('an alarm whose commit was not confirmed exists once after its retry', async () => {
    const unit = await createDispatchFixture(server);
    const postAlarm = () => unit.postAlarm(FIRE, { 'idempotency-key': 'retried' });
    // PostgreSQL confirms a commit with this tag.
    proxy.dropTrigger = 'COMMIT';
    expect((await postAlarm()).statusCode).toBe(503);
    proxy.restore();

    const { id } = (await postAlarm()).json();

    const activeAlarms = (await server.request(unit.member, 'GET', '/alarms/active')).json().items;
    expect(activeAlarms).toMatchObject([{ id }]);
  });

  it('the pool has lost no connection to transactions that failed to begin', async () => {
    const unit = await createDispatchFixture(server);
    proxy.dropTrigger = 'begin';
    for (let count = 0; count < server.database.$client.options.max; count++)
      await unit.postAlarm();
    proxy.restore();

    await expectAlarmsToWork(server);
  });

  // The triggers are the job's payload and the name of graphile-worker's prepared statement.
  it.each([
    ['its reply to the runner was lost', 'lost-in-transit'],
    ['its result could not be recorded at first', 'complete_job'],
  ])('a job is completed although %s', async (_description, dropTrigger) => {
    proxy.dropTrigger = dropTrigger;
    await deleteExpiredSignInDataJob.enqueue(directDatabase, { marker: 'lost-in-transit' });
    await vi.waitUntil(() => proxy.dropCount > 0, WAIT_OPTIONS);
    await endOutage();

    await server.waitForJobs();
  });
});

describe('a database that hangs', () => {
  it('does not keep /health from answering', async () => {
    proxy.mode = 'hang';
    expect((await server.request(null, 'GET', '/health')).json().status).toBe('down');
    await endOutage();
    await expectAlarmsToWork(server);
  });

  it('fails a query after the timeout', async () => {
    const ownProxy = await startDatabaseProxy(storage.config.DATABASE_URL);
    onTestFinished(() => ownProxy.stop());
    const { $client: pool } = createDatabase(ownProxy.url, getPoolTimeouts(1000));
    await pool.query('select 1');
    ownProxy.mode = 'hang';
    await expect(pool.query('select 1')).rejects.toThrow('Connection terminated');
  });
});

it('the locks of an instance that goes silent in a transaction are released', async () => {
  // Without its own socket timeout the client stays connected, as a vanished host appears to.
  const poolOptions = { ...getPoolTimeouts(1000), stream: undefined };
  const { $client: pool } = createDatabase(storage.config.DATABASE_URL, poolOptions);
  const silentClient = await pool.connect();
  await silentClient.query('begin; select pg_advisory_xact_lock(1)');

  await expect(directDatabase.execute(sql`select pg_advisory_xact_lock(1)`)).resolves.toBeDefined();

  silentClient.release(true);
  await pool.end();
});
