import { router } from 'expo-router';
import { useUnreadNotificationCount } from '@/hooks/notifications/use-notifications';
import { IconButton } from '../ui/icon-button';

export function NotificationBell() {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications"
      label="Notifications"
      color="text"
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
