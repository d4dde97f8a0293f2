import type { Config } from './config.ts';
import type { AppDependencies } from './dependencies.ts';
import { systemClock } from './lib/time.ts';
import { createSmtpMailer } from './modules/auth/mailer.ts';
import { createHttpOrthophotoSource } from './modules/tiles/orthophoto/orthophoto-source.ts';

export function createProductionDependencies(config: Config): AppDependencies {
  return {
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushGateway: { send: () => Promise.reject(new Error('No push relay client exists yet.')) },
    orthophotoSource: createHttpOrthophotoSource(config.ORTHOPHOTO_URL),
  };
}
