import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-calendar';
import type { TimesheetDay } from '@/lib/hours/timesheet';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';

const ICON_SIZE = 16;

interface DayMarkProps {
  day: TimesheetDay | undefined;
  hasDraft?: boolean;
}

/** A day of a week strip: its hours, or an icon for a draft, leave or a missing entry. */
export function DayMark(props: DayMarkProps) {
  return (
    <View style={styles.mark}>
      <DayMarkContent {...props} />
    </View>
  );
}

function DayMarkContent({ day, hasDraft }: DayMarkProps) {
  const { formatNumber } = useFormatters();
  if (day?.entry) {
    return (
      <AppText variant="detailStrong" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit isCompact>
        {formatNumber(day.entry.hours, 2)}
      </AppText>
    );
  }
  if (hasDraft) return <AppIcon name="edit" size={ICON_SIZE} color="accent" />;
  if (day?.isMissing) return <AppIcon name="error-outline" size={ICON_SIZE} color="warning" />;
  if (day?.leave && day.isWorkingDay) {
    const isApproved = day.leave.status === 'approved';
    return <AppIcon name="beach-access" size={ICON_SIZE} color={isApproved ? 'info' : 'secondaryText'} />;
  }
  return null;
}

const styles = StyleSheet.create({
  mark: { minHeight: 18, justifyContent: 'center' },
});
