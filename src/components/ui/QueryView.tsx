import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { isAccessLost } from '@/services/apiError';

import { useReportUpdateTime } from './dataUpdateTimes';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { OfflineState } from './OfflineState';
import { UpdateTime } from './UpdateTime';

interface QueryState<Data> extends Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError'> {
  data: Data | undefined;
  dataUpdatedAt?: number;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Shows a failure as a notice, for a query that fills only a small part of the screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible when a refetch fails, unless the user may no longer see it. */
export function QueryView<Data>({
  query,
  isEmpty,
  empty,
  isCompact,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Read only for outdated data: once it has been read, every update renders the query's owner.
  const updatedAt = !isOnline || query.isRefetchError ? (query.dataUpdatedAt ?? 0) : 0;
  useReportUpdateTime(updatedAt);
  const retry = () => void query.refetch();
  const errorState = <ErrorState error={query.error} onRetry={retry} isCompact={isCompact} />;

  if (isAccessLost(query.error)) return errorState;
  if (query.data === undefined) {
    if (!isOnline) return <OfflineState isCompact={isCompact} />;
    if (query.error && !query.isFetching) return errorState;
    return <LoadingState />;
  }

  return (
    <>
      {isOnline && query.isRefetchError && (
        <Notice
          tone="warning"
          message={t('ui.refreshFailed')}
          action={{ label: t('ui.refresh'), onPress: retry }}
        >
          {updatedAt > 0 && <UpdateTime time={updatedAt} tone="warning" />}
        </Notice>
      )}
      {isEmpty?.(query.data) ? empty : children(query.data)}
    </>
  );
}
