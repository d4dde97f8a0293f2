import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { AppDependencies } from './dependencies.ts';
import { getErrorCode, OperatorError } from './lib/errors.ts';
import { createLogger } from './lib/logger.ts';
import { responseWriterPlugin } from './modules/alarms/response-writer.ts';
import { positionWriterPlugin } from './modules/alarms/position-writer.ts';
import { resendSchedulerPlugin } from './modules/alarms/resend-scheduler.ts';
import { modules } from './modules/index.ts';
import { metricsServerPlugin } from './modules/metrics/metrics-server.ts';
import { pushSenderPlugin } from './modules/push/push-sender.ts';
import { alarmFeedsPlugin } from './modules/realtime/alarm-feeds.ts';
import { socketServerPlugin } from './modules/realtime/socket-server.ts';
import { retentionPlugin } from './modules/retention/retention.ts';
import { routerPlugin } from './modules/routing/router.ts';
import { accessPlugin } from './plugins/access.ts';
import { corsPlugin } from './plugins/cors.ts';
import { databasePlugin } from './plugins/database.ts';
import { drainPlugin } from './plugins/drain.ts';
import { errorsPlugin, sendConnectionError, sendError } from './plugins/errors.ts';
import { eventsPlugin } from './plugins/events.ts';
import { healthPlugin } from './plugins/health.ts';
import { jobsPlugin } from './plugins/jobs.ts';
import { openApiPlugin } from './plugins/openapi.ts';
import { pendingTasksPlugin } from './plugins/pending-tasks.ts';
import { rateLimitPlugin } from './plugins/rate-limit.ts';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export type App = FastifyInstance;

/** Opens no connection and starts no process, so the OpenAPI file needs no database. */
export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const { config, clock, mailer, pushGateway, orthophotoSource, logDestination } = dependencies;
  const loggerInstance: FastifyBaseLogger = createLogger(config.LOG_LEVEL, logDestination);
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: config.LOG_LEVEL !== 'debug' }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    // A request that arrives on an open connection during the shutdown may be an alarm.
    return503OnClosing: false,
  });
  app.decorate('config', config);
  app.decorate('clock', clock);
  app.decorate('mailer', mailer);
  app.decorate('pushGateway', pushGateway);
  app.decorate('orthophotoSource', orthophotoSource);

  await app.register(errorsPlugin);
  await app.register(drainPlugin);
  await app.register(corsPlugin);
  await app.register(databasePlugin);
  await app.register(pendingTasksPlugin);
  await app.register(eventsPlugin);
  await app.register(jobsPlugin);
  await app.register(accessPlugin);
  await app.register(rateLimitPlugin);
  await app.register(openApiPlugin);
  await app.register(healthPlugin);
  await app.register(routerPlugin);
  await app.register(pushSenderPlugin);
  await app.register(resendSchedulerPlugin);
  await app.register(responseWriterPlugin);
  await app.register(positionWriterPlugin);
  await app.register(alarmFeedsPlugin);
  await app.register(socketServerPlugin);
  await app.register(metricsServerPlugin);
  await app.register(retentionPlugin);
  await app.register(modules);
  return app;
}

async function startListening(
  server: FastifyInstance,
  host: string,
  port: number,
  settingName: string,
) {
  try {
    return await server.listen({ host, port });
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop the program that uses it, or set ${settingName}.`,
    );
  }
}

/** Starts the event listener, the job runner and the HTTP servers. Returns the API's URL. */
export async function startApp(app: App) {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT = 0 } = app.config;
  await app.ready();
  try {
    await app.events.start();
    await app.jobs.start();
    if (app.metricsServer)
      await startListening(app.metricsServer, METRICS_HOST, METRICS_PORT, 'METRICS_PORT');
    return await startListening(app, HOST, PORT, 'PORT');
  } catch (error) {
    await app.close();
    throw error;
  }
}
