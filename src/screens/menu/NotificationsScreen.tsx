import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import {
  BackHeader,
  Divider,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  useRefreshControl,
} from '@/components/ui';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/useNotifications';

import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const refreshControl = useRefreshControl(query.refetch);

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon={faCheckDouble}
      label={t('menu.notifications.markAllRead')}
      onPress={() => markAllRead.mutate()}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('menu.notifications.title')} actions={markAllButton} />}
      scroll={false}
    >
      <QueryView
        query={query}
        isEmpty={(notifications) => notifications.length === 0}
        empty={
          <EmptyState
            icon={faBell}
            title={t('menu.notifications.emptyTitle')}
            message={t('menu.notifications.emptyMessage')}
          />
        }
      >
        {() => (
          <PagedList
            query={query}
            refreshControl={refreshControl}
            renderItem={({ item }) => <NotificationRow notification={item} />}
            ItemSeparatorComponent={Divider}
          />
        )}
      </QueryView>
    </Screen>
  );
}
