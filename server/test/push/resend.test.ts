import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { legacyResendJob, resendIfDue } from '../../src/modules/alarms/resend.ts';
import { alarms } from '../../src/modules/alarms/tables.ts';
import {
  type AlarmClient,
  createDispatchFixture,
  type DispatchFixture,
  listPushes,
} from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let unit: DispatchFixture;
let alarm: AlarmClient;

beforeEach(async () => {
  unit = await createDispatchFixture(server);
  alarm = await unit.startAlarm();
});

const countPushes = async (user = unit.member) => (await listPushes(server, user)).length;

describe('an automatic resend', () => {
  async function runResendsAfter(minutes: number) {
    server.clock.advanceMinutes(minutes);
    await server.app.runDueResends();
    await server.waitForJobs();
  }

  it('follows 1 and 3 minutes after the alarm', async () => {
    const pushCountsByMinute = [await countPushes()];
    for (let minute = 1; minute <= 5; minute++) {
      await runResendsAfter(1);
      pushCountsByMinute.push(await countPushes());
    }
    expect(pushCountsByMinute).toEqual([1, 2, 2, 3, 3, 3]);
  });

  it('reaches only members without a response', async () => {
    await alarm.respond(unit.secondMember, 'no');
    await runResendsAfter(1);
    expect([await countPushes(unit.member), await countPushes(unit.secondMember)]).toEqual([2, 1]);
  });

  it('is sent once when two instances find it due', async () => {
    server.clock.advanceMinutes(1);
    await Promise.all([resendIfDue(server.app, alarm.id), resendIfDue(server.app, alarm.id)]);
    const { timeline } = (await server.request(unit.member, 'GET', `${alarm.url}/incident`)).json();
    expect(timeline).toMatchObject([{ kind: 'created' }, { kind: 'resent' }]);
  });

  it('does not follow the close', async () => {
    await alarm.close();
    await runResendsAfter(1);
    expect(await countPushes()).toBe(1);
  });

  it('is sent once after an outage that covers both times', async () => {
    await runResendsAfter(4);
    await runResendsAfter(1);
    expect(await countPushes()).toBe(2);
  });

  it('is skipped once the alarm push has expired', async () => {
    await runResendsAfter(11);
    expect(await countPushes()).toBe(1);
  });

  it('is sent for a job that an earlier release queued', async () => {
    await server.database.update(alarms).set({ nextResendAt: null }).where(eq(alarms.id, alarm.id));
    server.clock.advanceMinutes(1);
    await server.runJob(legacyResendJob, { alarmId: alarm.id });
    expect(await countPushes()).toBe(2);
  });
});

describe('a resend on demand', () => {
  it('carries the edited text', async () => {
    await alarm.edit({ address: 'Polna 1' });
    server.clock.advanceMinutes(20);
    await alarm.resend();
    expect((await listPushes(server, unit.member))[1]?.message).toBe('OSP Testowo · Polna 1');
  });

  it('is refused right after the last push', async () => {
    expect((await alarm.resend()).json().code).toBe('RESEND_TOO_SOON');
  });
});
