import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Schemas } from '@/lib/api/types';
import { IconTile } from '../ui/icon-tile';
import { ListItem, type ListItemProps } from '../ui/list-item';

type Notification = Schemas['Notification'];

const CATEGORY_APPEARANCES: Record<Notification['category'], { icon: IconName; tone: Tone }> = {
  schedule: { icon: 'event', tone: 'accent' },
  callout: { icon: 'photo-camera', tone: 'accent' },
  request: { icon: 'inbox', tone: 'warning' },
  decision: { icon: 'fact-check', tone: 'info' },
  reminder: { icon: 'alarm', tone: 'warning' },
  message: { icon: 'chat-bubble', tone: 'info' },
  news: { icon: 'campaign', tone: 'success' },
  safety: { icon: 'warning', tone: 'danger' },
};

export function NotificationItem({
  notification,
  ...props
}: { notification: Notification } & Omit<ListItemProps, 'label'>) {
  const isLargeText = useIsLargeText();
  // A newer server may send a category that this version does not know.
  const appearance = CATEGORY_APPEARANCES[notification.category] ?? CATEGORY_APPEARANCES.news;
  return (
    <ListItem
      leading={!isLargeText && <IconTile {...appearance} />}
      label={notification.title}
      description={notification.body}
      {...props}
    />
  );
}
