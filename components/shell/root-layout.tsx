import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDeviceState } from '@/hooks/use-device-state';
import { useTheme, useThemeName } from '@/hooks/use-theme';
import { restorePreferences } from '@/stores/preferences-store';
import { queryClient } from '@/stores/query-client';
import { restoreSession } from '@/stores/session-store';
import { RootFeedback } from './root-feedback';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [isRestored, setIsRestored] = useState(false);
  const [isDark, { background }] = [useThemeName() === 'dark', useTheme()];
  useDeviceState();

  useEffect(() => {
    // Unreadable storage leads to the sign-in screen, not to an endless splash screen.
    void Promise.allSettled([restoreSession(), restorePreferences()]).then(() => {
      setIsRestored(true);
      SplashScreen.hide();
    });
  }, []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(background), [background]);

  if (!isRestored) return null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <Stack screenOptions={{ headerShown: false, title: '', animation: 'fade' }} />
            <RootFeedback />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
