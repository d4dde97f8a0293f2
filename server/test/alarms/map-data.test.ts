import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { ExtractBuilder, toPosition } from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import { lockTable } from '../faults/fault-fixture.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';
import { WAIT_OPTIONS } from '../support/test-socket.ts';
import {
  createAlarmClient,
  createDispatchFixture,
  type DispatchFixture,
  listPushes,
} from './dispatch-fixture.ts';

const ORIGIN = { lat: 52.11, lng: 19.11 };
const server = useTestServer();
let unit: DispatchFixture;

function createVillageExtract() {
  const extract = new ExtractBuilder(ORIGIN);
  for (const path of ['-500,0 0,0 500,0 1000,0', '0,0 0,500 500,500', '500,500 500,0']) {
    extract.addWay(parsePoints(path), { highway: 'tertiary' });
  }
  extract.addNode([0, 200], { place: 'village', name: 'Turbia' });
  extract.addNode([20, 90], { 'addr:place': 'Turbia', 'addr:housenumber': '12' });
  extract.addNode([8, 100], { emergency: 'fire_hydrant', 'fire_hydrant:diameter': '80' });
  extract.addNode([80, 300], { emergency: 'suction_point' });
  return extract;
}

beforeAll(async () => {
  await importExtract(server.app.config, createVillageExtract());
});

beforeEach(async () => {
  unit = await createDispatchFixture(server, ORIGIN);
});

describe('the ETA', () => {
  async function startAlarmWithRoadEta() {
    const alarm = await unit.startAlarm();
    await alarm.respond(unit.member, '15');
    await alarm.sendPosition(unit.member, toPosition(ORIGIN, [900, 0]));
    const hasRoadEta = async () => (await alarm.getResponse(unit.member))?.etaSource === 'road';
    await vi.waitUntil(hasRoadEta, WAIT_OPTIONS);
    return alarm;
  }

  it('is the duration by road, beside the chosen answer', async () => {
    const response = await (await startAlarmWithRoadEta()).getResponse(unit.member);
    expect(response?.choice).toBe('15');
    expect(response?.etaMin).toBeLessThanOrEqual(2);
  });

  it('falls back to the chosen minutes when the position is stale', async () => {
    const alarm = await startAlarmWithRoadEta();
    server.clock.advanceMinutes(2);
    expect(await alarm.getResponse(unit.member)).toMatchObject({ etaMin: 15, etaSource: 'choice' });
  });

  it('falls back to the chosen minutes outside the routing graph', async () => {
    const alarm = await startAlarmWithRoadEta();
    await alarm.sendPosition(unit.member, { lat: 54, lng: 22 });
    await vi.waitFor(async () => {
      expect((await alarm.getResponse(unit.member))?.etaMin).toBe(15);
    }, WAIT_OPTIONS);
  });
});

describe('the nearest hydrants', () => {
  it('are listed by distance from the incident', async () => {
    const alarm = await unit.startAlarm({ type: 'Pożar', ...toPosition(ORIGIN, [80, 280]) });
    const { items } = (await server.request(unit.member, 'GET', `${alarm.url}/hydrants`)).json();
    expect(items).toMatchObject([{ hydrantType: 'suctionPoint' }, { diameterMm: 80 }]);
  });

  it('are empty for an alarm without coordinates', async () => {
    const alarm = await unit.startAlarm({ type: 'Pożar' });
    const response = await server.request(unit.member, 'GET', `${alarm.url}/hydrants`);
    expect(response.json()).toEqual({ items: [] });
  });
});

describe("a commander's alarm", () => {
  const typedAlarm = { type: 'Pożar', address: 'Turbia 12' };

  it('gets an approximate position from an address without coordinates', async () => {
    const alarm = await unit.startAlarm(typedAlarm);
    await expect
      .poll(alarm.getDetail, WAIT_OPTIONS)
      .toMatchObject({ ...typedAlarm, isApproximate: true, lat: expect.closeTo(ORIGIN.lat, 2) });
  });

  it('gets an approximate position from an edited address without coordinates', async () => {
    const alarm = await unit.startAlarm();
    await alarm.edit({ ...typedAlarm, lat: null, lng: null });
    await expect
      .poll(alarm.getDetail, WAIT_OPTIONS)
      .toMatchObject({ isApproximate: true, lat: expect.closeTo(ORIGIN.lat, 2) });
  });

  it('loses its approximate position with the address', async () => {
    const alarm = await unit.startAlarm({ ...typedAlarm, ...ORIGIN, isApproximate: true });
    expect((await alarm.edit({ address: 'Nieznana 1' })).json().lat).toBeNull();
  });

  it('stays without a position that the commander removed', async () => {
    const alarm = await unit.startAlarm({ ...typedAlarm, ...ORIGIN });
    expect((await alarm.edit({ lat: null, lng: null })).json().lat).toBeNull();
  });

  it('keeps the given coordinates', async () => {
    const response = await unit.postAlarm({ ...typedAlarm, lat: 52.2, lng: 19.2 });
    expect(response.json()).toMatchObject({ lat: 52.2, lng: 19.2, isApproximate: false });
  });

  it('is confirmed while the geocoder hangs', async () => {
    const lock = await lockTable(server, 'search_places');
    const response = await unit.postAlarm(typedAlarm);
    await lock.waitUntilContended();
    await lock.release();
    expect(response.statusCode).toBe(201);
  });
});

describe('an intake alarm', () => {
  it('gets an approximate position and keeps its text', async () => {
    const keysUrl = `/brigades/${unit.brigade.id}/intake-keys`;
    const { key } = (await server.request(unit.commander, 'POST', keysUrl, { name: 'SMS' })).json();
    const text = 'POZAR STODOLY TURBIA 99';
    const { id } = (
      await server.request({ token: key }, 'POST', '/intake/alarms', { text })
    ).json();

    const alarm = await createAlarmClient(server, unit.commander, id).getDetail();
    expect(alarm).toMatchObject({
      address: text,
      isApproximate: true,
      lat: expect.closeTo(ORIGIN.lat, 2),
    });
    expect((await listPushes(server, unit.member))[0]?.message).toContain(text);
  });
});
