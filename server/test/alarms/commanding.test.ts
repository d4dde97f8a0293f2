import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import { timelineEntries } from '../../src/modules/alarms/tables.ts';
import { memberships } from '../../src/modules/memberships/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { WAIT_OPTIONS } from '../support/test-socket.ts';
import {
  createDispatchFixture,
  type DispatchFixture,
  FIRE,
  listPushes,
} from './dispatch-fixture.ts';

const server = useTestServer();
let unit: DispatchFixture;

beforeEach(async () => {
  unit = await createDispatchFixture(server);
});

describe('creating an alarm', () => {
  it('returns the alarm with its derived class', async () => {
    const response = await unit.postAlarm();
    expect(response.json()).toMatchObject({ ...FIRE, incidentClass: 'P', status: 'active' });
  });

  it('accepts an alarm without an address or coordinates', async () => {
    const response = await unit.postAlarm({ type: 'Wypadek' });
    expect(response.json()).toMatchObject({ address: '', lat: null, lng: null });
  });

  it('refuses a latitude without a longitude', async () => {
    expect((await unit.postAlarm({ type: 'Wypadek', lat: 52 })).statusCode).toBe(400);
  });

  it('is forbidden to a member', async () => {
    const url = `/brigades/${unit.brigade.id}/alarms`;
    expect((await server.request(unit.member, 'POST', url, FIRE)).statusCode).toBe(403);
  });

  it('makes one alarm and one push from parallel requests with one key', async () => {
    const headers = { 'idempotency-key': 'double-tap' };
    const results = await Promise.all([1, 2, 3].map(() => unit.postAlarm(FIRE, headers)));
    expect(new Set(results.map((result) => result.json().id)).size).toBe(1);
    expect(await listPushes(server, unit.member)).toHaveLength(1);
  });

  it('makes a new alarm when a key is reused with another body', async () => {
    const headers = { 'idempotency-key': 'reused' };
    await unit.postAlarm(FIRE, headers);
    expect((await unit.postAlarm({ type: 'Wypadek' }, headers)).statusCode).toBe(201);
  });

  it('sends the push of a real alarm during a labelled test alarm', async () => {
    await unit.startAlarm({ type: 'Łączność', isTest: true });
    await unit.startAlarm();
    const titles = (await listPushes(server, unit.member)).map((push) => push.title);
    expect(titles).toEqual(['PRÓBA: Łączność', 'Pożar budynku']);
  });
});

describe('reading alarms', () => {
  it('is forbidden to a member of another brigade', async () => {
    const alarm = await unit.startAlarm();
    const outsider = (await createStaffedBrigade(server.database)).commander;
    expect((await server.request(outsider, 'GET', alarm.url)).statusCode).toBe(403);
  });

  it("lists the active alarms of all of the user's brigades, newest first", async () => {
    const otherUnit = await createDispatchFixture(server);
    await server.database
      .insert(memberships)
      .values({ userId: unit.member.id, brigadeId: otherUnit.brigade.id, status: 'active' });
    const olderAlarm = await unit.startAlarm();
    await (await unit.startAlarm()).close();
    await (await createDispatchFixture(server)).startAlarm();
    const newerAlarm = await otherUnit.startAlarm();

    const { items } = (await server.request(unit.member, 'GET', '/alarms/active')).json();
    expect(items).toMatchObject([{ id: newerAlarm.id }, { id: olderAlarm.id }]);
  });

  it('still names a removed member in a closed alarm', async () => {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, '5');
    await alarm.close();
    await unit.removeMember(unit.member);
    const { members, responses } = await alarm.getDetail();
    expect(members.map((member) => member.displayName)).toContain('Piotr Nowak');
    expect(responses).toHaveLength(1);
  });
});

describe('editing an alarm', () => {
  it('changes the given fields', async () => {
    const alarm = await unit.startAlarm();
    const response = await alarm.edit({ type: 'Wypadek' });
    expect(response.json()).toMatchObject({ ...FIRE, type: 'Wypadek', incidentClass: 'MZ' });
  });

  it('sends no push', async () => {
    await (await unit.startAlarm()).edit({ type: 'Wypadek' });
    expect(await listPushes(server, unit.member)).toHaveLength(1);
  });

  it('treats a moved position as exact', async () => {
    const alarm = await unit.startAlarm({ ...FIRE, isApproximate: true });
    expect((await alarm.edit({ lat: 52.02, lng: 19.02 })).json().isApproximate).toBe(false);
  });

  it('keeps an unmoved position approximate', async () => {
    const alarm = await unit.startAlarm({ ...FIRE, isApproximate: true });
    expect((await alarm.edit({ ...FIRE, address: 'Polna 1' })).json().isApproximate).toBe(true);
  });

  it('marks the position of a replaced address approximate', async () => {
    const alarm = await unit.startAlarm();
    const response = await alarm.edit({ address: 'Nieznana 1' });
    expect(response.json()).toMatchObject({ lat: FIRE.lat, isApproximate: true });
  });

  it('keeps the position exact when text is added to the address', async () => {
    const alarm = await unit.startAlarm();
    const response = await alarm.edit({ address: `${FIRE.address}, od podwórza` });
    expect(response.json().isApproximate).toBe(false);
  });

  it('is refused after the close', async () => {
    const alarm = await unit.startAlarm();
    await alarm.close();
    expect((await alarm.edit({ type: 'Wypadek' })).json().code).toBe('ALARM_CLOSED');
  });
});

describe('assigning', () => {
  async function startAlarmWithDriver() {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, '5');
    await alarm.assign({ driverId: unit.member.id });
    return alarm;
  }

  it('refuses a member who is not coming', async () => {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, 'no');
    expect((await alarm.assign({ driverId: unit.member.id })).json().code).toBe('NOT_RESPONDING');
  });

  it("replaces the member's other role", async () => {
    const alarm = await startAlarmWithDriver();
    const response = await alarm.assign({ commanderId: unit.member.id });
    expect(response.json()).toMatchObject({ driverId: null, commanderId: unit.member.id });
  });

  it('drops the role of a driver who is not coming', async () => {
    const alarm = await startAlarmWithDriver();
    await alarm.respond(unit.member, 'no');
    expect((await alarm.getDetail()).driverId).toBeNull();
  });

  it('warns the commander when the driver is not coming', async () => {
    await (await startAlarmWithDriver()).respond(unit.member, 'no');
    const inbox = (await server.request(unit.commander, 'GET', '/notifications')).json();
    expect(inbox.items[0]).toMatchObject({ title: 'Brak kierowcy: Piotr Nowak nie jedzie' });
  });

  it('drops the role and the response of a removed member', async () => {
    const alarm = await startAlarmWithDriver();
    await unit.removeMember(unit.member);
    await vi.waitFor(async () => {
      expect(await alarm.getDetail()).toMatchObject({ driverId: null, responses: [] });
    }, WAIT_OPTIONS);
  });

  it('is recorded in the timeline, like the close', async () => {
    const alarm = await startAlarmWithDriver();
    await alarm.close();
    const entries = await server.database
      .select()
      .from(timelineEntries)
      .where(eq(timelineEntries.alarmId, alarm.id))
      .orderBy(timelineEntries.createdAt);
    expect(entries).toMatchObject([
      { kind: 'driverAssigned', userId: unit.member.id, actorId: unit.commander.id },
      { kind: 'closed', actorId: unit.commander.id },
    ]);
  });
});

describe('closing an alarm', () => {
  it('tells responders to stand down once, without the siren', async () => {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, '5');
    await alarm.close();
    await server.waitForJobs();
    await alarm.close();
    expect(await listPushes(server, unit.member, 'alarmClosed')).toMatchObject([
      { title: 'Koniec alarmu: Pożar budynku', tag: alarm.id, isSiren: false },
    ]);
  });

  it('sends nothing to a member who is not coming', async () => {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, 'no');
    await alarm.close();
    expect(await listPushes(server, unit.member, 'alarmClosed')).toEqual([]);
  });

  it('leaves a second alarm and its separate answer', async () => {
    const [firstAlarm, secondAlarm] = [await unit.startAlarm(), await unit.startAlarm()];
    await firstAlarm.respond(unit.member, '5');
    await secondAlarm.respond(unit.member, '15');
    await firstAlarm.close();
    expect(await secondAlarm.getDetail()).toMatchObject({
      status: 'active',
      responses: [{ choice: '15', sharingEndsAt: expect.any(String) }],
    });
  });
});
