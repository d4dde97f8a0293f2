import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { AccessKeyRow } from '../access-keys/define-table.ts';
import type { FeedSubscription } from '../realtime/alarm-feeds.ts';
import { sendJson } from '../realtime/socket-server.ts';
import { ApproachCache } from './approach-cache.ts';
import { toDisplayAlarm } from './display-alarm.ts';
import { loadOverview } from './overview.ts';
import { type DisplayMessage, displayMessageSchema } from './schemas.ts';

/** Parsing removes every field that the schema does not name. */
export function serializeMessage(message: DisplayMessage) {
  return JSON.stringify(displayMessageSchema.parse(message));
}

/** The outgoing side of a display's socket. Each message replaces the last one of its type. */
export class DisplayStream {
  private readonly approachCache;
  private readonly subscription: FeedSubscription;
  private isLoaded = false;
  private lastAlarmsJson = '';

  constructor(
    private readonly app: FastifyInstance,
    private readonly socket: WebSocket,
    readonly link: AccessKeyRow,
  ) {
    this.approachCache = new ApproachCache(app, () => this.sendAlarms());
    this.subscription = app.alarmFeeds.subscribe(link.brigadeId, () => this.sendAlarms());
    socket.on('close', this.subscription.unsubscribe);
  }

  async refresh() {
    const { database, clock } = this.app;
    const overview = await loadOverview(database, this.link.brigadeId, clock.now());
    sendJson(this.socket, serializeMessage({ type: 'overview', overview }));
    await this.subscription.waitUntilLoaded();
    this.isLoaded = true;
    this.approachCache.evictIncomplete();
    this.sendAlarms();
  }

  /** Sends nothing when only hidden fields, such as a responder's position, have changed. */
  private sendAlarms() {
    if (!this.isLoaded) return;
    const alarms = this.subscription
      .listAlarms()
      .map((alarm) => toDisplayAlarm(alarm, this.approachCache.getApproach(alarm)));
    if (alarms.length === 0) this.approachCache.clear();

    const json = serializeMessage({ type: 'alarms', alarms });
    if (json !== this.lastAlarmsJson) sendJson(this.socket, json);
    this.lastAlarmsJson = json;
  }
}
