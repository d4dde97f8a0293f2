import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../../../lib/errors.ts';
import type { RenderRequest } from './messages.ts';
import { RenderProcess } from './render-process.ts';

interface RenderPoolOptions {
  processCount?: number;
  maxQueueLength?: number;
}

/** Half of the cores stay free for alarms and for the database. */
const DEFAULT_PROCESS_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));
const DEFAULT_MAX_QUEUE_LENGTH = 128;

export class RenderPool {
  /** False while the latest render has failed. */
  isHealthy = true;
  private readonly processes: RenderProcess[];
  private readonly idleProcesses: RenderProcess[];
  private readonly limit: LimitFunction;
  private readonly maxQueueLength: number;
  private isStopped = false;

  constructor(databaseUrl: string, options: RenderPoolOptions = {}) {
    const { processCount = DEFAULT_PROCESS_COUNT } = options;
    this.processes = Array.from({ length: processCount }, () => new RenderProcess(databaseUrl));
    this.idleProcesses = [...this.processes];
    this.limit = pLimit(processCount);
    this.maxQueueLength = options.maxQueueLength ?? DEFAULT_MAX_QUEUE_LENGTH;
  }

  get processIds() {
    return this.processes.flatMap(({ pid }) => pid ?? []);
  }

  async render(request: RenderRequest) {
    if (this.limit.pendingCount >= this.maxQueueLength) {
      throw new ApiError(503, 'RENDER_QUEUE_FULL', 'Too many tiles are waiting to be rendered.');
    }
    try {
      // The first render after a process has died or the database has restarted fails once.
      const images = await this.limit(() =>
        this.renderInIdleProcess(request).catch(() => this.renderInIdleProcess(request)),
      );
      this.isHealthy = true;
      return images;
    } catch (error) {
      this.isHealthy = false;
      throw error;
    }
  }

  async stop() {
    this.isStopped = true;
    await Promise.all(this.processes.map((renderProcess) => renderProcess.stop()));
  }

  /** Takes the most recently used process, so that the others start only under load. */
  private async renderInIdleProcess(request: RenderRequest) {
    const renderProcess = this.isStopped ? undefined : this.idleProcesses.pop();
    if (!renderProcess) throw new ApiError(503, 'SERVICE_UNAVAILABLE', 'Rendering has stopped.');
    try {
      return await renderProcess.render(request);
    } finally {
      this.idleProcesses.push(renderProcess);
    }
  }
}
