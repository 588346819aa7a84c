import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type ThemeColors } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences-store';

export function useThemeName(): keyof typeof PALETTES {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function useTheme(): ThemeColors {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
