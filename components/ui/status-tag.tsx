import { StyleSheet } from 'react-native';
import { STATUSES, type Status, type StatusAppearance } from '@/constants/statuses';
import { RADII, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Row } from './stack';

/** A status from the table, whose label, tone or icon may be overridden; or a tag with its own appearance. */
type StatusTagProps = ({ status: Status } & Partial<StatusAppearance>) | ({ status?: undefined } & StatusAppearance);

export function StatusTag(props: StatusTagProps) {
  const colors = useTheme();
  const defaults: Partial<StatusAppearance> = props.status ? STATUSES[props.status] : {};
  const { label = defaults.label, tone = defaults.tone ?? 'neutral', icon = defaults.icon } = props;
  const { foreground, background } = TONES[tone];
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <AppIcon name={icon} size={14} color={foreground} />}
        <AppText variant="detailStrong" color={foreground} isCompact>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The container keeps the tag at its own width in a Column, and centred in a Row.
  container: { maxWidth: '100%' },
  tag: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.field },
});
