import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '@/constants/theme';

/** True when the phone's text size is so large that a row must stack its parts or drop its decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
