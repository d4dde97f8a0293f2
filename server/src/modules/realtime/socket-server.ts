import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';

export const CLOSE_CODES = {
  shutdown: 1001,
  serverError: 1011,
  unauthenticated: 4401,
  forbidden: 4403,
  authTimeout: 4408,
  limitExceeded: 4429,
};

const MAX_MESSAGE_BYTES = 2048;
const MAX_BUFFERED_BYTES = 512 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;
const DRAIN_TIMEOUT_MS = 2000;

export function isOpen(socket: WebSocket) {
  return socket.readyState === socket.OPEN;
}

/** Keeps the last `maxCount` of `sockets`, because the oldest are the likeliest to be dead. */
export function closeOldestSockets(sockets: WebSocket[], maxCount: number) {
  for (const socket of sockets.slice(0, -maxCount)) socket.close(CLOSE_CODES.limitExceeded);
}

/** Drops a client that does not read: it gets a fresh snapshot when it reconnects. */
export function sendJson(socket: WebSocket, json: string) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json);
}

function startHeartbeat(socket: WebSocket) {
  let isAlive = true;
  socket.on('pong', () => (isAlive = true));
  const timer = setInterval(() => {
    if (!isAlive) return socket.terminate();
    isAlive = false;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('close', () => clearInterval(timer));
}

async function drainSockets(sockets: Set<WebSocket>) {
  const closeEvents = [...sockets].map((socket) => once(socket, 'close'));
  for (const socket of sockets) socket.close(CLOSE_CODES.shutdown);
  const timeout = setTimeout(DRAIN_TIMEOUT_MS, undefined, { ref: false });
  await Promise.race([Promise.allSettled(closeEvents), timeout]);
  for (const socket of sockets) socket.terminate();
}

/** Adds WebSocket routes, with a size limit, a heartbeat and a drain on shutdown. */
export const socketServerPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    preClose: async () => {
      app.websocketServer.close();
      await drainSockets(app.websocketServer.clients);
    },
    // ws has already sent the close code of a protocol error, such as an oversized message.
    errorHandler: (error, socket) => {
      app.log.debug({ err: error }, 'Socket failed');
      socket.close(CLOSE_CODES.serverError);
    },
  });
  app.websocketServer.on('connection', startHeartbeat);
});
