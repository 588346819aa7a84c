import type { Schemas } from '@/lib/api/types';
import { createEmitter } from '@/lib/emitter';
import type { PushGateway } from '@/services/app-services';
import { realtimeEvents } from '@/stores/realtime-events';

/** Delivers each `notification.new` socket event as a push. `simulateOpen` stands for a tap in the system tray. */
export function createFakePushGateway(permissionStatus: 'granted' | 'denied') {
  const opens = createEmitter<Schemas['Notification']>();
  const gateway: PushGateway = {
    register: async () => permissionStatus,
    onReceive: (listener) =>
      realtimeEvents.subscribe((event) => {
        if (permissionStatus === 'granted' && event.type === 'notification.new') listener(event.notification);
      }),
    onOpen: opens.subscribe,
  };
  return { ...gateway, simulateOpen: opens.emit };
}
