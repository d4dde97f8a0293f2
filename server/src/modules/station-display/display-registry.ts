import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { accessKeyRevokedEvent } from '../access-keys/access-keys.ts';
import { membershipChangedEvent } from '../memberships/events.ts';
import { CLOSE_CODES, closeOldestSockets } from '../realtime/socket-server.ts';
import { DisplayConnection } from './display-connection.ts';

/** Picks up what publishes no event: names, the board and an expired `unavailableUntil`. */
const REFRESH_INTERVAL_MS = 60_000;
const MAX_SOCKETS_PER_LINK = 10;

/** Keeps thousands of reconnecting displays from taking the whole database pool. */
const MAX_CONCURRENT_REFRESHES = 2;

/** This instance's displays. Applies the events that concern a link to them. */
export class DisplayRegistry {
  private readonly connections = new Set<DisplayConnection>();
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REFRESHES);

  constructor(private readonly app: FastifyInstance) {
    app.events.subscribe(accessKeyRevokedEvent, ({ keyId }) => {
      for (const socket of this.listSockets(keyId)) socket.close(CLOSE_CODES.unauthenticated);
    });
    app.events.subscribe(membershipChangedEvent, ({ brigadeId }) => {
      for (const connection of this.connections) {
        if (connection.link?.brigadeId === brigadeId) void this.refresh(connection);
      }
    });
    app.events.subscribe(listenerReconnectedEvent, () => {
      for (const connection of this.connections) void this.refresh(connection);
    });
  }

  add(socket: WebSocket) {
    const connection = new DisplayConnection(this.app, socket, () => this.start(connection));
    const timer = setInterval(() => this.refresh(connection), REFRESH_INTERVAL_MS);
    this.connections.add(connection);
    socket.on('close', () => {
      clearInterval(timer);
      this.connections.delete(connection);
    });
  }

  private async start(connection: DisplayConnection) {
    await this.refresh(connection);
    if (!connection.link) return;
    closeOldestSockets(this.listSockets(connection.link.id), MAX_SOCKETS_PER_LINK);
  }

  private refresh(connection: DisplayConnection) {
    return this.app.pendingTasks.track(this.limitConcurrency(() => connection.refresh()));
  }

  private listSockets(linkId: string) {
    return [...this.connections]
      .filter(({ link }) => link?.id === linkId)
      .map(({ socket }) => socket);
  }
}
