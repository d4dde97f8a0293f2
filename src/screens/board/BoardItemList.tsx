import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import { EmptyState, OfflineEditNotice, QueryView, useRefreshControl } from '@/components/ui';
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
      {() => (
        <>
          <OfflineEditNotice />
          <PagedList
            query={query}
            refreshControl={refreshControl}
            renderItem={({ item }) => <BoardItemCard item={item} />}
            ListEmptyComponent={emptyState}
          />
        </>
      )}
    </QueryView>
  );
}
