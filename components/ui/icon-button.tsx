import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SIZES, type ColorName } from '@/constants/theme';
import { AppIcon } from './app-icon';
import { CountBadge } from './count-badge';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  badgeCount = 0,
  isDisabled,
  style,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <AppIcon name={icon} size={26} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: 0, right: 0 },
});
