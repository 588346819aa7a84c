import { openNotification } from '@/hooks/notifications/use-notifications';
import { useFeedbackStore } from '@/stores/feedback-store';
import { Toast } from '../shell/toast';
import { IconButton } from '../ui/icon-button';
import { NotificationItem } from './notification-item';

const BANNER_DURATION_MS = 6000;

function hideBanner() {
  useFeedbackStore.setState({ banner: null });
}

/** Mounted once; `showBanner` fills it. It waits for as long as a snackbar or a modal would cover it. */
export function NotificationBanner() {
  const notification = useFeedbackStore((state) => state.banner);
  const isCovered = useFeedbackStore(
    ({ snackbar, confirmation, modalIds }) => snackbar !== null || confirmation !== null || modalIds.length > 0,
  );
  if (!notification || isCovered) return null;
  return (
    <Toast
      key={notification.id}
      announcement={`${notification.title}. ${notification.body}`}
      durationMs={BANNER_DURATION_MS}
      isInteractive
      onTimeout={hideBanner}
    >
      <NotificationItem
        notification={notification}
        onPress={() => {
          hideBanner();
          openNotification(notification);
        }}
        action={<IconButton icon="close" label="Dismiss" color="secondaryText" onPress={hideBanner} />}
      />
    </Toast>
  );
}
