import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';

/** The app icon: two roof slopes under their ridge cap. */
export function BrandMark() {
  const colors = useTheme();
  return (
    <Svg width={64} height={64} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.accentFill} />
      <Path d="M14 72 43 42l5 9-17 21zM86 72 57 42l-5 9 17 21z" fill={colors.onAccent} />
      <Circle cx={50} cy={35} r={9} fill={colors.onAccent} opacity={0.85} />
    </Svg>
  );
}
