import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import { openPath } from '@/services/navigation';
import { api } from '@/stores/api';
import { invalidateResources, persistQuery } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => api.get('/notifications', { query: { cursor } }),
    isPersisted: true,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: () => api.get('/notifications/unread-count'),
    persister: persistQuery,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllNotificationsRead() {
  return useActionMutation({ resource: 'notifications', mutationFn: () => api.post('/notifications/read-all') });
}

export function openNotification({ id, target, read }: Schemas['Notification']): void {
  openPath(target);
  if (read) return;
  // Offline, the notification stays unread.
  api.post('/notifications/{id}/read', { path: { id } }).then(
    () => invalidateResources('notifications'),
    () => undefined,
  );
}
