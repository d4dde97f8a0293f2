import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface ListFooterProps {
  query: Pick<UseInfiniteQueryResult, 'isFetchingNextPage' | 'isFetchNextPageError'> & {
    fetchNextPage: () => unknown;
  };
}

export function ListFooter({ query }: ListFooterProps) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="danger"
      message={t('ui.nextPageFailed')}
      action={{ label: t('ui.retry'), onPress: query.fetchNextPage }}
    />
  );
}
