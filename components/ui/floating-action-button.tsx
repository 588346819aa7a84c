import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppButton, type AppButtonProps } from './app-button';

export type FloatingAction = Pick<AppButtonProps, 'label' | 'icon' | 'onPress' | 'aria-label'>;

export function FloatingActionButton({
  icon = 'add',
  bottomInset,
  ...props
}: FloatingAction & { bottomInset: number }) {
  const styles = useStyles();
  return (
    <AppButton icon={icon} hasCompactLabel style={[styles.button, { bottom: bottomInset + SPACING.lg }]} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    minHeight: SIZES.floatingButton,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
