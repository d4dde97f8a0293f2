import fastifyPlugin from 'fastify-plugin';

/** Work that no HTTP request waits for. The shutdown awaits it before it closes the pools. */
class PendingTasks {
  private readonly tasks = new Set<Promise<unknown>>();

  /** Returns a promise that settles like `task`. The caller handles its rejection. */
  track<Result>(task: Promise<Result>) {
    this.tasks.add(task);
    return task.finally(() => this.tasks.delete(task));
  }

  /** Also waits for the tasks that the pending ones start. */
  async waitUntilIdle() {
    while (this.tasks.size > 0) await Promise.allSettled(this.tasks);
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    pendingTasks: PendingTasks;
  }
}

/** Register it directly after the database: `onClose` hooks run in reverse order. */
export const pendingTasksPlugin = fastifyPlugin(async (app) => {
  app.decorate('pendingTasks', new PendingTasks());
  app.addHook('onClose', () => app.pendingTasks.waitUntilIdle());
});
