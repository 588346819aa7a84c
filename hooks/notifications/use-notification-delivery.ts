import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Resource } from '@/lib/api/resources';
import type { Schemas } from '@/lib/api/types';
import { getAppServices } from '@/services/app-services';
import { showBanner } from '@/stores/feedback-store';
import { invalidateResources } from '@/stores/query-client';
import { useAccount } from '../auth/use-account';
import { useRealtimeEvent } from '../realtime/use-realtime-event';
import { openNotification } from './use-notifications';

type Notification = Schemas['Notification'];

/** What may have changed on the server when a notification of each category arrives. */
const CHANGED_RESOURCES: Record<Notification['category'], Resource[]> = {
  schedule: ['jobs', 'appointments'],
  callout: ['callouts'],
  request: ['leaveRequests', 'reservations', 'incidents'],
  decision: ['leaveRequests', 'reservations', 'timesheets', 'incidents'],
  reminder: ['reservations'],
  message: [],
  news: ['articles'],
  safety: ['incidents', 'jobs'],
};

/** Refreshes what a notification concerns, and presents it through the PushGateway or else as the in-app banner. */
export function useNotificationDelivery(): void {
  const pathname = usePathname();
  const presentNotification = (notification: Notification) => {
    const isThreadOnScreen = notification.category === 'message' && notification.target === pathname;
    if (!isThreadOnScreen) showBanner(notification);
  };
  const isPushGranted = usePushGateway(presentNotification);

  useRealtimeEvent('notification.new', ({ notification }) => {
    void invalidateResources('notifications', ...(CHANGED_RESOURCES[notification.category] ?? []));
    if (!isPushGranted) presentNotification(notification);
  });

  // The screens load their data as the first connection opens; each later one follows a gap.
  const hasConnectedRef = useRef(false);
  useRealtimeEvent('ready', () => {
    if (hasConnectedRef.current) void invalidateResources('notifications', ...Object.values(CHANGED_RESOURCES).flat());
    hasConnectedRef.current = true;
  });
}

/** Returns whether a gateway delivers notifications. */
function usePushGateway(onReceive: (notification: Notification) => void): boolean {
  const employeeId = useAccount().profile.id;
  const [isGranted, setIsGranted] = useState(false);
  const handleReceive = useEffectEvent(onReceive);

  useEffect(() => {
    const { pushGateway } = getAppServices();
    if (!pushGateway) return;
    void pushGateway.register(employeeId).then((status) => setIsGranted(status === 'granted'));
    const unsubscribeFromReceive = pushGateway.onReceive((notification) => handleReceive(notification));
    const unsubscribeFromOpen = pushGateway.onOpen(openNotification);
    return () => {
      unsubscribeFromReceive();
      unsubscribeFromOpen();
    };
  }, [employeeId]);
  return isGranted;
}
