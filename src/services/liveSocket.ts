import '@/services/messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import { getApiUrl } from '@/constants/config';

const PING_INTERVAL_MS = 15_000;
const PONG_TIMEOUT_MS = 6000;
const REFUSAL_CLOSE_CODES = [4401, 4403];

interface LiveSocketOptions<Message> {
  path: string;
  token: string;
  onMessage(message: Message): void;
  onDisconnect(): void;
  /** The server refused the token, so the socket does not reconnect. */
  onRefusal(): void;
}

/** An authenticated JSON socket that reconnects with backoff and detects a dead connection. */
export function openLiveSocket<Message>(options: LiveSocketOptions<Message>) {
  const socket = new ReconnectingWebSocket(
    getApiUrl().replace(/^http/, 'ws') + options.path,
    null,
    {
      // The random part keeps all phones from reconnecting at once after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1500,
      maxReconnectionDelay: 15_000,
      reconnectionDelayGrowFactor: 1.6,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: ({ code }) => !REFUSAL_CLOSE_CODES.includes(code),
    },
  );
  let pongTimer: ReturnType<typeof setTimeout> | undefined;

  const send = (message: object) => socket.send(JSON.stringify(message));

  function clearPongTimer() {
    clearTimeout(pongTimer);
    pongTimer = undefined;
  }

  function sendPing(): boolean {
    const isOpen = send({ type: 'ping' });
    if (isOpen) pongTimer ??= setTimeout(() => socket.reconnect(), PONG_TIMEOUT_MS);
    return isOpen;
  }

  socket.onopen = () => send({ type: 'auth', token: options.token });
  socket.onmessage = ({ data }) => {
    clearPongTimer();
    options.onMessage(JSON.parse(data));
  };
  socket.onclose = ({ code }) => {
    clearPongTimer();
    options.onDisconnect();
    if (REFUSAL_CLOSE_CODES.includes(code)) options.onRefusal();
  };
  const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);

  return {
    /** Returns false, and drops the message, when the socket is not open. */
    send,
    /** Tests the connection now instead of at the next interval. Returns false when it is not open. */
    checkConnection: sendPing,
    close() {
      clearInterval(pingTimer);
      clearPongTimer();
      socket.close();
      options.onDisconnect();
    },
  };
}
