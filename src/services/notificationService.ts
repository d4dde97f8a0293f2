import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export async function fetchNotificationPage(cursor: string | undefined) {
  return (
    await httpClient.get<ApiSchema<'NotificationPage'>>('/notifications', { params: { cursor } })
  ).data;
}

export async function fetchUnreadCount(): Promise<number> {
  return (await httpClient.get<ApiSchema<'UnreadCount'>>('/notifications/unread-count')).data
    .unreadCount;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await httpClient.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(): Promise<void> {
  await httpClient.post('/notifications/read-all');
}
