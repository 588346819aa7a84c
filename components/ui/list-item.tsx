import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { CountBadge } from './count-badge';
import { Column, Row } from './stack';
import { Touchable, type TouchableProps } from './touchable';

export interface ListItemProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  /** Decorative. With large text, the label takes its space. */
  icon?: IconName;
  /** An avatar, thumbnail or IconTile in the place of `icon`. */
  leading?: ReactNode;
  /** A second line. A row that has one is a record, and its label is bold. */
  description?: string;
  /** Tags or a message under the label. */
  children?: ReactNode;
  value?: string;
  badgeCount?: number;
  /** Content that replaces the chevron and is part of the pressable row. */
  trailing?: ReactNode;
  /** An accent icon that replaces the chevron, for a row that leaves the app. */
  trailingIcon?: IconName;
  /** A control of its own, beside the pressable row. */
  action?: ReactNode;
  color?: ColorName;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListItem(props: ListItemProps) {
  const {
    label,
    icon,
    leading,
    description,
    children,
    value,
    badgeCount = 0,
    trailing,
    trailingIcon,
    action,
    color,
    isDisabled,
    onPress,
    ...accessibilityProps
  } = props;
  const isLargeText = useIsLargeText();
  const showsChevron = onPress && !isDisabled && trailing === undefined && !trailingIcon && !action;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <AppIcon name={icon} color={color} />)}
      <Column isFlexible style={styles.texts}>
        <Row justify="space-between" canWrap style={styles.labelRow}>
          <AppText variant={description === undefined ? 'body' : 'bodyStrong'} color={color} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="secondary" color="secondaryText" style={styles.label}>
              {value}
            </AppText>
          )}
        </Row>
        {Boolean(description) && (
          <AppText variant="detail" color="secondaryText" numberOfLines={isLargeText ? 6 : 3}>
            {description}
          </AppText>
        )}
        {children}
      </Column>
      <CountBadge count={badgeCount} />
      {trailing}
      {trailingIcon && <AppIcon name={trailingIcon} color="accent" />}
      {showsChevron && <AppIcon name="chevron-right" />}
    </>
  );

  return (
    <View style={[styles.container, Boolean(action) && styles.containerWithAction]}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={isDisabled} style={styles.row} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  containerWithAction: { paddingRight: SPACING.md },
  row: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: { gap: 2 },
  label: { maxWidth: '100%' },
  labelRow: { rowGap: 0 },
});
