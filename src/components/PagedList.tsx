import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { ListFooter } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'refreshControl'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Shows the loaded pages of `query` and fetches the next one at the end of the list. */
export function PagedList<Item extends { id: string }>({
  query,
  ...listProps
}: PagedListProps<Item>) {
  // After a failure, only the footer's button retries.
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      ListFooterComponent={<ListFooter query={query} />}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The highlight of a selected row extends into the page's padding.
  list: { marginHorizontal: -spacing.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
});
