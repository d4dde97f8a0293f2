import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { ApiError, ForbiddenError } from '../../lib/errors.ts';
import { saveOwnResponse } from '../alarms/save-response.ts';
import { findSession } from '../auth/sessions.ts';
import { findActiveMembership } from '../memberships/active-membership.ts';
import { MemberStream } from './member-stream.ts';
import { MessageReader } from './message-reader.ts';
import type { ClientMessage } from './schemas.ts';
import { CLOSE_CODES, isOpen } from './socket-server.ts';
import type { StreamRegistry } from './stream-registry.ts';

/** The incoming side of a socket. Handles its messages in order. */
export class MemberConnection {
  private stream?: MemberStream;
  private queue = Promise.resolve();
  private readonly reader;

  constructor(
    private readonly app: FastifyInstance,
    private readonly registry: StreamRegistry,
    private readonly socket: WebSocket,
    private readonly alarmId?: string,
  ) {
    this.reader = new MessageReader(socket, (message) => this.enqueueMessage(message));
  }

  private enqueueMessage(message?: ClientMessage) {
    const task = this.queue.then(() =>
      this.stream ? this.handleMessage(this.stream, message) : this.authenticate(message),
    );
    this.queue = this.trackTask(task, message);
  }

  private trackTask(task: Promise<void>, message?: ClientMessage) {
    return this.app.pendingTasks.track(task).catch((error) => this.reportError(error, message));
  }

  private async authenticate(message?: ClientMessage) {
    const { app, registry, socket } = this;
    if (message?.type !== 'auth') return socket.close(CLOSE_CODES.unauthenticated);
    if (!isOpen(socket)) return;
    this.reader.cancelAuthTimeout();
    const session = await registry.limitConcurrency(() => findSession(app.database, message.token));
    if (!session) return socket.close(CLOSE_CODES.unauthenticated);
    if (!isOpen(socket)) return;
    this.stream = new MemberStream(app, socket, session, this.alarmId);
    await registry.add(this.stream);
  }

  private async handleMessage(stream: MemberStream, message?: ClientMessage) {
    if (!message || message.type === 'auth') {
      throw new ApiError(400, 'INVALID_MESSAGE', 'The message is malformed or unexpected.');
    }
    if (message.type === 'ping') return stream.send({ type: 'pong' });

    const { app } = this;
    const { session } = stream;
    const alarmId = this.alarmId ?? message.alarmId;
    if (!alarmId) throw new ApiError(400, 'INVALID_MESSAGE', 'alarmId is required.');
    if (message.type === 'position') {
      // Not awaited: a position waits for its batch, and an answer must not wait behind it.
      void this.trackTask(app.positionWriter.write(session, alarmId, message), message);
    } else if (await findActiveMembership(app.database, session.userId, { alarmId })) {
      await saveOwnResponse(app, session, alarmId, message);
    } else {
      throw new ForbiddenError("An active membership in the alarm's brigade is required.");
    }
  }

  private reportError(error: unknown, message?: ClientMessage) {
    if (error instanceof ApiError) {
      const alarmId =
        this.alarmId ?? (message && 'alarmId' in message ? message.alarmId : undefined);
      this.stream?.send({ type: 'error', code: error.code, message: error.message, alarmId });
    } else {
      this.app.log.error({ err: error }, 'Handling a socket message failed');
      this.socket.close(CLOSE_CODES.serverError);
    }
  }
}
