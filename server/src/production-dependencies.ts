import type { Config } from './config.ts';
import type { AppDependencies } from './dependencies.ts';
import { systemClock } from './lib/time.ts';
import { createSmtpMailer } from './modules/auth/mailer.ts';
import { createGorushGateway } from './modules/push/gorush-gateway.ts';
import { createHttpOrthophotoSource } from './modules/tiles/orthophoto/orthophoto-source.ts';

export function createProductionDependencies(config: Config): AppDependencies {
  return {
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushGateway: createGorushGateway(config, systemClock),
    orthophotoSource: createHttpOrthophotoSource(config.ORTHOPHOTO_URL),
  };
}
