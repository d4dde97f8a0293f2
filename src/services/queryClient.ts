import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { omitPositions, type AlarmDetail } from '@/models/alarm';
import { isTransientError } from '@/services/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
    },
  });
}

/** Data from before a failed refetch is kept too: it is what the app shows offline. */
function shouldPersistQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  // Every launch restarts `gcTime`, and Android cannot read back a stored value above 2 MB.
  const isExpired = !query.isActive() && Date.now() - dataUpdatedAt > CACHE_MAX_AGE_MS;
  return data !== undefined && query.meta?.persist !== false && !isExpired;
}

/** A phone that is switched off would keep responders' positions after the alarm has closed. */
function toStoredData([resource, kind]: QueryKey, data: unknown): unknown {
  if (resource !== 'alarms') return data;
  if (kind === 'active') return (data as AlarmDetail[]).map(omitPositions);
  return kind === 'detail' ? omitPositions(data as AlarmDetail) : data;
}

function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, data: toStoredData(query.queryKey, query.state.data) },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export function createPersistOptions(
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'zastep.queryCache',
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Erases every query whose key does not start with `public`. */
export function clearPrivateQueries(queryClient: QueryClient): void {
  const predicate = (query: Query) => query.queryKey[0] !== 'public';
  // A removed query keeps its last data in mounted observers, so reset it first.
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    query.reset();
    // A reset restores the query's `initialData`, which is private too.
    query.setState({ data: undefined, status: 'pending' });
  }
  queryClient.removeQueries({ predicate, type: 'inactive' });
  queryClient.getMutationCache().clear();
}
