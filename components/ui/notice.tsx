import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Column, Row } from './stack';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  accent: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

export interface NoticeProps {
  children: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message on a tint. */
export function Notice({ children, tone = 'neutral', icon = DEFAULT_ICONS[tone], action }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme()[background];
  return (
    <Row
      canWrap
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Row style={styles.content}>
        <AppIcon name={icon} size={20} color={foreground} />
        <Column isFlexible style={styles.message}>
          <AppText variant="secondary" color={foreground}>
            {children}
          </AppText>
        </Column>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondaryStrong" color={tone === 'neutral' ? 'accent' : foreground} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { rowGap: 0, paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  // An action that needs more than the remaining width moves under the message.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
  message: { paddingVertical: 10 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    marginLeft: 'auto',
    justifyContent: 'center',
  },
});
