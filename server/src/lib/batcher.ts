import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

/** A batch that waits for a lock or a dead connection holds up the next one only this long. */
const MAX_WAIT_MS = 1000;

function waitUntilSettled(promise: Promise<unknown>) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    const finish = () => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(finish, finish);
  });
}

/**
 * Returns a function that processes one item. An item that finds no batch running starts one.
 * Others wait for its end and for `minIntervalMs` since its start, and then share the next batch,
 * so the cost of an item falls as the load rises. `processBatch` returns a result or an error for
 * each item.
 */
export function createBatcher<Item, Result>(
  minIntervalMs: number,
  processBatch: (items: readonly Item[]) => Promise<readonly (Result | Error)[]>,
) {
  let previousBatch: Promise<unknown> = Promise.resolve();
  function startBatch(items: readonly Item[]) {
    const results = processBatch(items);
    previousBatch = Promise.all([
      waitUntilSettled(results),
      minIntervalMs > 0 && sleep(minIntervalMs),
    ]);
    return results;
  }
  const loader = new DataLoader(startBatch, {
    cache: false,
    batchScheduleFn: (dispatch) => previousBatch.then(() => setImmediate()).then(dispatch),
  });
  return (item: Item) => loader.load(item);
}
