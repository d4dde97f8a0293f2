import { coalesceRuns } from '../../lib/coalesce.ts';

/**
 * Runs tasks one at a time, and pauses so that they take at most `budget` (0 to 1) of the time.
 * Keys take turns, each with its latest task, so under load the tasks in between are skipped.
 * `runTask` must not reject.
 */
export class CpuBudgetQueue<Task> {
  private readonly pendingTasks = new Map<string, Task>();
  private readonly drain = coalesceRuns(() => this.runPendingTasks());
  private isStopped = false;
  private endPause?: () => void;

  constructor(
    private readonly budget: number,
    private readonly runTask: (task: Task) => Promise<void>,
  ) {}

  add(key: string, task: Task) {
    if (this.isStopped) return;
    this.pendingTasks.set(key, task);
    void this.drain();
  }

  async stop() {
    this.isStopped = true;
    this.pendingTasks.clear();
    this.endPause?.();
    await this.drain();
  }

  private async runPendingTasks() {
    for (const [key, task] of this.pendingTasks) {
      this.pendingTasks.delete(key);
      const startTime = performance.now();
      await this.runTask(task);
      if (!this.isStopped)
        await this.pause((performance.now() - startTime) * (1 / this.budget - 1));
    }
  }

  private async pause(durationMs: number) {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.endPause = resolve;
      timer = setTimeout(resolve, durationMs);
    });
    clearTimeout(timer);
  }
}
