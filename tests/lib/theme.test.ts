import { describe, expect, it } from '@jest/globals';
import { PALETTES, TONES } from '@/constants/theme';

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'secondaryText', 'accent', 'danger'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'cardFill'],
  ]),
  ['text', 'selectedSegment'],
  ['onAccent', 'accentFill'],
  ['tabBarInactive', 'tabBar'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s theme', (themeName) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (...colorNames) => {
    const luminances = colorNames.map((name) => getLuminance(PALETTES[themeName][name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
