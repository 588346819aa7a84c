import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { getAppServices } from '@/services/app-services';

const THEME_KEY = 'preferences:theme';
const themePreferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type ThemePreference = z.output<typeof themePreferenceSchema>;

export const usePreferencesStore = create<{ theme: ThemePreference }>(() => ({ theme: 'system' }));

export async function restorePreferences(): Promise<void> {
  applyTheme(themePreferenceSchema.parse(await AsyncStorage.getItem(THEME_KEY)));
}

export async function setThemePreference(theme: ThemePreference): Promise<void> {
  applyTheme(theme);
  await AsyncStorage.setItem(THEME_KEY, theme);
}

function applyTheme(theme: ThemePreference): void {
  getAppServices().setColorScheme(theme);
  usePreferencesStore.setState({ theme });
}
