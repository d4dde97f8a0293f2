import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { type JobHelpers, Logger, run, type Runner, type TaskList } from 'graphile-worker';
import { createDatabase, type Executor } from '../database/client.ts';

const WORKER_CONCURRENCY = 8;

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

class JobRunner {
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private readonly pool;
  private runner?: Runner;

  constructor(
    connectionString: string,
    private readonly log: FastifyBaseLogger,
  ) {
    this.pool = createDatabase(connectionString, { max: 4 }).$client;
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
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      crontab: this.crontabLines.join('\n'),
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => this.log.debug({ level }, message)),
    });
  }

  async stop() {
    await this.runner?.stop();
    await this.pool.end();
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
