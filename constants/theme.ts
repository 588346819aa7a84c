const sharedColors = {
  accentFill: '#C8460F',
  onAccent: '#FFFFFF',
  textSelection: 'rgba(200, 70, 15, 0.35)',
  switchTrack: '#7C7C82',
  tabBar: '#1C1C1E',
  tabBarInactive: '#A6A6AD',
  scrim: 'rgba(0, 0, 0, 0.6)',
  viewerBackground: '#000000',
  shadow: 'rgba(0, 0, 0, 0.25)',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#F2F2F7',
  cardFill: '#FFFFFF',
  controlFill: '#E5E5EA',
  selectedSegment: '#FFFFFF',
  text: '#14181C',
  secondaryText: '#5A5F66',
  separator: 'rgba(20, 24, 28, 0.1)',
  accent: '#B03C0B',
  accentTint: '#FCE9DF',
  success: '#0B6B49',
  successTint: '#DDF5E9',
  warning: '#7F5200',
  warningTint: '#FDF0D2',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  info: '#0B5F85',
  infoTint: '#DDF1FB',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#000000',
  cardFill: '#1C1C1E',
  controlFill: '#2C2C2E',
  selectedSegment: '#48484A',
  text: '#FFFFFF',
  secondaryText: '#A6A6AD',
  separator: 'rgba(255, 255, 255, 0.1)',
  accent: '#FF8F5E',
  accentTint: '#3A1A0D',
  success: '#62D7A5',
  successTint: '#12382B',
  warning: '#F7C948',
  warningTint: '#3A2E0B',
  danger: '#FF8984',
  dangerTint: '#3F2222',
  info: '#5CC4F2',
  infoTint: '#0F2732',
};

export const PALETTES = { light: lightColors, dark: darkColors };

/** Foreground and background pairs, each with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'controlFill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const;

export type Tone = keyof typeof TONES;

export const TYPOGRAPHY = {
  tabTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  screenTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  cardTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  sectionLabel: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;

export const RADII = {
  bar: 6,
  field: 12,
  button: 14,
  card: 16,
  homeCard: 20,
  sheet: 26,
  tabBar: 28,
  pill: 999,
} as const;

export const SIZES = { touchTarget: 44, control: 52, floatingButton: 56, tabBar: 58 } as const;

/** The largest text scale for labels in a cell of fixed size, such as a tab, a badge or a calendar day. */
export const COMPACT_FONT_SCALE = 1.3;

/** The largest text scale for a card's title, at which it is as large as a screen's. */
export const CARD_TITLE_FONT_SCALE = 1.65;
