import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function AppIcon({ name, size = 22, color = 'secondaryText' }: AppIconProps) {
  return <MaterialIcons name={name} size={size} color={useTheme()[color]} aria-hidden />;
}
