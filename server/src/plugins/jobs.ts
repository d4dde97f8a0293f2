import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import {
  type JobHelpers,
  Logger,
  makeWorkerUtils,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { createDatabase, type Executor, getPoolTimeouts } from '../database/client.ts';

const WORKER_CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;
const QUERY_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 3000;

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
  /** Lower numbers run first. */
  priority?: number;
  maxAttempts?: number;
}

export interface JobDefinition<Payload> {
  name: string;
  /** The job is stored with the transaction, and runs on any instance after the commit. */
  enqueue(executor: Executor, payload: Payload, options?: JobOptions): Promise<void>;
}

export function defineJob<Payload = object>(
  name: string,
  defaultOptions: JobOptions = {},
): JobDefinition<Payload> {
  return {
    name,
    async enqueue(executor, payload, options) {
      const { runAt, jobKey, priority, maxAttempts } = { ...defaultOptions, ...options };
      await executor.execute(sql`
        select graphile_worker.add_job(
          ${name}, ${JSON.stringify(payload)}::json,
          run_at => ${runAt ?? null}, job_key => ${jobKey ?? null},
          priority => ${priority ?? null}, max_attempts => ${maxAttempts ?? null})`);
    },
  };
}

/** The pool discards a silent connection, and the runner's `LISTEN` connection is mostly silent. */
function startListenerHeartbeat(events: WorkerEvents) {
  events.on('pool:listen:success', ({ client }) => {
    // The runner handles the connection's `error` event itself.
    const sendHeartbeat = () => client.query('select 1').catch(() => undefined);
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    events.once('pool:listen:release', () => clearInterval(timer));
  });
}

class JobRunner {
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private readonly pool;
  private readonly logger = new Logger(() => (level, message) => {
    if (level === 'error') this.log.warn(message);
    else this.log.debug(message);
  });
  private runner?: Runner;
  private workerPoolId?: string;
  private pendingRestart?: Promise<void>;
  private restartTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    connectionString: string,
    private readonly log: FastifyBaseLogger,
  ) {
    this.pool = createDatabase(connectionString, {
      ...getPoolTimeouts(QUERY_TIMEOUT_MS),
      max: 4,
    }).$client;
  }

  get isRunning() {
    return this.runner !== undefined;
  }

  /** A handler that throws is retried with exponential backoff. */
  handle<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload, helpers: JobHelpers) => Promise<unknown>,
  ) {
    this.taskList[job.name] = async (payload, helpers) => {
      try {
        await handler(payload as Payload, helpers);
      } catch (error) {
        this.log.error({ err: error, job: job.name }, 'Job failed');
        throw new Error(`Job ${job.name} failed; see the server log.`, { cause: error });
      }
    };
  }

  /** Runs `job` on one instance at the times of `cronExpression`, in UTC. */
  schedule(job: JobDefinition<object>, cronExpression: string, handler: () => Promise<unknown>) {
    this.handle(job, handler);
    this.crontabLines.push(`${cronExpression} ${job.name} ?max=3&priority=10`);
  }

  async start() {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => (this.workerPoolId = workerPool.id));
    startListenerHeartbeat(events);
    const runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      crontab: this.crontabLines.join('\n'),
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
      logger: this.logger,
      events,
      // Only batched results are retried. A failed unbatched write is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    this.runner = runner;
    // A runner whose first query has failed caches that failure and never takes a job.
    events.once('worker:getJob:error', () => this.stopRunner());
    const scheduleRestart = () => this.scheduleRestart();
    runner.promise.then(scheduleRestart, scheduleRestart);
  }

  /** Deletes the jobs that have used all their attempts. Each failure is in the log. */
  async deleteFailedJobs() {
    const utils = await makeWorkerUtils({ pgPool: this.pool, logger: this.logger });
    try {
      await utils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
    } finally {
      await utils.release();
    }
  }

  async stop() {
    if (this.isStopped) return;
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    await this.pendingRestart;
    await this.stopRunner();
    await this.pool.end();
  }

  private async stopRunner() {
    const { runner } = this;
    this.runner = undefined;
    await runner?.stop().catch((error) => this.log.warn({ err: error }, 'Stopping jobs failed'));
  }

  private scheduleRestart() {
    this.runner = undefined;
    if (this.isStopped) return;
    this.restartTimer = setTimeout(() => (this.pendingRestart = this.restart()), RESTART_DELAY_MS);
  }

  private async restart() {
    try {
      // Jobs that the last runner locked as it lost its connection would wait for four hours.
      const workerIds = [this.workerPoolId];
      await this.pool.query('select graphile_worker.force_unlock_workers($1)', [workerIds]);
      await this.start();
    } catch (error) {
      this.log.warn({ err: error }, 'Restarting the job runner failed');
      this.scheduleRestart();
    }
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    jobs: JobRunner;
  }
}

export const jobsPlugin = fastifyPlugin(async (app) => {
  app.decorate('jobs', new JobRunner(app.config.DATABASE_URL, app.log));
  app.addHook('onClose', () => app.jobs.stop());
});
