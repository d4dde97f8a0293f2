import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { ExtractBuilder } from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import { createUser } from '../../../dev/server/factories.ts';
import { STATION } from '../alarms/dispatch-fixture.ts';
import { ALARM_TIME, createIncidentFixture } from '../incidents/incident-fixture.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';
import { WAIT_OPTIONS } from '../support/test-socket.ts';
import { expectAlarmsToWork, listDegraded } from './fault-fixture.ts';

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));
const childProcesses: ChildProcess[] = [];
subscribe('child_process', ({ process }) => childProcesses.push(process));

async function killChildProcess(moduleName: string) {
  const child = childProcesses.findLast(({ spawnargs }) => spawnargs.join().includes(moduleName))!;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

async function requestRoute() {
  const user = await createUser(server.database);
  return server.request(user, 'GET', '/route?from=52.02,19&to=52,19');
}

it('alarms work without a routing graph', async () => {
  await expectAlarmsToWork(server);
  expect(await listDegraded(server)).toEqual(['routing']);
});

it('a killed document process fails only its own request', async () => {
  const fixture = await createIncidentFixture(server);
  const trip = (await fixture.recordTrip(ALARM_TIME)).json();
  const requestForm = () => fixture.callApi('GET', `/alarms/${trip.id}/confirmation-form`);
  const processCount = childProcesses.length;

  const interruptedRequest = requestForm();
  await vi.waitUntil(() => childProcesses.length > processCount, WAIT_OPTIONS);
  await killChildProcess('document-process-entry');

  const responses = [await interruptedRequest, await requestForm()];
  expect(responses.map((response) => response.statusCode)).toEqual([500, 200]);
});

describe('with a map', () => {
  beforeAll(async () => {
    const extract = new ExtractBuilder(STATION);
    extract.addWay(parsePoints('0,-500 0,3000'), { highway: 'tertiary', name: 'Północna' });
    await importExtract(server.app.config, extract);
  });

  it('a killed tile process is replaced', async () => {
    await server.request(null, 'GET', '/tiles/base-light/15/18113/10823');
    await killChildProcess('render-main');

    await expectAlarmsToWork(server);

    const response = await server.request(null, 'GET', '/tiles/base-dark/15/18113/10823');
    expect(response.statusCode).toBe(200);
  });

  it('a killed routing process is replaced', async () => {
    await requestRoute();
    await killChildProcess('routing-process-entry');

    await expectAlarmsToWork(server);

    expect((await requestRoute()).statusCode).toBe(200);
  });

  it('alarms work when the graph has vanished from the disk', async () => {
    await requestRoute();
    await rm(path.join(server.app.config.DATA_DIRECTORY, 'routing'), { recursive: true });
    await killChildProcess('routing-process-entry');

    await expectAlarmsToWork(server);

    expect(await listDegraded(server)).toEqual(['routing']);
  });
});
