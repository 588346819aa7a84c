import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'accentFill', foreground: 'onAccent' },
  secondary: { background: 'controlFill', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'accent' },
} as const;

const DISABLED_COLORS = { background: 'controlFill', foreground: 'secondaryText' } as const;

export interface AppButtonProps extends Pick<TouchableProps, 'onPress' | 'style' | 'aria-label'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  /** Shows a spinner and blocks a second press. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Limits text scaling, for a button that floats over content. */
  hasCompactLabel?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
}

export function AppButton({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  hasCompactLabel,
  isFlexible,
  style,
  ...props
}: AppButtonProps) {
  const colors = useTheme();
  const isText = variant === 'text';
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        (isCompact || isText) && styles.compact,
        isText ? styles.text : { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} color={foreground} />
      )}
      <AppText
        variant={isCompact || isText ? 'bodyStrong' : 'button'}
        color={foreground}
        isCentered
        isCompact={isText || hasCompactLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget },
  text: { minWidth: SIZES.touchTarget, paddingHorizontal: 0, gap: SPACING.xs },
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
});
