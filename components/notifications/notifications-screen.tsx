import {
  openNotification,
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/notifications/use-notifications';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Schemas } from '@/lib/api/types';
import { toLocalDate } from '@/lib/dates/time-zone';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { NotificationItem } from './notification-item';

export function NotificationsScreen() {
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const { formatDay } = useFormatters();
  const timeZone = useTimeZone();

  return (
    <ListScreen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      headerRight={
        unreadCount > 0 && (
          <AppButton variant="text" label="Mark all read" isLoading={markAllRead.isPending} onPress={markAllRead.run} />
        )
      }
      query={query}
      getSectionTitle={({ createdAt }) => formatDay(toLocalDate(createdAt, timeZone))}
      empty={{
        icon: 'notifications-none',
        title: 'No notifications yet',
        message: 'New jobs, decisions and company news will show up here.',
      }}
      renderItem={(notification) => <NotificationRow notification={notification} />}
    />
  );
}

function NotificationRow({ notification }: { notification: Schemas['Notification'] }) {
  const [{ formatInstantTime }, isLargeText] = [useFormatters(), useIsLargeText()];
  const status = (
    <>
      <AppText variant="detail" color="secondaryText" isCompact>
        {formatInstantTime(notification.createdAt)}
      </AppText>
      {!notification.read && <StatusTag label="New" tone="accent" />}
    </>
  );
  return (
    <NotificationItem
      notification={notification}
      onPress={() => openNotification(notification)}
      trailing={
        !isLargeText && (
          <Column gap="xs" align="flex-end">
            {status}
          </Column>
        )
      }
    >
      {isLargeText && <Row>{status}</Row>}
    </NotificationItem>
  );
}
