import { View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';

export function DaySeparator({ date }: { date: string }) {
  const [styles, { formatDay }] = [useStyles(), useFormatters()];
  return (
    <AppText role="heading" variant="detail" color="secondaryText" isCentered style={styles.separator}>
      {formatDay(date)}
    </AppText>
  );
}

export function UnreadSeparator() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.line} />
      <AppText role="heading" variant="detailStrong" color="accent">
        New messages
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { paddingTop: SPACING.lg },
  line: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accent },
}));
