import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { sessionRevokedEvent } from '../auth/sessions.ts';
import { membershipChangedEvent } from '../memberships/events.ts';
import { notificationCreatedEvent } from '../notifications/notify.ts';
import type { MemberStream } from './member-stream.ts';
import type { ServerMessage } from './schemas.ts';
import { CLOSE_CODES, closeOldestSockets } from './socket-server.ts';

const MAX_SOCKETS_PER_USER = 20;

/** Keeps thousands of reconnecting sockets from taking the whole database pool. */
const MAX_CONCURRENT_QUERIES = 4;

/** This instance's authenticated sockets. Applies the events that concern a user to them. */
export class StreamRegistry {
  readonly limitConcurrency = pLimit(MAX_CONCURRENT_QUERIES);
  private readonly streamsByUserId = new Map<string, Set<MemberStream>>();

  constructor(private readonly app: FastifyInstance) {
    app.events.subscribe(sessionRevokedEvent, ({ sessionId }) => {
      for (const { session, socket } of this.listAllStreams()) {
        if (session.id === sessionId) socket.close(CLOSE_CODES.unauthenticated);
      }
    });
    app.events.subscribe(membershipChangedEvent, ({ userId, brigadeId }) => {
      this.sendToUser(userId, { type: 'membership.changed', brigadeId });
      this.streamsByUserId.get(userId)?.forEach((stream) => this.synchronize(stream));
    });
    app.events.subscribe(notificationCreatedEvent, ({ userIds }) => {
      for (const userId of userIds) this.sendToUser(userId, { type: 'notification.created' });
    });
    app.events.subscribe(listenerReconnectedEvent, () => {
      for (const stream of this.listAllStreams()) void this.synchronize(stream);
    });
  }

  add(stream: MemberStream) {
    const { userId } = stream.session;
    const streams = this.streamsByUserId.get(userId) ?? new Set();
    this.streamsByUserId.set(userId, streams.add(stream));
    stream.socket.on('close', () => {
      streams.delete(stream);
      if (streams.size === 0) this.streamsByUserId.delete(userId);
    });
    const sockets = [...streams].map(({ socket }) => socket);
    closeOldestSockets(sockets, MAX_SOCKETS_PER_USER);
    return this.synchronize(stream);
  }

  private listAllStreams() {
    return [...this.streamsByUserId.values()].flatMap((streams) => [...streams]);
  }

  private sendToUser(userId: string, message: ServerMessage) {
    for (const stream of this.streamsByUserId.get(userId) ?? []) {
      if (!stream.alarmId) stream.send(message);
    }
  }

  private async synchronize(stream: MemberStream) {
    stream.suspend();
    try {
      await this.app.pendingTasks.track(this.limitConcurrency(() => stream.synchronize()));
    } catch (error) {
      this.app.log.error({ err: error }, 'Synchronizing a socket failed');
      stream.socket.close(CLOSE_CODES.serverError);
    }
  }
}
