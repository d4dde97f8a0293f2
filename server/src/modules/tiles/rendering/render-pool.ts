import { availableParallelism } from 'node:os';
import { ApiError } from '../../../lib/errors.ts';
import type { RenderRequest } from './messages.ts';
import { RenderProcess } from './render-process.ts';

interface RenderPoolOptions {
  processCount?: number;
  maxQueueLength?: number;
}

interface QueuedRender {
  isCancelled: () => boolean;
  resolve: (renderProcess: RenderProcess) => void;
  reject: (error: ApiError) => void;
}

/** Half of the cores stay free for alarms and for the database. */
const DEFAULT_PROCESS_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));
const DEFAULT_MAX_QUEUE_LENGTH = 128;

export class RenderPool {
  /** False while the latest render has failed. */
  isHealthy = true;
  private readonly processes: RenderProcess[];
  private readonly idleProcesses: RenderProcess[];
  private readonly queue = new Set<QueuedRender>();
  private readonly maxQueueLength: number;
  private isStopped = false;

  constructor(databaseUrl: string, options: RenderPoolOptions = {}) {
    const { processCount = DEFAULT_PROCESS_COUNT } = options;
    this.processes = Array.from({ length: processCount }, () => new RenderProcess(databaseUrl));
    this.idleProcesses = [...this.processes];
    this.maxQueueLength = options.maxQueueLength ?? DEFAULT_MAX_QUEUE_LENGTH;
  }

  get processIds() {
    return this.processes.flatMap(({ pid }) => pid ?? []);
  }

  /** A queued render rejects once `isCancelled` returns true. A started one always finishes. */
  async render(request: RenderRequest, isCancelled = () => false) {
    const renderProcess = await this.acquireProcess(isCancelled);
    const attemptRender = async () => {
      if (this.isStopped) throw new ApiError(503, 'SERVICE_UNAVAILABLE', 'Rendering has stopped.');
      return renderProcess.render(request);
    };
    try {
      // The first render after a process has died or the database has restarted fails once.
      const images = await attemptRender().catch(attemptRender);
      this.isHealthy = true;
      return images;
    } catch (error) {
      this.isHealthy = false;
      throw error;
    } finally {
      this.releaseProcess(renderProcess);
    }
  }

  async stop() {
    this.isStopped = true;
    await Promise.all(this.processes.map((renderProcess) => renderProcess.stop()));
  }

  /** Takes the most recently used process, so that the others start only under load. */
  private async acquireProcess(isCancelled: () => boolean) {
    const idleProcess = this.idleProcesses.pop();
    if (idleProcess) return idleProcess;
    this.rejectCancelledRenders();
    if (this.queue.size >= this.maxQueueLength) {
      throw new ApiError(503, 'RENDER_QUEUE_FULL', 'Too many tiles are waiting to be rendered.');
    }
    return new Promise<RenderProcess>((resolve, reject) => {
      this.queue.add({ isCancelled, resolve, reject });
    });
  }

  private releaseProcess(renderProcess: RenderProcess) {
    this.rejectCancelledRenders();
    const [nextRender] = this.queue;
    if (nextRender) {
      this.queue.delete(nextRender);
      nextRender.resolve(renderProcess);
    } else {
      this.idleProcesses.push(renderProcess);
    }
  }

  /** A map that zooms or pans aborts its requests. Their renders must not delay the new view. */
  private rejectCancelledRenders() {
    for (const render of this.queue) {
      if (!render.isCancelled()) continue;
      this.queue.delete(render);
      render.reject(new ApiError(503, 'RENDER_CANCELLED', 'No client is waiting for the tile.'));
    }
  }
}
