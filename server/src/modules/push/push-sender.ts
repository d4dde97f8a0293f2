import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { createDatabase, type Executor, getPoolTimeouts } from '../../database/client.ts';
import { coalesceRuns } from '../../lib/coalesce.ts';
import { claimDueJobs, deleteJobs, pushQueuedEvent, scheduleRetry } from './push-queue.ts';
import { attemptJobs, type PushResult } from './send-attempt.ts';
import type { PushJob } from './tables.ts';

/** Polling finds retries, expired leases and jobs whose event was missed. */
const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 100;
const MAX_RUNNING_BATCH_COUNT = 64;

type ResultListener = (executor: Executor, results: PushResult[]) => Promise<void>;

class PushSender {
  isRelayAvailable = true;
  private isStopped = false;
  private pollTimer?: NodeJS.Timeout;
  private readonly runningBatches = new Set<Promise<void>>();
  private readonly resultListeners: ResultListener[] = [];
  private readonly startDueJobs = coalesceRuns(() => this.claimAndStartBatches());

  /** A pool of its own, so that an alarm push never queues behind responses and positions. */
  private readonly database;

  constructor(private readonly app: FastifyInstance) {
    this.database = createDatabase(app.config.DATABASE_URL, { ...getPoolTimeouts(), max: 3 });
  }

  /** Listeners run before a job is completed, so a failure in one repeats the attempt. */
  onResults(listener: ResultListener) {
    this.resultListeners.push(listener);
  }

  start() {
    const poll = () => this.startDueJobs().catch((error) => this.logError(error));
    this.app.events.subscribe(pushQueuedEvent, poll);
    this.pollTimer = setInterval(poll, POLL_INTERVAL_MS);
    void poll();
  }

  /** Resolves when every job that is due has been attempted. */
  async flush() {
    await this.startDueJobs();
    await Promise.all(this.runningBatches);
  }

  async stop() {
    if (this.isStopped) return;
    this.isStopped = true;
    clearInterval(this.pollTimer);
    await this.flush().catch((error) => this.logError(error));
    await this.database.$client.end();
  }

  private async claimAndStartBatches() {
    while (!this.isStopped) {
      if (this.runningBatches.size >= MAX_RUNNING_BATCH_COUNT) {
        await Promise.race(this.runningBatches);
      }
      const jobs = await claimDueJobs(this.database, this.app.clock.now(), BATCH_SIZE);
      if (jobs.length === 0) return;
      const batch = this.sendBatch(jobs)
        .catch((error) => this.logError(error))
        .finally(() => this.runningBatches.delete(batch));
      this.runningBatches.add(batch);
      if (jobs.length < BATCH_SIZE) return;
    }
  }

  private async sendBatch(jobs: PushJob[]) {
    const { app, database } = this;
    const { results, wasRelayCalled, relayError } = await attemptJobs(app, database, jobs);
    if (wasRelayCalled) this.isRelayAvailable = !relayError;
    if (relayError) this.logError(relayError);

    for (const listener of this.resultListeners) await listener(database, results);
    const completedJobs = results.filter((result) => !result.shouldRetry).map(({ job }) => job);
    await deleteJobs(database, completedJobs);
    for (const { job, shouldRetry } of results) {
      if (shouldRetry) await scheduleRetry(database, job, app.clock.now());
    }
  }

  private logError(error: unknown) {
    this.app.log.error({ err: error }, 'Sending pushes failed');
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    pushSender: PushSender;
  }
}

export const pushSenderPlugin = fastifyPlugin(async (app) => {
  const pushSender = new PushSender(app);
  app.decorate('pushSender', pushSender);
  app.healthChecks.set('push', () => pushSender.isRelayAvailable);
  app.addHook('onListen', async () => pushSender.start());
  app.addHook('onClose', () => pushSender.stop());
});
