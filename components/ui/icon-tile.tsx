import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme()[background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.button,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <AppIcon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}
