import { once } from 'node:events';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import { sendJson } from '../../src/modules/realtime/socket-server.ts';
import { useTestServer } from '../support/test-server.ts';
import { TestSocket } from '../support/test-socket.ts';

const ABNORMAL_CLOSE_CODE = 1006;

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));
// Fake timers are global: they would also capture the job runner's, which its shutdown awaits.
beforeAll(() => server.app.jobs.stop());
afterEach(() => vi.useRealTimers());

it('closes a socket that sends no auth message within 10 s', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const client = await TestSocket.open(server.url);
  vi.advanceTimersByTime(10_000);
  expect(await client.closeCode).toBe(4408);
});

it('drops a client that misses a pong', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const socket = new WebSocket(`${server.url}/ws`, { autoPong: false });
  await once(socket, 'open');
  vi.advanceTimersByTime(2 * 30_000);
  expect((await once(socket, 'close'))[0]).toBe(ABNORMAL_CLOSE_CODE);
});

it('drops a client that does not read', async () => {
  const connection = once(server.app.websocketServer, 'connection');
  const client = await TestSocket.open(server.url);
  const [serverSocket] = await connection;
  client.socket.pause();

  // 64 MB exceed the kernel's socket buffers.
  const json = JSON.stringify('x'.repeat(1024 * 1024));
  for (let count = 0; count < 64; count++) sendJson(serverSocket, json);
  client.socket.resume();

  expect(await client.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});
