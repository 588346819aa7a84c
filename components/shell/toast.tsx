import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface ToastProps {
  /** What screen readers announce. */
  announcement: string;
  durationMs: number;
  /** Without it, taps reach the screen underneath. */
  isInteractive?: boolean;
  onTimeout(): void;
  children: ReactNode;
}

/** A card that slides in under the top inset and leaves by itself. */
export function Toast({ announcement, durationMs, isInteractive, onTimeout, children }: ToastProps) {
  const [styles, insets] = [useStyles(), useSafeAreaInsets()];
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [announcement, durationMs]);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(200)}
      style={[styles.toast, !isInteractive && styles.passive, { top: insets.top + SPACING.sm }]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardFill,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
}));
