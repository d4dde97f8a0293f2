import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { alarmChangedEvent } from '../../src/modules/alarms/events.ts';
import { createDispatchFixture } from '../alarms/dispatch-fixture.ts';
import { TestServer, useTestServer } from '../support/test-server.ts';
import { TestSocket } from '../support/test-socket.ts';
import { lockTable } from './fault-fixture.ts';

/** An instance that does not wait for its reads closes its pools within this time. */
const SHUTDOWN_DURATION_MS = 500;

const server = useTestServer();

async function startLoggingInstance() {
  const { DATABASE_URL, DATA_DIRECTORY } = server.app.config;
  const errorLines: string[] = [];
  const instance = await new TestServer().start({
    environment: { DATABASE_URL, DATA_DIRECTORY },
    dependencies: { logDestination: { write: (line) => void errorLines.push(line) } },
  });
  return { instance, errorLines };
}

async function stopDuringRead(instance: TestServer, lock: Awaited<ReturnType<typeof lockTable>>) {
  await lock.waitUntilContended();
  const shutdown = instance.stop();
  await sleep(SHUTDOWN_DURATION_MS);
  await lock.release();
  await shutdown;
}

it("finishes a station display's refresh before it closes the pools", async () => {
  const { instance, errorLines } = await startLoggingInstance();
  const { brigade, commander } = await createDispatchFixture(server);
  const linksPath = `/brigades/${brigade.id}/display-links`;
  const { key } = (await server.request(commander, 'POST', linksPath, { name: 'TV' })).json();
  const lock = await lockTable(server, 'board_items');
  await TestSocket.openDisplay(instance.url, key);

  await stopDuringRead(instance, lock);

  expect(errorLines).toEqual([]);
});

it("finishes an alarm feed's reload before it closes the pools", async () => {
  const { instance, errorLines } = await startLoggingInstance();
  const unit = await createDispatchFixture(server);
  await unit.startAlarm();
  await TestSocket.connect(instance.url, unit.commander);
  const lock = await lockTable(server, 'function_marks');
  await alarmChangedEvent.publish(server.database, { brigadeId: unit.brigade.id });

  await stopDuringRead(instance, lock);

  expect(errorLines).toEqual([]);
});
