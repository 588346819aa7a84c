import { useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { getWeekRange, isDateInRange } from '@/lib/dates/calendar';
import type { HoursDrafts } from '@/lib/hours/drafts';
import { findDay, type Timesheet, type TimesheetDay } from '@/lib/hours/timesheet';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { WeekSelector } from '../ui/week-selector';
import { DayMark } from './day-mark';

const BAR_HEIGHTS = { regular: 60, short: 24 };
/** Below this window height, short bars leave room for the form. */
const SHORT_WINDOW_HEIGHT = 700;
const EMPTY_BAR_HEIGHT = 5;
/** The bar of a day of leave or of a working day without hours, and the lowest top of the scale. */
const FULL_DAY_MINUTES = 8 * 60;

interface WeekCardProps {
  date: string;
  timesheet: Timesheet | undefined;
  isLoading: boolean;
  drafts: HoursDrafts;
  onSelectDate(date: string): void;
}

export function WeekCard({ date, timesheet, isLoading, drafts, onSelectDate }: WeekCardProps) {
  const [styles, today, { formatHours, describeDay }] = [useStyles(), useToday(), useHoursFormatters()];
  const isCurrentWeek = isDateInRange(today, getWeekRange(date));
  const maxMinutes = Math.max(FULL_DAY_MINUTES, ...(timesheet?.days ?? []).map(({ entry }) => entry?.minutes ?? 0));

  return (
    <Card isProminent style={styles.card}>
      <Row justify="space-between" canWrap style={styles.summary}>
        <Row align={isLoading || timesheet?.status === 'approved' ? 'center' : 'baseline'} canWrap style={styles.total}>
          {isLoading ? (
            <View accessible role="progressbar" aria-label="Loading" style={styles.totalSkeleton} />
          ) : (
            <AppText variant="screenTitle">{timesheet ? formatHours(timesheet.hours) : '– h'}</AppText>
          )}
          {timesheet?.status === 'approved' ? (
            <StatusTag status="approved" icon="lock" />
          ) : (
            <AppText variant="secondary" color="secondaryText">
              {isCurrentWeek ? 'this week' : 'that week'}
            </AppText>
          )}
        </Row>
        {!isCurrentWeek && (
          <AppButton variant="text" label="Today" style={styles.todayButton} onPress={() => onSelectDate(today)} />
        )}
      </Row>
      <WeekSelector
        value={date}
        onChange={onSelectDate}
        renderAbove={(dayDate) => <DayBar day={findDay(timesheet, dayDate)} maxMinutes={maxMinutes} />}
        renderBelow={(dayDate) => <DayMark day={findDay(timesheet, dayDate)} hasDraft={dayDate in drafts} />}
        describeDay={(dayDate) => (dayDate in drafts ? 'Draft' : describeDay(findDay(timesheet, dayDate)))}
      />
    </Card>
  );
}

function DayBar({ day, maxMinutes }: { day: TimesheetDay | undefined; maxMinutes: number }) {
  const styles = useStyles();
  const trackHeight = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? BAR_HEIGHTS.short : BAR_HEIGHTS.regular;
  const leave = day?.isWorkingDay && day.leave?.status === 'approved' ? day.leave : null;
  const leaveMinutes = leave?.halfDay ? FULL_DAY_MINUTES / 2 : FULL_DAY_MINUTES;
  const getHeight = (minutes: number) => Math.max(EMPTY_BAR_HEIGHT, (minutes / maxMinutes) * trackHeight);
  return (
    <View style={[styles.track, { height: trackHeight }]}>
      {day?.isWorkingDay && !leave && !day.entry && (
        <View style={[styles.bar, styles.expectedBar, { height: getHeight(FULL_DAY_MINUTES) }]} />
      )}
      {leave && <View style={[styles.bar, styles.leaveBar, { height: getHeight(leaveMinutes) }]} />}
      {day?.entry && <View style={[styles.bar, styles.workedBar, { height: getHeight(day.entry.minutes) }]} />}
      {!leave && !day?.entry && <View style={styles.bar} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  total: { flexShrink: 1, rowGap: 0 },
  totalSkeleton: {
    width: 88,
    height: TYPOGRAPHY.screenTitle.lineHeight,
    borderRadius: RADII.bar,
    backgroundColor: colors.controlFill,
  },
  summary: { paddingHorizontal: SPACING.sm },
  // The 44-point button must not make the row taller than the total beside it.
  todayButton: { marginVertical: -SPACING.sm },
  track: { width: 24, marginBottom: SPACING.xs },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: EMPTY_BAR_HEIGHT,
    borderRadius: RADII.bar,
    backgroundColor: colors.controlFill,
  },
  expectedBar: { opacity: 0.4 },
  workedBar: { backgroundColor: colors.accentFill },
  leaveBar: { borderWidth: 1, borderColor: colors.info, backgroundColor: colors.infoTint },
}));
