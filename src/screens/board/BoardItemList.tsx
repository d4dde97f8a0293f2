import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, ListFooter, QueryView, useRefreshControl } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBoardItems } from '@/hooks/useBoard';
import { useAppNavigation } from '@/navigation/types';

import { BoardItemCard } from './BoardItemCard';

export function BoardItemList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();
  const query = useBoardItems();
  const refreshControl = useRefreshControl(query.refetch);
  const postAction = {
    label: t('board.form.newTitle'),
    onPress: () => navigation.navigate('BoardItemForm'),
  };
  const emptyState = (
    <EmptyState
      icon={faClipboardList}
      title={t('board.empty.title')}
      message={t('board.empty.message')}
      action={isCommander ? postAction : undefined}
    />
  );

  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <BoardItemCard item={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          contentContainerStyle={styles.content}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<ListFooter query={query} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
