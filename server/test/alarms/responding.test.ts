import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds } from 'date-fns';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addQualifications, DRIVER_TYPES } from '../../../dev/server/unit-factories.ts';
import { endInvalidSharingJob } from '../../src/modules/alarms/sharing.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { memberships } from '../../src/modules/memberships/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { WAIT_OPTIONS } from '../support/test-socket.ts';
import {
  type AlarmClient,
  createDispatchFixture,
  type DispatchFixture,
  HOME,
  STATION,
} from './dispatch-fixture.ts';

const server = useTestServer();
let unit: DispatchFixture;
let member: DispatchFixture['member'];
let alarm: AlarmClient;

beforeEach(async () => {
  unit = await createDispatchFixture(server, { minimumCrewCount: 2 });
  member = unit.member;
  alarm = await unit.startAlarm();
});

describe('responses', () => {
  /** The times that a device sends when its clock is `skewMinutes` ahead. */
  function getDeviceTimes(skewMinutes: number, ageSeconds = 0) {
    const sentAt = addMinutes(server.clock.now(), skewMinutes);
    return { respondedAt: addSeconds(sentAt, -ageSeconds), sentAt };
  }

  it('use the chosen minutes as the ETA before any position', async () => {
    const response = await alarm.respond(member, '10');
    expect(response.json()).toMatchObject({ choice: '10', etaMin: 10, etaSource: 'choice' });
  });

  it('mark the responder with the lowest ETA as the closest', async () => {
    await alarm.respond(member, '15');
    await alarm.respond(unit.secondMember, '5');
    expect((await alarm.getDetail()).summary.closestUserId).toBe(unit.secondMember.id);
  });

  it('are sorted by ETA', async () => {
    await alarm.respond(unit.admin, 'no');
    await alarm.respond(unit.commander, 'later');
    await alarm.respond(member, '15');
    await alarm.respond(unit.secondMember, '5');
    const { responses } = await alarm.getDetail();
    expect(responses.map((response) => response.choice)).toEqual(['5', '15', 'later', 'no']);
  });

  it('can be changed', async () => {
    await alarm.respond(member, '5');
    expect((await alarm.respond(member, 'no')).json().choice).toBe('no');
  });

  it('of one member that arrive together are applied in the order of their taps', async () => {
    const now = server.clock.now();
    await Promise.all([
      alarm.respond(member, '5', { respondedAt: now, sentAt: now }),
      alarm.respond(member, 'no', { respondedAt: new Date(now.getTime() - 1000), sentAt: now }),
    ]);
    expect((await alarm.getResponse(member))?.choice).toBe('5');
  });

  it('are saved although one that arrives with them cannot be stored', async () => {
    const submission = { alarmId: alarm.id, choice: '5', receivedAt: server.clock.now() } as const;
    const results = await Promise.allSettled([
      server.app.writeResponse({ ...submission, userId: randomUUID() }),
      server.app.writeResponse({ ...submission, userId: member.id }),
    ]);
    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  it('are refused after the close', async () => {
    await alarm.close();
    expect((await alarm.respond(member, '5')).json().code).toBe('ALARM_CLOSED');
  });

  it('lose to a newer answer when queued on a device whose clock is ahead', async () => {
    const tablet = { id: member.id, token: await createSession(server.database, member.id) };
    server.clock.advanceMinutes(2);
    await alarm.respond(member, 'no', getDeviceTimes(0));
    expect((await alarm.respond(tablet, '5', getDeviceTimes(60, 90))).json().choice).toBe('no');
  });

  it('win over an older answer when given on a device whose clock is behind', async () => {
    await alarm.respondFor(member, 'no');
    server.clock.advanceMinutes(1);
    expect((await alarm.respond(member, '5', getDeviceTimes(-60))).json().choice).toBe('5');
  });

  it('lose to a newer answer of the same device when delayed in the network', async () => {
    const delayedTimes = getDeviceTimes(0);
    server.clock.advanceMinutes(0.1);
    await alarm.respond(member, 'no', getDeviceTimes(0));
    expect((await alarm.respond(member, '5', delayedTimes)).json().choice).toBe('no');
  });

  it('recorded by a commander name the commander', async () => {
    const response = await alarm.respondFor(member, '5');
    expect(response.json().recordedBy).toBe(unit.commander.id);
  });

  it('recorded by a commander do not start sharing', async () => {
    expect((await alarm.respondFor(member, '5')).json().sharingEndsAt).toBeNull();
    expect((await alarm.sendPosition(member, HOME)).statusCode).toBe(409);
  });

  it('cannot be recorded for a user outside the brigade', async () => {
    const outsider = (await createDispatchFixture(server)).member;
    expect((await alarm.respondFor(outsider, '5')).statusCode).toBe(404);
  });
});

describe('positions', () => {
  const expectErasure = () =>
    vi.waitFor(async () => {
      const erasedFields = { lat: null, lng: null, sharingEndsAt: null };
      expect(await alarm.getStoredResponse(member)).toMatchObject(erasedFields);
    }, WAIT_OPTIONS);

  beforeEach(async () => {
    await alarm.respond(member, '10');
    await alarm.sendPosition(member, HOME);
  });

  it('are shown, with the chosen minutes while no road route exists', async () => {
    expect(await alarm.getResponse(member)).toMatchObject({ ...HOME, etaMin: 10 });
  });

  it('are refused before an answer', async () => {
    expect((await alarm.sendPosition(unit.admin, HOME)).json().code).toBe('SHARING_NOT_ALLOWED');
  });

  it('go only to the brigade whose alarm was answered', async () => {
    const otherUnit = await createDispatchFixture(server);
    await server.database
      .insert(memberships)
      .values({ userId: member.id, brigadeId: otherUnit.brigade.id, status: 'active' });
    const otherAlarm = await otherUnit.startAlarm();
    await otherAlarm.sendPosition(member, HOME);
    expect(await otherAlarm.getStoredResponse(member)).toBeUndefined();
  });

  it('become stale', async () => {
    server.clock.advanceMinutes(2);
    expect((await alarm.getResponse(member))?.isPositionStale).toBe(true);
  });

  it('leave a member at the station once it was reached', async () => {
    await alarm.sendPosition(member, STATION);
    await alarm.sendPosition(member, HOME);
    server.clock.advanceMinutes(30);
    expect(await alarm.getResponse(member)).toMatchObject({ etaMin: 0, etaSource: 'station' });
  });

  it('are erased and refused after "Not coming"', async () => {
    await alarm.respond(member, 'no');
    expect((await alarm.sendPosition(member, HOME)).statusCode).toBe(409);
    await expectErasure();
  });

  it('are erased by a delayed "Not coming" that a commander has overridden', async () => {
    server.clock.advanceMinutes(1);
    const respondedAt = server.clock.now();
    server.clock.advanceMinutes(1);
    await alarm.respondFor(member, '10');

    await alarm.respond(member, 'no', { respondedAt, sentAt: server.clock.now() });

    expect(await alarm.getStoredResponse(member)).toMatchObject({
      choice: '10',
      lat: null,
      sharingEndsAt: null,
    });
  });

  it('are erased by a close that races with a position', async () => {
    await Promise.all([alarm.sendPosition(member, HOME), alarm.close()]);
    await expectErasure();
  });

  it('are erased by a sign-out', async () => {
    await server.request(member, 'POST', '/auth/sign-out');
    await expectErasure();
  });

  it('survive the sign-out of another device', async () => {
    const token = await createSession(server.database, member.id);
    await server.request({ token }, 'POST', '/auth/sign-out');
    await server.runJob(endInvalidSharingJob, {});
    expect(await alarm.getStoredResponse(member)).toMatchObject(HOME);
  });

  it('are erased by the loss of membership', async () => {
    await unit.removeMember(member);
    await expectErasure();
  });

  it('are hidden and refused two hours after the alarm', async () => {
    server.clock.advanceMinutes(120);
    expect((await alarm.sendPosition(member, HOME)).statusCode).toBe(409);
    expect((await alarm.getResponse(member))?.lat).toBeNull();
  });

  it('are erased two hours after the alarm', async () => {
    server.clock.advanceMinutes(120);
    await server.runJob(endInvalidSharingJob, {});
    await expectErasure();
  });
});

describe('readiness', () => {
  const getReadiness = async () => (await alarm.getDetail()).summary.readiness;
  const qualifyDriver = (validUntil?: string) =>
    addQualifications(
      server.database,
      { userId: member.id, brigadeId: unit.brigade.id },
      DRIVER_TYPES,
      validUntil,
    );

  beforeEach(async () => {
    await alarm.respond(unit.commander, '5');
  });

  it('is expected with a qualified driver and a commander', async () => {
    await qualifyDriver();
    await alarm.respond(member, '10');
    expect(await getReadiness()).toMatchObject({ status: 'expected', etaMin: 10 });
  });

  it('does not count an expired qualification', async () => {
    await qualifyDriver('2020-01-01');
    await alarm.respond(member, '10');
    expect(await getReadiness()).toMatchObject({ status: 'incomplete', hasDriver: false });
  });

  it('does not count "Later", even at the station', async () => {
    await qualifyDriver();
    await alarm.respond(member, 'later');
    await alarm.sendPosition(member, STATION);
    expect(await getReadiness()).toMatchObject({ status: 'incomplete', crewCount: 1 });
  });

  it('is unconfirmed once the chosen minutes have passed', async () => {
    await qualifyDriver();
    await alarm.respond(member, '10');
    server.clock.advanceMinutes(6);
    expect((await getReadiness()).status).toBe('unconfirmed');
  });
});
