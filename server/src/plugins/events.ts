import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import type { Executor } from '../database/client.ts';

const CHANNEL = 'zastep_events';
const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;

export interface EventDefinition<Payload> {
  name: string;
  /** Every instance receives the event when the transaction commits. The limit is 8,000 bytes. */
  publish(executor: Executor, payload: Payload): Promise<void>;
}

export function defineEvent<Payload>(name: string): EventDefinition<Payload> {
  return {
    name,
    async publish(executor, payload) {
      await executor.execute(
        sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ name, payload })})`,
      );
    },
  };
}

/** Emitted locally after the listener reconnects: events published meanwhile were missed. */
export const listenerReconnectedEvent = defineEvent<undefined>('listener.reconnected');

class EventListener {
  isConnected = false;
  private readonly emitter = new EventEmitter();
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;

  constructor(private readonly app: FastifyInstance) {}

  subscribe<Payload>(event: EventDefinition<Payload>, handler: (payload: Payload) => unknown) {
    this.emitter.on(event.name, async (payload: Payload) => {
      try {
        await this.app.pendingTasks.track(Promise.resolve(handler(payload)));
      } catch (error) {
        this.app.log.error({ err: error, event: event.name }, 'Event handler failed');
      }
    });
  }

  async start() {
    const client = new pg.Client({
      connectionString: this.app.config.DATABASE_URL,
      connectionTimeoutMillis: 5000,
      query_timeout: 5000,
    });
    this.client = client;
    const reconnect = (error: unknown) => this.scheduleReconnect(client, error);
    client.on('error', reconnect);
    client.on('notification', (notification) => {
      const { name, payload } = JSON.parse(notification.payload ?? '{}');
      this.emitter.emit(name, payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      reconnect(error);
    }
    if (this.client !== client) return;
    this.isConnected = true;
    // An idle connection does not notice that its peer is gone.
    this.timer = setInterval(
      () => client.query('select 1').catch(reconnect),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async stop() {
    const { client } = this;
    this.client = undefined;
    this.isConnected = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown) {
    if (this.client !== failedClient) return;
    this.app.log.warn({ err: error }, 'Event listener lost its database connection');
    void this.stop();
    this.timer = setTimeout(async () => {
      await this.start();
      if (this.isConnected) this.emitter.emit(listenerReconnectedEvent.name);
    }, RECONNECT_DELAY_MS);
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    events: EventListener;
  }
}

export const eventsPlugin = fastifyPlugin(async (app) => {
  app.decorate('events', new EventListener(app));
  app.addHook('onClose', () => app.events.stop());
});
