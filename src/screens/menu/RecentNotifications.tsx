import { useTranslation } from 'react-i18next';

import { Badge, Row, RowGroup } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotifications, useUnreadNotificationCount } from '@/hooks/useNotifications';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';

import { NotificationRow } from './NotificationRow';

const RECENT_NOTIFICATION_COUNT = 3;

/** The full list has the loading, error and retry states; this group only names them. */
export function RecentNotifications() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const isOnline = useIsOnline();
  const { data: notifications, isError } = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const title = t('menu.notifications.all');

  function getStateText() {
    if (notifications)
      return notifications.length === 0 ? t('menu.notifications.emptyTitle') : null;
    if (!isOnline) return t('ui.offline.title');
    return isError ? t('ui.loadFailed') : t('ui.loading');
  }

  return (
    <RowGroup title={t('menu.notifications.title')}>
      {notifications?.slice(0, RECENT_NOTIFICATION_COUNT).map((notification) => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
      <Row
        title={title}
        subtitle={getStateText()}
        label={
          unreadCount > 0
            ? `${title}, ${t('menu.notifications.unreadCount', { count: unreadCount })}`
            : undefined
        }
        trailing={<Badge count={unreadCount} />}
        selected={isDetailRoute('Notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
    </RowGroup>
  );
}
