import type { WebSocket } from '@fastify/websocket';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { findAccessKey } from '../access-keys/access-keys.ts';
import { MessageReader } from '../realtime/message-reader.ts';
import type { ClientMessage } from '../realtime/schemas.ts';
import { CLOSE_CODES, isOpen, sendJson } from '../realtime/socket-server.ts';
import { DisplayStream, serializeMessage } from './display-stream.ts';
import { displayLinks } from './tables.ts';

/** The incoming side of a display's socket. It accepts the link's key and pings, nothing else. */
export class DisplayConnection {
  private key?: string;
  private stream?: DisplayStream;
  private readonly reader;

  constructor(
    private readonly app: FastifyInstance,
    readonly socket: WebSocket,
    private readonly onAuthenticated: () => void,
  ) {
    this.reader = new MessageReader(socket, (message) => this.handleMessage(message));
  }

  get link() {
    return this.stream?.link;
  }

  /** Checks the link again and sends the current data. Closes the socket when either fails. */
  async refresh() {
    const { app, socket, key } = this;
    if (key === undefined || !isOpen(socket)) return;
    try {
      const link = await findAccessKey(app.database, displayLinks, key);
      if (!link) return socket.close(CLOSE_CODES.unauthenticated);
      if (!link.isActive) return socket.close(CLOSE_CODES.forbidden);
      if (!isOpen(socket)) return;
      this.stream ??= new DisplayStream(app, socket, link);
      await this.stream.refresh();
      await app.database
        .update(displayLinks)
        .set({ lastUsedAt: app.clock.now() })
        .where(eq(displayLinks.id, link.id));
    } catch (error) {
      app.log.error({ err: error }, 'Refreshing a display failed');
      socket.close(CLOSE_CODES.serverError);
    }
  }

  private handleMessage(message?: ClientMessage) {
    if (this.key === undefined && message?.type === 'auth') {
      this.key = message.token;
      this.reader.cancelAuthTimeout();
      this.onAuthenticated();
    } else if (this.key !== undefined && message?.type === 'ping') {
      sendJson(this.socket, serializeMessage({ type: 'pong' }));
    } else {
      this.socket.close(CLOSE_CODES.unauthenticated);
    }
  }
}
