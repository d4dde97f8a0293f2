import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBrigade, createMember } from '../../../dev/server/factories.ts';
import { createDatabase } from '../../src/database/client.ts';
import { systemClock } from '../../src/lib/time.ts';
import { createGorushGateway } from '../../src/modules/push/gorush-gateway.ts';
import {
  createDispatchFixture,
  type DispatchFixture,
  FIRE,
  registerDevice,
} from '../alarms/dispatch-fixture.ts';
import { FakeRelay } from '../support/fake-relay.ts';
import { startServerProcess } from '../support/server-process.ts';
import { TestServer, useTestServer } from '../support/test-server.ts';
import { WAIT_OPTIONS } from '../support/test-socket.ts';
import { createTestStorage } from '../support/test-storage.ts';

const relay = await new FakeRelay().start();
afterAll(() => relay.stop());
afterEach(() => {
  relay.mode = 'ok';
  relay.dropConnections();
});

describe('the gorush gateway', () => {
  const config = {
    PUSH_RELAY_URL: relay.url,
    PUSH_RELAY_TOKEN: 'relay-secret',
    PUSH_IOS_BUNDLE_ID: 'pl.zastep.app',
  };
  const server = useTestServer(() => ({
    environment: { LOG_LEVEL: 'silent' },
    dependencies: { pushGateway: createGorushGateway(config, systemClock) },
  }));
  let unit: DispatchFixture;

  const countMemberPushes = () => relay.listReceived(unit.memberDeviceToken).length;

  async function retryAfter(minutes: number) {
    relay.mode = 'ok';
    server.clock.advanceMinutes(minutes);
    await server.waitForJobs();
  }

  beforeEach(async () => {
    unit = await createDispatchFixture(server);
  });

  it('posts to /api/push with the bearer token', async () => {
    await unit.startAlarm();
    const expectedRequest = { url: '/api/push', headers: { authorization: 'Bearer relay-secret' } };
    expect(relay.requests.at(-1)).toMatchObject(expectedRequest);
  });

  it('sends a data-only message of high priority to Android', async () => {
    const alarm = await unit.startAlarm();
    expect(relay.listReceived(unit.memberDeviceToken)).toEqual([
      {
        notif_id: expect.any(String),
        platform: 2,
        tokens: [unit.memberDeviceToken],
        priority: 'high',
        android: { priority: 'high', ttl: expect.stringMatching(/^\d{3}s$/) },
        data: {
          title: 'Pożar budynku',
          message: 'OSP Testowo · Północna 14',
          body: expect.stringContaining(`"alarmId":"${alarm.id}"`),
          tag: alarm.id,
          channelId: 'alarm-v1',
          categoryId: 'alarm',
        },
      },
    ]);
  });

  it('sends a critical alert to iOS', async () => {
    const token = await registerDevice(server, unit.member, { platform: 'ios' });
    const alarm = await unit.startAlarm();
    expect(relay.listReceived(token)[0]).toMatchObject({
      platform: 1,
      topic: 'pl.zastep.app',
      category: 'alarm',
      collapse_id: alarm.id,
      interruption_level: 'critical',
      sound: { critical: 1, name: 'siren.wav', volume: 1 },
      data: { body: { kind: 'alarm', alarmId: alarm.id } },
    });
  });

  it('sends a time-sensitive alert to an iPhone without critical alerts', async () => {
    const device = { platform: 'ios', allowsCriticalAlerts: false };
    const token = await registerDevice(server, unit.member, device);
    await unit.startAlarm();
    const expectedFields = { interruption_level: 'time-sensitive', sound: 'siren.wav' };
    expect(relay.listReceived(token)[0]).toMatchObject(expectedFields);
  });

  it('keeps the longest alarm under the 4 KB of a push', async () => {
    const text = '火'.repeat(2000);
    await unit.startAlarm({ type: text.slice(0, 120), address: text, description: text });
    const json = JSON.stringify(relay.listReceived(unit.memberDeviceToken));
    expect(Buffer.byteLength(json)).toBeLessThan(4096);
  });

  it('reaches the others when the relay refuses one token', async () => {
    relay.errorsByToken.set(unit.memberDeviceToken, 'BadDeviceToken');
    const alarm = await unit.startAlarm();
    expect(await alarm.getDelivery(unit.member)).toBe('failed');
    expect(await alarm.getDelivery(unit.secondMember)).toBe('sent');
  });

  it.each(['Unregistered', 'Requested entity was not found.'])(
    'drops a token after "%s"',
    async (error) => {
      relay.errorsByToken.set(unit.memberDeviceToken, error);
      await unit.startAlarm();
      expect(await (await unit.startAlarm()).getDelivery(unit.member)).toBe('noDevice');
    },
  );

  it('retries after a relay error', async () => {
    relay.mode = 'error';
    const alarm = await unit.startAlarm();
    await retryAfter(0.5);
    expect(await alarm.getDelivery(unit.member)).toBe('sent');
  });

  it('reports a failing relay in /health', async () => {
    relay.mode = 'error';
    await unit.startAlarm();
    expect((await server.request(null, 'GET', '/health')).json().degraded).toContain('push');
  });

  it('lets a stale alarm expire', async () => {
    relay.mode = 'error';
    const alarm = await unit.startAlarm();
    await retryAfter(10);
    expect(await alarm.getDelivery(unit.member)).toBe('failed');
  });

  it('stops retrying once the member has answered', async () => {
    relay.mode = 'error';
    await (await unit.startAlarm()).respond(unit.member, '5');
    await server.waitForJobs();
    const pushCount = countMemberPushes();
    await retryAfter(0.5);
    expect(countMemberPushes()).toBe(pushCount);
  });

  it('sends later alarms while earlier requests hang', async () => {
    relay.mode = 'hang';
    for (let index = 0; index < 12; index++) await unit.postAlarm();
    await vi.waitFor(() => expect(relay.hangingCount).toBeGreaterThanOrEqual(24), WAIT_OPTIONS);
  });
});

describe('a server that is killed while the relay has not answered', () => {
  it('loses no push', async () => {
    const storage = await createTestStorage();
    onTestFinished(() => storage.remove());
    const database = createDatabase(storage.config.DATABASE_URL);
    const brigade = await createBrigade(database);
    const commander = await createMember(database, brigade.id, { roles: ['member', 'commander'] });
    await database.$client.end();
    const environment = { ...storage.config, PUSH_RELAY_URL: relay.url };
    const killedServer = await startServerProcess('source', environment);
    onTestFinished(async () => void (await killedServer.stop('SIGKILL')));
    const headers = {
      authorization: `Bearer ${commander.token}`,
      'content-type': 'application/json',
    };
    const send = (method: string, path: string, body: object) =>
      fetch(killedServer.url + path, { method, headers, body: JSON.stringify(body) });

    relay.mode = 'hang';
    await send('PUT', '/devices', { token: 'killed-server', platform: 'android' });
    await send('POST', `/brigades/${brigade.id}/alarms`, FIRE);
    await vi.waitUntil(() => relay.listReceived('killed-server').length > 0, WAIT_OPTIONS);
    await killedServer.stop('SIGKILL');

    const nextServer = await new TestServer().start({ environment: storage.config });
    onTestFinished(() => nextServer.stop());
    nextServer.clock.advanceMinutes(0.2);
    await nextServer.app.pushSender.flush();
    expect(nextServer.pushGateway.listPushes(commander.id)[0]?.title).toBe(FIRE.type);
  });
});
