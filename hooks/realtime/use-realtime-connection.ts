import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RealtimeClient } from '@/lib/realtime/client';
import { getAppServices } from '@/services/app-services';
import { tokenManager } from '@/stores/api';
import { realtimeEvents } from '@/stores/realtime-events';

/** Holds the socket open while the app is in the foreground. */
export function useRealtimeConnection(): void {
  useEffect(() => {
    const client = new RealtimeClient({
      apiUrl: getAppServices().apiUrl,
      getAccessToken: () => tokenManager.getAccessToken(),
      replaceAccessToken: (rejectedToken) => tokenManager.replaceAccessToken(rejectedToken),
      createSocket: (url) => new WebSocket(url),
      onEvent(event) {
        if (event.type === 'ready' || event.type === 'pong') onlineManager.setOnline(true);
        realtimeEvents.emit(event);
      },
    });
    void client.connect();
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) =>
      isFocused ? client.connect() : client.disconnect(),
    );
    const unsubscribeFromNetwork = onlineManager.subscribe(
      (isOnline) => isOnline && focusManager.isFocused() && client.connect(),
    );
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      client.disconnect();
    };
  }, []);
}
