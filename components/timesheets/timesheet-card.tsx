import { router } from 'expo-router';
import { RADII, SPACING } from '@/constants/theme';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useFormatters } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Timesheet, TimesheetDay } from '@/lib/hours/timesheet';
import { DayMark } from '../hours/day-mark';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { Column, Row } from '../ui/stack';
import { TimesheetStatusTags } from './timesheet-status-tags';

export function TimesheetCard({ timesheet }: { timesheet: Timesheet }) {
  const { formatHours } = useHoursFormatters();
  const { employee, weekStart } = timesheet;
  const params = { employeeId: employee.id, date: weekStart };
  return (
    <Card onPress={() => router.push({ pathname: '/timesheets/[employeeId]', params })}>
      <Row gap="md">
        <EmployeeAvatar employee={employee} />
        <Column gap="xs" isFlexible>
          <Row justify="space-between" gap="xs" canWrap>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {employee.name}
            </AppText>
            <AppText variant="bodyStrong">{formatHours(timesheet.hours)}</AppText>
          </Row>
          <TimesheetStatusTags timesheet={timesheet} />
        </Column>
      </Row>
      <Row gap="xs" align="stretch" aria-hidden>
        {timesheet.days.map((day) => (
          <DayCell key={day.date} day={day} />
        ))}
      </Row>
    </Card>
  );
}

function DayCell({ day }: { day: TimesheetDay }) {
  const [styles, { formatDate }] = [useStyles(), useFormatters()];
  const isOnLeave = day.isWorkingDay && day.leave?.status === 'approved';
  return (
    <Column
      isFlexible
      align="center"
      style={[
        styles.cell,
        (day.isWorkingDay || day.entry) && styles.workingCell,
        isOnLeave && styles.leaveCell,
        day.isMissing && styles.missingCell,
      ]}
    >
      <AppText variant="caption" color="secondaryText" isCompact>
        {formatDate(day.date, 'weekdayInitial')}
      </AppText>
      <DayMark day={day} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { paddingVertical: SPACING.xs, borderRadius: RADII.bar },
  workingCell: { backgroundColor: colors.controlFill },
  leaveCell: { backgroundColor: colors.infoTint },
  missingCell: { backgroundColor: colors.warningTint },
}));
