import type { DestinationStream } from 'pino';
import type { Config } from './config.ts';
import type { Clock } from './lib/time.ts';
import type { Mailer } from './modules/auth/mailer.ts';
import type { PushGateway } from './modules/push/push-gateway.ts';
import type { OrthophotoSource } from './modules/tiles/orthophoto/orthophoto-source.ts';

export interface AppDependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  orthophotoSource: OrthophotoSource;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    clock: Clock;
    mailer: Mailer;
    pushGateway: PushGateway;
    orthophotoSource: OrthophotoSource;
  }
}
