/**
 * Returns a function that runs `task` without overlap. Calls made during a run share one further
 * run, so each call settles with a run that started after it.
 */
export function coalesceRuns(task: () => Promise<void>) {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;
  const startRun = () => {
    isRunQueued = false;
    return task();
  };
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
