import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMember } from '../../../dev/server/factories.ts';
import { createDispatchFixture, FIRE, type TestUser } from '../alarms/dispatch-fixture.ts';
import { FakeRelay } from '../support/fake-relay.ts';
import { startServerProcess } from '../support/server-process.ts';
import { type TestServer, useTestServer } from '../support/test-server.ts';
import { TestSocket, WAIT_OPTIONS } from '../support/test-socket.ts';
import { lockTable } from './fault-fixture.ts';

const server = useTestServer();
const relay = new FakeRelay();
beforeAll(() => relay.start());
afterAll(() => relay.stop());

function getSharedEnvironment() {
  const { DATABASE_URL, DATA_DIRECTORY } = server.app.config;
  return { DATABASE_URL, DATA_DIRECTORY, PUSH_RELAY_URL: relay.url };
}

async function startSecondProcess() {
  const instance = await startServerProcess('source', getSharedEnvironment());
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

function getHeaders(user: TestUser) {
  return { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
}

it('shows on one instance every answer that another acknowledged before it was killed', async () => {
  const killedInstance = await startSecondProcess();
  const unit = await createDispatchFixture(server);
  const members = await Promise.all(
    Array.from({ length: 30 }, () => createMember(server.database, unit.brigade.id)),
  );
  const alarm = await unit.startAlarm();
  const client = await TestSocket.connect(server.url, unit.commander, alarm.id);

  const acknowledgedIds: string[] = [];
  await Promise.allSettled(
    members.map(async (member) => {
      const options = { method: 'PUT', headers: getHeaders(member), body: '{"choice":"5"}' };
      const response = await fetch(`${killedInstance.url}${alarm.url}/response`, options);
      if (response.ok) acknowledgedIds.push(member.id);
      if (acknowledgedIds.length === 5) await killedInstance.stop('SIGKILL');
    }),
  );

  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(5);
  await vi.waitFor(() => {
    const shownIds = client.listMessages('response.updated').map(({ response }) => response.userId);
    expect(shownIds).toEqual(expect.arrayContaining(acknowledgedIds));
  }, WAIT_OPTIONS);
  expect((await alarm.close()).json().responses.length).toBeGreaterThanOrEqual(
    acknowledgedIds.length,
  );
});

it('sends the resend that a killed instance had started', async () => {
  const killedInstance = await startSecondProcess();
  const unit = await createDispatchFixture(server);
  // By the other process's clock the first resend is due at once; by this one's it is not.
  server.clock.advanceMinutes(-1);
  const lock = await lockTable(server, 'alarm_timeline_entries');
  const { id } = (await unit.postAlarm()).json();
  await lock.waitUntilContended();

  await killedInstance.stop('SIGKILL');
  await lock.release();
  server.clock.reset();

  await vi.waitFor(async () => {
    const { timeline } = (
      await server.request(unit.member, 'GET', `/alarms/${id}/incident`)
    ).json();
    expect(timeline).toMatchObject([{ kind: 'created' }, { kind: 'resent' }]);
  }, WAIT_OPTIONS);
});

it('closes its sockets, finishes a request in progress and exits on SIGTERM', async () => {
  const instance = await startSecondProcess();
  const { brigade, commander } = await createDispatchFixture(server);
  const client = await TestSocket.connect(instance.url, commander);
  const request = createRequest(`${instance.url}/brigades/${brigade.id}/alarms`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...getHeaders(commander), expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = instance.stop('SIGTERM');
  expect(await client.closeCode).toBe(1001);
  // The listener closes after the sockets, and the request must outlast it.
  await vi.waitFor(() => expect(fetch(`${instance.url}/config`)).rejects.toThrow(), WAIT_OPTIONS);
  const [response] = await once(request.end(JSON.stringify(FIRE)), 'response');
  const { id } = await json(response);

  expect(await exitCode).toBe(0);
  expect((await server.request(commander, 'GET', `/alarms/${id}`)).json()).toMatchObject(FIRE);
});

describe('sign-in on two instances', () => {
  const secondServer = useTestServer(() => ({ environment: getSharedEnvironment() }));
  const alternatingServers = [server, secondServer, server, secondServer, server];
  const requestCode = (target: TestServer, email: string) =>
    target.request(null, 'POST', '/auth/request', { email });
  const verifyCode = (target: TestServer, email: string, code: string) =>
    target.request(null, 'POST', '/auth/verify', { email, code });

  async function getCode(email: string) {
    await requestCode(server, email);
    return server.mailer.findLastCode(email)!.code;
  }

  it('accepts a code once', async () => {
    const email = 'once@zastep.test';
    const code = await getCode(email);
    const responses = await Promise.all(
      [server, secondServer].map((target) => verifyCode(target, email, code)),
    );
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
  });

  it('adds the wrong codes up to a lock-out', async () => {
    const email = 'locked@zastep.test';
    const code = await getCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(alternatingServers.map((target) => verifyCode(target, email, wrongCode)));
    expect((await verifyCode(secondServer, email, code)).json().code).toBe('ADDRESS_LOCKED');
  });

  it('adds the requests for a code up to the limit', async () => {
    const email = 'limited@zastep.test';
    await Promise.all(alternatingServers.map((target) => requestCode(target, email)));
    expect((await requestCode(secondServer, email)).json().code).toBe('RATE_LIMITED');
  });
});
