import { FakeWebSocket, installFakeSocket } from '../../test/fakeSocket';
import { openLiveSocket } from './liveSocket';

const listener = { onMessage: jest.fn(), onDisconnect: jest.fn(), onRefusal: jest.fn() };
let liveSocket: ReturnType<typeof openLiveSocket>;
let connection: FakeWebSocket;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  installFakeSocket();
  liveSocket = openLiveSocket({ path: '/ws', token: 'token', ...listener });
  await jest.advanceTimersByTimeAsync(1);
  connection = FakeWebSocket.instances[0]!;
  connection.accept();
});

afterEach(() => {
  liveSocket.close();
  jest.useRealTimers();
});

test('sends the token as the first message and not in the URL', () => {
  expect(connection.url).toBe('wss://zastep.test/ws');
  expect(connection.sentMessages).toEqual([{ type: 'auth', token: 'token' }]);
});

test('keeps a connection that answers its ping', async () => {
  await jest.advanceTimersByTimeAsync(15_000);
  connection.receive({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('replaces a connection that leaves its ping unanswered', async () => {
  await jest.advanceTimersByTimeAsync(25_000);

  expect(listener.onDisconnect).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('waits longer after each failed attempt', async () => {
  const delays = [];
  for (let attempt = 1; attempt <= 3; attempt++) {
    const closedAt = Date.now();
    FakeWebSocket.instances.at(-1)!.closeFromServer(1006);
    while (FakeWebSocket.instances.length === attempt) await jest.advanceTimersByTimeAsync(100);
    delays.push(Date.now() - closedAt);
  }

  expect(delays[1]).toBeGreaterThan(delays[0]!);
  expect(delays[2]).toBeGreaterThan(delays[1]!);
});

test('does not reconnect with a token that the server refused', async () => {
  connection.closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener.onRefusal).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});
