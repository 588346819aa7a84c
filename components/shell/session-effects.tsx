import { useAccountRefresh } from '@/hooks/auth/use-account';
import { useCachedClients } from '@/hooks/clients/use-clients';
import { useNotificationDelivery } from '@/hooks/notifications/use-notification-delivery';
import { useRealtimeConnection } from '@/hooks/realtime/use-realtime-connection';
import { CalloutEffects } from '../callouts/callout-effects';
import { MessageEffects } from '../messages/message-effects';
import { ArticleEffects } from '../articles/article-effects';
import { ScheduleEffects } from '../schedule/schedule-effects';

/** What runs for as long as an employee is signed in, whichever screen is open. */
export function SessionEffects() {
  useAccountRefresh();
  useRealtimeConnection();
  useNotificationDelivery();
  useCachedClients();
  return (
    <>
      <CalloutEffects />
      <MessageEffects />
      <ArticleEffects />
      <ScheduleEffects />
    </>
  );
}
