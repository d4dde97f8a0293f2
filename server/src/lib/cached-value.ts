/** Loads a value on first use. Concurrent callers share one load, and a failed load is not kept. */
export function createCachedValue<Value>(load: () => Promise<Value>) {
  let promise: Promise<Value> | undefined;
  const clear = () => {
    promise = undefined;
  };
  const get = () => {
    promise ??= load().catch((error: unknown) => {
      clear();
      throw error;
    });
    return promise;
  };
  return { get, clear };
}
