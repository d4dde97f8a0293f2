import type { WebSocket } from '@fastify/websocket';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Session } from '../auth/sessions.ts';
import { sessions } from '../auth/tables.ts';
import { isActiveMembership, selectAlarmBrigadeId } from '../memberships/active-membership.ts';
import { memberships } from '../memberships/tables.ts';
import type { FeedSubscription } from './alarm-feeds.ts';
import { compareNewestFirst } from './brigade-feed.ts';
import type { ServerMessage } from './schemas.ts';
import { CLOSE_CODES, isOpen, sendJson } from './socket-server.ts';

/** The outgoing side of an authenticated socket. Without `alarmId` it covers all brigades. */
export class MemberStream {
  private subscriptions: FeedSubscription[] = [];
  private isSynchronized = false;
  private suspensionCount = 0;

  constructor(
    private readonly app: FastifyInstance,
    readonly socket: WebSocket,
    readonly session: Session,
    readonly alarmId?: string,
  ) {
    socket.on('close', () => this.replaceSubscriptions([]));
  }

  send(message: ServerMessage) {
    sendJson(this.socket, JSON.stringify(message));
  }

  /** Withholds all alarm events until `synchronize` has verified the user's access again. */
  suspend() {
    this.isSynchronized = false;
    this.suspensionCount++;
  }

  /** Verifies access, subscribes to the user's brigades and sends the `ready` snapshot. */
  async synchronize() {
    const { socket, alarmId } = this;
    if (!isOpen(socket)) return;
    this.suspend();
    const { suspensionCount } = this;
    const isSuperseded = () => this.suspensionCount !== suspensionCount || !isOpen(socket);

    const rows = await this.listSessionBrigades();
    if (isSuperseded()) return;
    const brigadeIds = rows.flatMap((row) => row.brigadeId ?? []);
    if (rows.length === 0) return socket.close(CLOSE_CODES.unauthenticated);
    if (alarmId && brigadeIds.length === 0) return socket.close(CLOSE_CODES.forbidden);

    this.replaceSubscriptions(brigadeIds);
    await Promise.all(this.subscriptions.map((subscription) => subscription.waitUntilLoaded()));
    if (isSuperseded()) return;
    const alarms = this.subscriptions
      .flatMap((subscription) => subscription.listAlarms())
      .filter((alarm) => this.isInScope(alarm.id))
      .sort(compareNewestFirst);
    this.send({ type: 'ready', alarms });
    this.isSynchronized = true;
  }

  private isInScope(alarmId: string) {
    return !this.alarmId || this.alarmId === alarmId;
  }

  /** Returns no row for a revoked session, and one null row for a user without a brigade. */
  private listSessionBrigades() {
    const { database } = this.app;
    const { alarmId } = this;
    const isInScope = alarmId
      ? eq(memberships.brigadeId, selectAlarmBrigadeId(alarmId))
      : undefined;
    return database
      .select({ brigadeId: memberships.brigadeId })
      .from(sessions)
      .leftJoin(
        memberships,
        and(eq(memberships.userId, sessions.userId), isActiveMembership, isInScope),
      )
      .where(eq(sessions.id, this.session.id));
  }

  /** Subscribes before it unsubscribes, so that a feed that stays in use keeps its cache. */
  private replaceSubscriptions(brigadeIds: string[]) {
    const previousSubscriptions = this.subscriptions;
    this.subscriptions = brigadeIds.map((brigadeId) =>
      this.app.alarmFeeds.subscribe(brigadeId, (event, json) => {
        if (this.isSynchronized && this.isInScope(event.alarmId)) sendJson(this.socket, json);
      }),
    );
    for (const subscription of previousSubscriptions) subscription.unsubscribe();
  }
}
