import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../../dev/server/factories.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { notifyUsers } from '../../src/modules/notifications/notify.ts';
import { getRingStatuses } from '../../src/modules/push/devices.ts';
import {
  createDispatchFixture,
  type DispatchFixture,
  FIRE,
  listPushes,
  registerDevice,
} from '../alarms/dispatch-fixture.ts';
import { TestServer, useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let unit: DispatchFixture;
let member: DispatchFixture['member'];

beforeEach(async () => {
  unit = await createDispatchFixture(server);
  member = unit.member;
});

async function addSecondDevice(fields?: object) {
  const session = { id: member.id, token: await createSession(server.database, member.id) };
  return registerDevice(server, session, fields);
}

async function listAlertedTokens(kind?: string) {
  return (await listPushes(server, member, kind)).map((push) => push.token);
}

describe('an alarm push', () => {
  it('names the brigade and has the siren and the answer buttons', async () => {
    const alarm = await unit.startAlarm();
    expect(await listPushes(server, member)).toMatchObject([
      {
        title: 'Pożar budynku',
        message: 'OSP Testowo · Północna 14',
        isSiren: true,
        categoryId: 'alarm',
        data: { alarmId: alarm.id, brigadeId: unit.brigade.id },
      },
    ]);
  });

  it('reaches only the other device after a sign-out', async () => {
    const secondToken = await addSecondDevice();
    await server.request(member, 'POST', '/auth/sign-out');
    await unit.startAlarm();
    expect(await listAlertedTokens()).toEqual([secondToken]);
  });

  it('does not reach a removed member', async () => {
    await unit.removeMember(member);
    await unit.startAlarm();
    expect(await listAlertedTokens()).toEqual([]);
  });

  it('does not reach a phone that another user has taken over', async () => {
    const stranger = (await createDispatchFixture(server)).member;
    await registerDevice(server, stranger, { token: unit.memberDeviceToken });
    await unit.startAlarm();
    expect(await listAlertedTokens()).toEqual([]);
  });

  it('goes to the new token after the session replaces it', async () => {
    const newToken = await registerDevice(server, member);
    await unit.startAlarm();
    expect(await listAlertedTokens()).toEqual([newToken]);
  });

  it('is sent by another instance when its own sends nothing after the commit', async () => {
    const { DATABASE_URL, DATA_DIRECTORY } = server.app.config;
    const stoppedServer = await new TestServer().start({
      environment: { DATABASE_URL, DATA_DIRECTORY },
    });
    await stoppedServer.app.pushSender.stop();
    await stoppedServer.request(
      unit.commander,
      'POST',
      `/brigades/${unit.brigade.id}/alarms`,
      FIRE,
    );
    await stoppedServer.stop();
    expect(await listAlertedTokens()).toEqual([unit.memberDeviceToken]);
  });

  it('is not repeated on one device because another one fails', async () => {
    await addSecondDevice({ token: `failing-${member.id}` });
    await unit.startAlarm();
    server.clock.advanceMinutes(0.5);
    expect(await listAlertedTokens()).toEqual([unit.memberDeviceToken]);
  });
});

describe('the delivery state', () => {
  it('tells sent, failed and no device apart', async () => {
    await registerDevice(server, unit.secondMember, { token: `failing-${unit.secondMember.id}` });
    const alarm = await unit.startAlarm();
    expect(await alarm.getDelivery(member)).toBe('sent');
    expect(await alarm.getDelivery(unit.secondMember)).toBe('failed');
    expect(await alarm.getDelivery(unit.admin)).toBe('noDevice');
  });

  it("leaves a closed alarm's roster unchanged after a later member's receipt", async () => {
    const alarm = await unit.startAlarm();
    const { members } = (await alarm.close()).json();
    const laterMember = await createMember(server.database, unit.brigade.id);
    await server.request(laterMember, 'POST', `${alarm.url}/receipt`);
    expect((await alarm.getDetail()).members).toEqual(members);
  });

  it('stays delivered after a resend', async () => {
    const alarm = await unit.startAlarm();
    await server.request(member, 'POST', `${alarm.url}/receipt`);
    server.clock.advanceMinutes(1);
    await alarm.resend();
    await server.waitForJobs();
    expect(await alarm.getDelivery(member)).toBe('delivered');
  });
});

describe('an unavailable member', () => {
  beforeEach(async () => {
    const unavailableUntil = addHours(server.clock.now(), 8);
    const url = `/brigades/${unit.brigade.id}/availability`;
    await server.request(member, 'PUT', url, { unavailableUntil });
  });

  it('gets no push and is listed as unavailable', async () => {
    const alarm = await unit.startAlarm();
    expect(await listAlertedTokens()).toEqual([]);
    expect(await alarm.getDelivery(member)).toBe('unavailable');
  });

  it('gets pushes again after the set time', async () => {
    server.clock.advanceMinutes(8 * 60);
    await unit.startAlarm();
    expect(await listAlertedTokens()).toHaveLength(1);
  });
});

describe('other pushes', () => {
  it('never use the siren for a board item', async () => {
    const { id: brigadeId } = unit.brigade;
    const title = { pl: 'Zbiórka', en: 'Meeting' };
    const notification = { brigadeId, kind: 'boardItem' as const, refId: brigadeId, title };
    await notifyUsers(server.database, { ...notification, userIds: [member.id] });
    expect(await listPushes(server, member, 'notification')).toMatchObject([
      { message: 'Zbiórka', isSiren: false, channelId: 'general' },
    ]);
  });

  it("send a test only to the session's own device", async () => {
    await addSecondDevice();
    await server.request(member, 'POST', '/devices/test-push');
    expect(await listAlertedTokens('alertTest')).toEqual([unit.memberDeviceToken]);
  });

  it('refuse a test without a device', async () => {
    const response = await server.request(unit.admin, 'POST', '/devices/test-push');
    expect(response.json().code).toBe('NO_DEVICE');
  });
});

describe('getRingStatuses', () => {
  it('tells a working, a blocked and a missing device apart', async () => {
    await addSecondDevice({ canRing: false });
    await registerDevice(server, unit.secondMember, { canRing: false });
    const userIds = [member.id, unit.secondMember.id, unit.admin.id];
    const statuses = await getRingStatuses(server.database, userIds);
    expect([...statuses.values()]).toEqual(['ok', 'blocked', 'noDevice']);
  });
});
