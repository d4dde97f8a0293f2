import { beforeEach, describe, expect, it } from 'vitest';
import { updateMembership } from '../../src/modules/memberships/repository.ts';
import {
  createAlarmClient,
  createDispatchFixture,
  type DispatchFixture,
  listPushes,
} from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';

const TEXT = 'POŻAR: stodoła,  Posmykowizna 12\n+ butle z gazem & siano';

const server = useTestServer();
let unit: DispatchFixture;
let keysUrl: string;
let intakeKey: { id: string; key: string };

beforeEach(async () => {
  unit = await createDispatchFixture(server);
  keysUrl = `/brigades/${unit.brigade.id}/intake-keys`;
  intakeKey = (await server.request(unit.commander, 'POST', keysUrl, { name: 'DTG' })).json();
});

function postMessage(body?: object | string, contentType?: string, query = '') {
  const headers = contentType ? { 'content-type': contentType } : {};
  return server.request({ token: intakeKey.key }, 'POST', `/intake/alarms${query}`, body, headers);
}

async function receiveAlarm(...request: Parameters<typeof postMessage>) {
  const { id } = (await postMessage(...request)).json();
  await server.waitForJobs();
  return createAlarmClient(server, unit.commander, id);
}

const getAlarm = async (...request: Parameters<typeof postMessage>) =>
  (await receiveAlarm(...request)).getDetail();
const countPushes = async () => (await listPushes(server, unit.member)).length;

describe('an intake key', () => {
  it('is listed with its last use and without its secret', async () => {
    await postMessage({ text: TEXT });
    const response = await server.request(unit.commander, 'GET', keysUrl);
    expect(response.json().items).toMatchObject([{ name: 'DTG', lastUsedAt: expect.any(String) }]);
    expect(response.body).not.toContain(intakeKey.key);
  });

  it('is not stored', async () => {
    const { rows } = await server.database.$client.query('select * from intake_keys');
    expect(JSON.stringify(rows)).not.toContain(intakeKey.key);
  });

  it('cannot be created by a member', async () => {
    const response = await server.request(unit.member, 'POST', keysUrl, { name: 'SMS' });
    expect(response.statusCode).toBe(403);
  });

  it('stops working when it is revoked', async () => {
    await server.request(unit.commander, 'DELETE', `${keysUrl}/${intakeKey.id}`);
    expect((await postMessage({ text: TEXT })).statusCode).toBe(401);
  });

  it("cannot be revoked by another brigade's commander", async () => {
    const { brigade, commander } = await createDispatchFixture(server);
    const url = `/brigades/${brigade.id}/intake-keys/${intakeKey.id}`;
    expect((await server.request(commander, 'DELETE', url)).statusCode).toBe(404);
  });

  it('stops working when its creator is no longer a commander', async () => {
    await updateMembership(server.database, unit.commander.membershipId, { roles: ['member'] });
    expect((await postMessage({ text: TEXT })).statusCode).toBe(403);
  });
});

describe('an intake message', () => {
  it.each(['text/plain', 'application/x-www-form-urlencoded', 'application/json', undefined])(
    'keeps free text verbatim when sent as %s',
    async (contentType) => {
      const expectedAlarm = { address: TEXT, incidentClass: 'P', createdBy: unit.commander.id };
      expect(await getAlarm(TEXT, contentType)).toMatchObject(expectedAlarm);
    },
  );

  it('is read from JSON fields', async () => {
    const fields = { type: 'Wypadek', address: 'DK42', lat: 52.1, lng: 19.1 };
    const alarm = await getAlarm({ ...fields, text: '2 auta' });
    expect(alarm).toMatchObject({ ...fields, description: '2 auta', isApproximate: false });
  });

  it('is read from form fields', async () => {
    const alarm = await getAlarm(
      'from=112&text=Po%C5%BCar+lasu',
      'application/x-www-form-urlencoded',
    );
    expect(alarm.address).toBe('Pożar lasu');
  });

  it('is read as Windows-1250 when it is not UTF-8', async () => {
    const alarm = await getAlarm(Buffer.from([0x50, 0x6f, 0xbf, 0x61, 0x72]), 'text/plain');
    expect(alarm.address).toBe('Pożar');
  });

  it('sends a push without a body', async () => {
    await postMessage();
    expect((await listPushes(server, unit.member))[0]?.message).toBe('OSP Testowo · Brak adresu');
  });

  it('sends a push despite invalid coordinates, NUL and excess text', async () => {
    await postMessage({ text: `\0${'x'.repeat(5000)}`, lat: 'north', lng: 999 });
    expect(await countPushes()).toBe(1);
  });
});

describe('a repeated message', () => {
  it('updates a bare alarm with the same externalId without a second push', async () => {
    const alarm = await receiveAlarm({ externalId: 17 });
    await postMessage(TEXT, 'text/plain', '?externalId=17');
    expect(await alarm.getDetail()).toMatchObject({ address: TEXT, incidentClass: 'P' });
    expect(await countPushes()).toBe(1);
  });

  it('adds a later text to the known address', async () => {
    await postMessage({ externalId: 'a', address: 'Polna 1' });
    const alarm = await getAlarm({ externalId: 'a', text: 'Osoba w środku' });
    expect(alarm).toMatchObject({ address: 'Polna 1', description: 'Osoba w środku' });
  });

  it('sends no push for a closed alarm', async () => {
    await (await receiveAlarm({ externalId: 'a' })).close();
    expect((await postMessage({ externalId: 'a', text: TEXT })).json().outcome).toBe('closed');
    expect(await countPushes()).toBe(1);
  });

  it('sends a push when a test alarm had the same externalId', async () => {
    await postMessage({ externalId: 'a', isTest: true });
    await postMessage({ externalId: 'a', text: TEXT });
    expect(await countPushes()).toBe(2);
  });

  it('is merged with identical text that arrives in parallel', async () => {
    await Promise.all([1, 2, 3].map(() => postMessage(TEXT, 'text/plain')));
    expect(await countPushes()).toBe(1);
  });

  it('is a new alarm when identical text arrives after two minutes', async () => {
    await postMessage(TEXT, 'text/plain');
    server.clock.advanceMinutes(2);
    expect((await postMessage(TEXT, 'text/plain')).json().outcome).toBe('created');
  });

  it('sends a push when the text differs', async () => {
    await postMessage(TEXT, 'text/plain');
    await postMessage(`${TEXT}.`, 'text/plain');
    expect(await countPushes()).toBe(2);
  });
});
