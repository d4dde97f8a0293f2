import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { alarmChangedEvent, participantsChangedEvent } from '../alarms/events.ts';
import type { AlarmDetail } from '../alarms/schemas.ts';
import { membershipChangedEvent } from '../memberships/events.ts';
import { BrigadeFeed, type FeedListener } from './brigade-feed.ts';

const TICK_INTERVAL_MS = 1000;

export interface FeedSubscription {
  /** Await this before `listAlarms`, and ignore the events that arrive until then. */
  waitUntilLoaded(): Promise<void>;
  /** The active alarms, newest first. Every later event applies to this snapshot. */
  listAlarms(): AlarmDetail[];
  unsubscribe(): void;
}

/** Keeps a feed for each brigade that has a listener on this instance. */
class AlarmFeeds {
  private readonly feeds = new Map<string, BrigadeFeed>();
  private tickTimer?: NodeJS.Timeout;

  constructor(private readonly app: FastifyInstance) {}

  subscribe(brigadeId: string, listener: FeedListener): FeedSubscription {
    const feed = this.feeds.get(brigadeId) ?? new BrigadeFeed(this.app, brigadeId);
    this.feeds.set(brigadeId, feed);
    feed.listeners.add(listener);
    return {
      waitUntilLoaded: feed.refresh,
      listAlarms: () => feed.listAlarms(),
      unsubscribe: () => {
        const wasListening = feed.listeners.delete(listener);
        if (wasListening && feed.listeners.size === 0) this.feeds.delete(brigadeId);
      },
    };
  }

  start() {
    const { events, clock } = this.app;
    const reload = ({ brigadeId }: { brigadeId: string }) => this.feeds.get(brigadeId)?.reload();
    events.subscribe(alarmChangedEvent, reload);
    events.subscribe(membershipChangedEvent, reload);
    events.subscribe(listenerReconnectedEvent, () => this.feeds.forEach((feed) => feed.reload()));
    events.subscribe(participantsChangedEvent, (keys) => {
      for (const key of keys) this.feeds.get(key.brigadeId)?.reloadParticipant(key);
    });
    this.tickTimer = setInterval(() => {
      const now = clock.now();
      for (const feed of this.feeds.values()) feed.tick(now);
    }, TICK_INTERVAL_MS);
  }

  stop() {
    clearInterval(this.tickTimer);
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    alarmFeeds: AlarmFeeds;
  }
}

export const alarmFeedsPlugin = fastifyPlugin(async (app) => {
  app.decorate('alarmFeeds', new AlarmFeeds(app));
  app.addHook('onListen', async () => app.alarmFeeds.start());
  app.addHook('onClose', async () => app.alarmFeeds.stop());
});
