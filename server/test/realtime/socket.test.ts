import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { memberships } from '../../src/modules/memberships/tables.ts';
import { membershipChangedEvent } from '../../src/modules/memberships/events.ts';
import { responses } from '../../src/modules/alarms/tables.ts';
import {
  type AlarmClient,
  createDispatchFixture,
  type DispatchFixture,
  HOME,
  type TestUser,
} from '../alarms/dispatch-fixture.ts';
import { TestServer, useTestServer } from '../support/test-server.ts';
import { TestSocket } from '../support/test-socket.ts';

const server = useTestServer();
let unit: DispatchFixture;
let alarm: AlarmClient;

const connectToAlarm = (user: TestUser) => TestSocket.connect(server.url, user, alarm.id);
const connectToBrigades = (user: TestUser) => TestSocket.connect(server.url, user);

async function getCloseCode(firstMessage: object) {
  const client = await TestSocket.open(server.url, alarm.id);
  client.send(firstMessage);
  return client.closeCode;
}

beforeEach(async () => {
  unit = await createDispatchFixture(server);
  alarm = await unit.startAlarm();
});

describe('access', () => {
  it('is refused with an unknown token', async () => {
    expect(await getCloseCode({ type: 'auth', token: 'unknown' })).toBe(4401);
  });

  it('is refused when the first message is not auth', async () => {
    expect(await getCloseCode({ type: 'position', ...HOME })).toBe(4401);
  });

  it('is refused to a user outside the brigade', async () => {
    const { token } = (await createDispatchFixture(server)).commander;
    expect(await getCloseCode({ type: 'auth', token })).toBe(4403);
  });

  it('ends with a sign-out', async () => {
    const client = await connectToBrigades(unit.member);
    await server.request(unit.member, 'POST', '/auth/sign-out');
    expect(await client.closeCode).toBe(4401);
  });

  it("ends on an alarm's socket with the removal of the member", async () => {
    const client = await connectToAlarm(unit.member);
    await unit.removeMember(unit.member);
    expect(await client.closeCode).toBe(4403);
  });

  it("goes silent on a removed member's socket for all brigades", async () => {
    const removedClient = await connectToBrigades(unit.member);
    const commanderClient = await connectToBrigades(unit.commander);
    await unit.removeMember(unit.member);
    await alarm.respond(unit.secondMember, '5');
    await commanderClient.waitForMessage('response.updated');
    await removedClient.flush();
    expect(removedClient.messages.filter((message) => 'alarmId' in message)).toEqual([]);
  });

  it('starts on an open socket with an approved membership', async () => {
    const newcomer = await createUser(server.database);
    const client = await connectToBrigades(newcomer);
    const membership = { userId: newcomer.id, brigadeId: unit.brigade.id };
    await server.database.insert(memberships).values({ ...membership, status: 'active' });
    await membershipChangedEvent.publish(server.database, membership);
    await client.waitForMessage('membership.changed');
    await client.waitForMessage('ready', ({ alarms }) => alarms[0]?.id === alarm.id);
  });

  it("does not cover an answer to another brigade's alarm", async () => {
    const client = await connectToBrigades((await createDispatchFixture(server)).member);
    client.send({ type: 'response', alarmId: alarm.id, choice: '5' });
    expect((await client.waitForMessage('error')).code).toBe('FORBIDDEN');
  });
});

describe('events', () => {
  it('start with a snapshot that equals the HTTP view', async () => {
    await alarm.respond(unit.member, '5');
    const client = await connectToAlarm(unit.commander);
    expect(client.messages).toEqual([{ type: 'ready', alarms: [await alarm.getDetail()] }]);
  });

  it('announce a new alarm', async () => {
    const client = await connectToBrigades(unit.member);
    const newAlarm = await unit.startAlarm();
    expect((await client.waitForMessage('alarm.created')).alarm.id).toBe(newAlarm.id);
  });

  it('announce a new notification', async () => {
    const client = await connectToBrigades(unit.member);
    await unit.startAlarm();
    expect(await client.waitForMessage('notification.created')).toBeDefined();
  });

  it('carry one row and the summary for an answer', async () => {
    const commanderClient = await connectToAlarm(unit.commander);
    (await connectToAlarm(unit.member)).send({ type: 'response', choice: '5' });
    await commanderClient.waitForMessage('response.updated');
    expect(commanderClient.messages.slice(1)).toMatchObject([
      { response: { userId: unit.member.id, etaMin: 5 }, summary: { comingCount: 1 } },
    ]);
  });

  it('carry an assignment', async () => {
    await alarm.respond(unit.member, '5');
    const client = await connectToAlarm(unit.secondMember);
    await alarm.assign({ driverId: unit.member.id });
    expect((await client.waitForMessage('assignment.changed')).driverId).toBe(unit.member.id);
  });

  it('carry an edit', async () => {
    const client = await connectToAlarm(unit.member);
    await alarm.edit({ address: 'Polna 1' });
    expect((await client.waitForMessage('alarm.updated')).alarm.address).toBe('Polna 1');
  });

  it('carry a delivery receipt', async () => {
    const client = await connectToAlarm(unit.commander);
    await server.request(unit.member, 'POST', `${alarm.url}/receipt`);
    const { members } = await client.waitForMessage('members.updated');
    expect(members).toMatchObject([{ userId: unit.member.id, delivery: 'delivered' }]);
  });

  it('report what time alone has changed', async () => {
    await alarm.respond(unit.member, '5');
    const client = await connectToAlarm(unit.commander);
    server.clock.advanceMinutes(6);
    expect((await client.waitForMessage('response.updated')).response.isOverdue).toBe(true);
  });

  it("leave out other alarms on an alarm's socket", async () => {
    const alarmClient = await connectToAlarm(unit.member);
    const brigadesClient = await connectToBrigades(unit.member);
    await unit.startAlarm();
    await brigadesClient.waitForMessage('alarm.created');
    await alarmClient.flush();
    expect(alarmClient.messages.map((message) => message.type)).toEqual(['ready', 'pong']);
  });

  it('acceptance 06: no position update arrives after the close', async () => {
    const commanderClient = await connectToAlarm(unit.commander);
    const memberClient = await connectToAlarm(unit.member);
    memberClient.send({ type: 'response', choice: '5' });
    memberClient.send({ type: 'position', ...HOME });
    await commanderClient.waitForMessage(
      'response.updated',
      ({ response }) => response.lat !== null,
    );

    await alarm.close();
    const closeEvent = await commanderClient.waitForMessage('alarm.closed');
    memberClient.send({ type: 'position', ...HOME });
    expect((await memberClient.waitForMessage('error')).code).toBe('SHARING_NOT_ALLOWED');
    await commanderClient.flush();

    expect(commanderClient.messages.slice(-2)).toEqual([closeEvent, { type: 'pong' }]);
    expect(closeEvent.alarm.responses).toMatchObject([{ lat: null, lng: null }]);
    expect(await alarm.getStoredResponse(unit.member)).toMatchObject({ lat: null, lng: null });
  });
});

describe('limits', () => {
  it('answer a malformed message with an error', async () => {
    const client = await connectToAlarm(unit.member);
    client.send({ type: 'position', lat: 'north' });
    expect((await client.waitForMessage('error')).code).toBe('INVALID_MESSAGE');
  });

  it('close the socket after an oversized message', async () => {
    expect(await getCloseCode({ type: 'auth', token: 'x'.repeat(3000) })).toBe(1009);
  });

  it('close the socket after too many messages', async () => {
    const client = await connectToAlarm(unit.member);
    for (let index = 0; index < 110; index++) client.send({ type: 'ping' });
    expect(await client.closeCode).toBe(4429);
  });

  it("close a user's oldest socket when they open too many", async () => {
    const oldestClient = await connectToAlarm(unit.member);
    await Promise.all(Array.from({ length: 20 }, () => connectToAlarm(unit.member)));
    expect(await oldestClient.closeCode).toBe(4429);
  });
});

describe('instances', () => {
  function startSecondInstance() {
    const { DATABASE_URL, DATA_DIRECTORY } = server.app.config;
    return new TestServer().start({ environment: { DATABASE_URL, DATA_DIRECTORY } });
  }

  it("pass an answer to each other's sockets", async () => {
    const secondServer = await startSecondInstance();
    onTestFinished(() => secondServer.stop());
    const client = await TestSocket.connect(secondServer.url, unit.commander, alarm.id);
    await alarm.respond(unit.member, '10');
    expect((await client.waitForMessage('response.updated')).response.choice).toBe('10');
  });

  it('close their sockets on shutdown', async () => {
    const secondServer = await startSecondInstance();
    const client = await TestSocket.connect(secondServer.url, unit.commander);
    await secondServer.stop();
    expect(await client.closeCode).toBe(1001);
  });

  it('send a new snapshot after their listener reconnects', async () => {
    const client = await connectToAlarm(unit.commander);
    // A write without an event stands for one whose event the listener missed.
    await server.database
      .insert(responses)
      .values({ alarmId: alarm.id, userId: unit.member.id, choice: '5' });
    await server.database.$client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query in ('listen zastep_events', 'select 1')`,
    );
    await client.waitForMessage('ready', ({ alarms }) => alarms[0]?.responses.length === 1);
  });
});
