import { queryOptions } from '@tanstack/react-query';

import type { TileStore } from '@/services/device/tileStore';

const STALE_TIME_MS = 60 * 60 * 1000;
const GC_TIME_MS = 10 * 60 * 1000;

export function getStoredQueryKey(path: string) {
  return ['public', 'stored', path] as const;
}

async function readStoredData<Data>(tileStore: TileStore, path: string): Promise<Data | null> {
  try {
    const text = await tileStore.readText(path);
    return text === null ? null : (JSON.parse(text) as Data);
  } catch {
    // A file that was cut short is a cache miss.
    return null;
  }
}

/**
 * A query that persists in the `TileStore` instead of the size-limited query cache. It shows the
 * stored copy at once, and keeps it when the request fails.
 */
export function createStoredQueryOptions<Data>(
  tileStore: TileStore,
  path: string,
  fetchData: () => Promise<Data>,
) {
  return queryOptions({
    queryKey: getStoredQueryKey(path),
    networkMode: 'offlineFirst',
    staleTime: STALE_TIME_MS,
    gcTime: GC_TIME_MS,
    meta: { persist: false },
    async queryFn({ client, queryKey }) {
      if (client.getQueryData(queryKey) === undefined) {
        const storedData = await readStoredData<Data>(tileStore, path);
        if (storedData !== null) client.setQueryData(queryKey, storedData, { updatedAt: 0 });
      }
      const data = await fetchData();
      // A full disk must not hide data that has arrived.
      await tileStore.writeText(path, JSON.stringify(data)).catch(() => undefined);
      return data;
    },
  });
}
