import { addDays, addMinutes, addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createUser } from '../../../dev/server/factories.ts';
import { responses } from '../../src/modules/alarms/tables.ts';
import { memberships } from '../../src/modules/memberships/tables.ts';
import { vehicles } from '../../src/modules/vehicles/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { ALARM_TIME, createIncidentFixture } from './incident-fixture.ts';

const server = useTestServer();
let fixture: Awaited<ReturnType<typeof createIncidentFixture>>;

beforeEach(async () => {
  fixture = await createIncidentFixture(server);
});

const getPage = async (query = '') =>
  (await fixture.getBrigadeResource(`/incidents?${query}`)).json();
const listIds = async (query = '') => (await getPage(query)).items.map((item) => item.id);

describe('history', () => {
  it('pages through alarms of the same instant without gaps', async () => {
    await Promise.all(Array.from({ length: 35 }, () => fixture.createAlarm()));
    const { nextCursor } = await getPage();
    const ids = [...(await listIds()), ...(await listIds(`cursor=${nextCursor}`))];
    expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
  });

  it('refuses a cursor without an id', async () => {
    expect((await getPage(`cursor=1_${'-'.repeat(36)}`)).code).toBe('INVALID_REQUEST');
  });

  it('filters by Warsaw dates', async () => {
    const alarm = await fixture.createAlarm({ createdAt: new Date('2026-06-09T22:30:00Z') });
    await fixture.createAlarm({ createdAt: new Date('2026-06-10T22:30:00Z') });
    expect(await listIds('from=2026-06-10&to=2026-06-10')).toEqual([alarm.id]);
  });

  it('filters by the class in the report', async () => {
    const alarm = await fixture.createAlarm();
    await fixture.createAlarm();
    await fixture.saveReport(alarm, { incidentClass: 'AF' });
    expect(await listIds('incidentClass=AF')).toEqual([alarm.id]);
  });

  it('flags only closed real alarms without a report', async () => {
    const alarm = await fixture.createAlarm();
    await fixture.createAlarm({ isTest: true });
    await fixture.createAlarm({ status: 'active' });
    await fixture.saveReport(await fixture.createAlarm());
    expect(await listIds('isReportMissing=true')).toEqual([alarm.id]);
  });
});

describe('report', () => {
  it('is prefilled from the alarm and those who came', async () => {
    const { id: alarmId } = await fixture.createAlarm();
    await server.database.insert(responses).values([
      { alarmId, userId: fixture.member.id, choice: '5', arrivedAt: addMinutes(ALARM_TIME, 3) },
      { alarmId, userId: fixture.admin.id, choice: 'no' },
    ]);
    const form = (await fixture.callApi('GET', `/alarms/${alarmId}/report-form`)).json();
    expect(form.values).toMatchObject({
      type: 'Czujka dymu',
      address: 'Szkolna 5',
      crewIds: [fixture.member.id],
      vehicleIds: [fixture.vehicle.id],
      departedAt: addMinutes(ALARM_TIME, 3).toISOString(),
      endedAt: addMinutes(ALARM_TIME, 50).toISOString(),
    });
  });

  it('keeps the dispatched class beside its own', async () => {
    const response = await fixture.saveReport(await fixture.createAlarm(), { incidentClass: 'AF' });
    expect(response.json()).toMatchObject({ dispatchedClass: 'P', incidentClass: 'AF' });
  });

  it('adds its times to the timeline', async () => {
    const { timeline } = (await fixture.saveReport(await fixture.createAlarm())).json();
    expect(timeline.map((entry) => entry.kind)).toEqual(['created', 'departed', 'ended']);
  });

  it("lists a departure in the alarm's own minute after the alarm", async () => {
    const alarm = await fixture.createAlarm({ createdAt: addSeconds(ALARM_TIME, 20) });
    const { timeline } = (await fixture.saveReport(alarm, { departedAt: ALARM_TIME })).json();
    expect(timeline.map((entry) => entry.kind)).toEqual(['created', 'departed', 'ended']);
  });

  it.each([
    ['TIMES_OUT_OF_ORDER', { arrivedAt: addMinutes(ALARM_TIME, 60) }],
    ['TIME_IN_FUTURE', { endedAt: addDays(ALARM_TIME, 365) }],
    ['TIME_FAR_FROM_ALARM', { endedAt: addDays(ALARM_TIME, 30) }],
  ])('is refused with %s', async (code, fields) => {
    expect((await fixture.saveReport(await fixture.createAlarm(), fields)).json().code).toBe(code);
  });

  it('drops seconds, which would start another paid hour unseen', async () => {
    const response = await fixture.recordTrip(ALARM_TIME, { endedAt: '2026-06-10T11:00:30+02:00' });
    expect(response.json().report.endedAt).toBe('2026-06-10T09:00:00.000Z');
  });

  it('refuses an applicant who never joined', async () => {
    const application = { status: 'pending' as const, joinedAt: null };
    const applicant = await createMember(server.database, fixture.brigade.id, application);
    const response = await fixture.recordTrip(ALARM_TIME, { crewIds: [applicant.id] });
    expect(response.json().code).toBe('UNKNOWN_PARTICIPANT');
  });

  it('refuses a person from outside the brigade', async () => {
    const crewIds = [(await createUser(server.database)).id];
    const response = await fixture.saveReport(await fixture.createAlarm(), { crewIds });
    expect(response.json().code).toBe('UNKNOWN_PARTICIPANT');
  });

  it.each([0, 1])('accepts one of two parallel edits of version %i', async (version) => {
    const alarm = await fixture.createAlarm();
    if (version > 0) await fixture.saveReport(alarm);
    const results = await Promise.all([1, 2].map(() => fixture.saveReport(alarm, { version })));
    expect(results.map((result) => result.statusCode).sort()).toEqual([200, 409]);
  });

  it('still names a removed member and a deleted vehicle', async () => {
    const alarm = await fixture.createAlarm();
    await fixture.saveReport(alarm);
    await server.database
      .update(memberships)
      .set({ status: 'left' })
      .where(eq(memberships.id, fixture.member.membershipId));
    await server.database.update(vehicles).set({ deletedAt: new Date() });
    expect((await fixture.getIncident(alarm)).report).toMatchObject({
      crew: [{ displayName: 'Piotr Nowak' }],
      vehicles: [{ name: 'GBA 2,5/16' }],
    });
  });
});

describe('trip without an alarm', () => {
  it('enters the history at its departure time', async () => {
    await fixture.recordTrip(ALARM_TIME);
    expect((await getPage()).items).toMatchObject([{ createdAt: ALARM_TIME.toISOString() }]);
  });

  it('sends no push', async () => {
    await fixture.recordTrip(ALARM_TIME);
    await server.waitForJobs();
    expect(server.pushGateway.sends).toEqual([]);
  });

  it('can be deleted', async () => {
    const trip = (await fixture.recordTrip(ALARM_TIME)).json();
    await fixture.callApi('DELETE', `/alarms/${trip.id}/incident`);
    expect(await listIds()).toEqual([]);
  });

  it('is the only kind of incident that can be deleted', async () => {
    const alarm = await fixture.createAlarm();
    expect((await fixture.callApi('DELETE', `/alarms/${alarm.id}/incident`)).statusCode).toBe(409);
  });
});

describe('statistics', () => {
  const getStatistics = async () =>
    (await fixture.getBrigadeResource('/statistics?from=2026-01-01&to=2026-12-31')).json();

  it('counts an alarm in its Warsaw month', async () => {
    await fixture.createAlarm({ createdAt: new Date('2026-06-30T22:30:00Z') });
    expect((await getStatistics()).months[6]).toMatchObject({ month: '2026-07', counts: { P: 1 } });
  });

  it('counts an alarm in its Warsaw hour', async () => {
    await fixture.createAlarm();
    expect((await getStatistics()).hourlyCounts.indexOf(1)).toBe(10);
  });

  it('leaves test alarms out', async () => {
    await fixture.saveReport(await fixture.createAlarm({ isTest: true }));
    expect(await getStatistics()).toMatchObject({ incidentCount: 0, tripCount: 0 });
  });

  it('takes the median time to departure from real alarms only', async () => {
    for (const minutes of [3, 4, 20]) {
      await fixture.saveReport(await fixture.createAlarm(), {
        departedAt: addMinutes(ALARM_TIME, minutes),
      });
    }
    await fixture.recordTrip(ALARM_TIME);
    expect((await getStatistics()).medianDepartureSeconds).toBe(240);
  });

  it("sums each member's trips and hours", async () => {
    await fixture.recordTrip(ALARM_TIME, { crewIds: [fixture.member.id, fixture.admin.id] });
    await fixture.recordTrip(addDays(ALARM_TIME, 1));
    expect((await getStatistics()).members.slice(0, 2)).toMatchObject([
      { id: fixture.member.id, tripCount: 2, turnoutPercent: 100, hours: 1 },
      { id: fixture.admin.id, tripCount: 1, turnoutPercent: 50, hours: 0.5 },
    ]);
  });
});
