import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember } from '../../../dev/server/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import { ALARM_TIME, createIncidentFixture } from './incident-fixture.ts';

const MARKUP_TEXT = '=1+1 <b>&amp;\nZażółć gęślą';

const server = useTestServer();
let fixture: Awaited<ReturnType<typeof createIncidentFixture>>;

beforeEach(async () => {
  fixture = await createIncidentFixture(server);
});

describe('confirmation form', () => {
  async function readForm(fields = {}) {
    const trip = (await fixture.recordTrip(ALARM_TIME, fields)).json();
    const response = await fixture.callApi('GET', `/alarms/${trip.id}/confirmation-form`);
    const { text } = await extractText(new Uint8Array(response.rawPayload));
    return text.join('\n');
  }

  it('states the hours in Warsaw time', async () => {
    expect(await readForm()).toContain('od 10:00 do 10:30');
  });

  it('keeps Polish letters, markup and line breaks as text', async () => {
    expect(await readForm({ address: MARKUP_TEXT })).toContain(MARKUP_TEXT);
  });

  it('lists a crew that needs a second page', async () => {
    const members = await Promise.all(
      Array.from({ length: 40 }, () => createMember(server.database, fixture.brigade.id)),
    );
    const text = await readForm({ crewIds: members.map((member) => member.id) });
    expect(text.match(/Jan Testowy/g)).toHaveLength(40);
  });
});

describe('pay statement', () => {
  const YEAR = 'from=2026-01-01&to=2026-12-31';

  async function readStatement(period = YEAR) {
    const rates = { hourlyRateGrosze: 2550, trainingHourlyRateGrosze: 1000 };
    await fixture.callApi('PUT', `/brigades/${fixture.brigade.id}/pay-rates`, rates);
    const response = await fixture.getBrigadeResource(`/pay-statement?${period}`);
    const [summary, trips] = await readExcelFile(response.rawPayload);
    const [, tripCount, minutes, hours, amount] = summary.data.find((row) => row[0] === 'Razem');
    return {
      summary: summary.data,
      trips: trips.data,
      total: { tripCount, minutes, hours, amount },
    };
  }

  it('is rendered in a child process, so that alarms do not wait for it', async () => {
    const onChildProcess = vi.fn();
    subscribe('child_process', onChildProcess);
    await readStatement();
    unsubscribe('child_process', onChildProcess);
    expect(onChildProcess).toHaveBeenCalledOnce();
  });

  it('names its period', async () => {
    const { summary } = await readStatement();
    expect(summary.find(([label]) => label === 'Okres')[1]).toBe('01.01.2026 – 31.12.2026');
  });

  it('needs a rate', async () => {
    const response = await fixture.getBrigadeResource(`/pay-statement?${YEAR}`);
    expect(response.json().code).toBe('PAY_RATE_MISSING');
  });

  it('pays two hours from 01:30 CEST to 02:30 CET', async () => {
    await fixture.recordTrip('2026-10-25T01:30:00+02:00', { endedAt: '2026-10-25T02:30:00+01:00' });
    expect((await readStatement()).total).toMatchObject({ minutes: 120, hours: 2, amount: 51 });
  });

  it('pays a drill at the training rate', async () => {
    await fixture.recordTrip(ALARM_TIME, { incidentClass: 'C' });
    expect((await readStatement()).total.amount).toBe(10);
  });

  it('does not pay an hour again that started in the previous period', async () => {
    await fixture.recordTrip('2026-06-30T23:40:00+02:00', { endedAt: '2026-06-30T23:55:00+02:00' });
    await fixture.recordTrip('2026-07-01T00:05:00+02:00');
    const { total } = await readStatement('from=2026-07-01&to=2026-09-30');
    expect(total).toMatchObject({ tripCount: 1, hours: 0 });
  });

  it('leaves test alarms out', async () => {
    await fixture.saveReport(await fixture.createAlarm({ isTest: true }));
    expect((await readStatement()).total.tripCount).toBe(0);
  });

  it('lists an incident that it omits for lack of a report', async () => {
    await fixture.createAlarm();
    expect((await readStatement()).summary.at(-1).slice(0, 2)).toEqual([
      '10.06.2026 10:00',
      'Czujka dymu',
    ]);
  });

  it('keeps a formula, markup and a line break as text', async () => {
    await fixture.recordTrip(ALARM_TIME, { address: MARKUP_TEXT });
    expect((await readStatement()).trips[1]).toContain(MARKUP_TEXT);
  });
});
