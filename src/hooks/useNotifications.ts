import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useIsSignedIn } from '@/hooks/useSession';
import {
  fetchNotificationPage,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/services/notificationService';

export const notificationKeys = {
  all: ['notifications'] as const,
  list: ['notifications', 'list'] as const,
  unreadCount: ['notifications', 'unreadCount'] as const,
};

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam }) => fetchNotificationPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useIsSignedIn(),
  });
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: fetchUnreadCount,
    enabled: useIsSignedIn(),
  });
  return query.data ?? 0;
}

/** A failure is silent: the notification stays unread, and its subject opens anyway. */
export function useMarkNotificationRead() {
  return useSaveMutation({
    mutationFn: markNotificationRead,
    invalidates: [notificationKeys.all],
    showsErrorToast: false,
  });
}

export function useMarkAllNotificationsRead() {
  return useSaveMutation({
    mutationFn: markAllNotificationsRead,
    invalidates: [notificationKeys.all],
  });
}
