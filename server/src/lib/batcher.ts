import DataLoader from 'dataloader';

/**
 * Returns a function that processes one item: at once when idle, and under load together with the
 * items of the next `minIntervalMs`. `processBatch` returns a result or an error for each item.
 */
export function createBatcher<Item, Result>(
  minIntervalMs: number,
  processBatch: (items: readonly Item[]) => Promise<readonly (Result | Error)[]>,
) {
  let nextBatchTime = 0;
  const loader = new DataLoader(
    (items: readonly Item[]) => {
      nextBatchTime = performance.now() + minIntervalMs;
      return processBatch(items);
    },
    {
      cache: false,
      batchScheduleFn(dispatch) {
        const delayMs = nextBatchTime - performance.now();
        if (delayMs > 0) setTimeout(dispatch, delayMs);
        else setImmediate(dispatch);
      },
    },
  );
  return (item: Item) => loader.load(item);
}
