import type { WebSocket } from '@fastify/websocket';
import { type ClientMessage, clientMessageSchema } from './schemas.ts';
import { CLOSE_CODES, isOpen } from './socket-server.ts';

const AUTH_TIMEOUT_MS = 10_000;
const RATE_LIMIT = { maxMessageCount: 50, windowMs: 10_000 };

function parseMessage(text: string) {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Parses a socket's messages. Closes a socket that sends too many, or no credential in time. */
export class MessageReader {
  private rateWindow = { endTime: 0, messageCount: 0 };
  private readonly authTimer;

  /** `onMessage` receives undefined for a malformed message. */
  constructor(socket: WebSocket, onMessage: (message?: ClientMessage) => void) {
    this.authTimer = setTimeout(() => socket.close(CLOSE_CODES.authTimeout), AUTH_TIMEOUT_MS);
    socket.on('close', () => this.cancelAuthTimeout());
    socket.on('message', (data) => {
      if (!isOpen(socket)) return;
      if (this.countMessage()) onMessage(parseMessage(String(data)));
      else socket.close(CLOSE_CODES.limitExceeded);
    });
  }

  cancelAuthTimeout() {
    clearTimeout(this.authTimer);
  }

  /** Returns false when the message exceeds the rate limit. */
  private countMessage() {
    const time = performance.now();
    if (time >= this.rateWindow.endTime) {
      this.rateWindow = { endTime: time + RATE_LIMIT.windowMs, messageCount: 0 };
    }
    return ++this.rateWindow.messageCount <= RATE_LIMIT.maxMessageCount;
  }
}
