import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getAppServices } from '@/services/app-services';
import { updateClock } from '@/stores/clock-store';

const CLOCK_INTERVAL_MS = 30_000;

/** Feeds the network state to `onlineManager`, the foreground state to `focusManager`, and the time to the clock store. */
export function useDeviceState(): void {
  useEffect(() => {
    // NetInfo would otherwise probe a Google host.
    NetInfo.configure({
      reachabilityUrl: `${getAppServices().apiUrl}/health`,
      reachabilityTest: async (response) => response.ok,
    });
    return NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  }, []);

  useEffect(() => {
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      updateClock();
      focusManager.setFocused(state !== 'background');
    });
    return () => {
      clearInterval(clockTimer);
      subscription.remove();
    };
  }, []);
}
