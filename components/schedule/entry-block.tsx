import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING, TONES } from '@/constants/theme';
import type { EntryPresentation } from '@/hooks/schedule/use-entry-presenter';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';
import { getOutlookAppearance } from '../weather/appearance';
import { ForecastBadge } from '../weather/forecast-badge';

interface EntryBlockProps extends EntryPresentation {
  /** The most lines that the title and the description each take. */
  lineCount?: number;
  /** Leaves the width of the icon to the title. */
  isNarrow?: boolean;
  /** Shows the forecast as an icon, where its badge would not fit. */
  hasIconForecast?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An entry on its tint, for the day and week views. */
export function EntryBlock(props: EntryBlockProps) {
  const { title, description, appearance, forecast, onPress, lineCount = 2, isNarrow, hasIconForecast, style } = props;
  const { foreground, background } = TONES[appearance.tone];
  const backgroundColor = useTheme()[background];
  const icon = forecast && hasIconForecast ? getOutlookAppearance(forecast).icon : !isNarrow && appearance.icon;
  return (
    <Touchable
      accessibilityHint={appearance.label}
      onPress={onPress}
      style={[styles.block, { backgroundColor }, style]}
    >
      <Row justify="space-between" align="flex-start" gap="xs">
        <AppText variant={isNarrow ? 'detailStrong' : 'secondaryStrong'} numberOfLines={lineCount} isCompact>
          {title}
        </AppText>
        {icon && <AppIcon name={icon} size={18} color={foreground} />}
      </Row>
      <AppText variant="detail" color={foreground} numberOfLines={lineCount} isCompact>
        {description}
      </AppText>
      {forecast && !hasIconForecast && (
        <Row style={styles.forecast}>
          <ForecastBadge forecast={forecast} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  forecast: { paddingVertical: SPACING.xs },
});
