import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useTeamTimesheets } from '@/hooks/timesheets/use-timesheets';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { getWeekRange } from '@/lib/dates/calendar';
import type { Timesheet, TimesheetDay } from '@/lib/hours/timesheet';
import { describeLeave } from '@/lib/leave/leave';
import { joinDetails } from '@/lib/text';
import { WorkedCard } from '../hours/worked-card';
import { DetailScreen } from '../screens/detail-screen';
import { AppText } from '../ui/app-text';
import { NotFoundView } from '../ui/error-view';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { StatusTag } from '../ui/status-tag';
import { TimesheetActions } from './timesheet-actions';
import { TimesheetStatusTags } from './timesheet-status-tags';

export function TimesheetDetailScreen({ employeeId, requestedDate }: { employeeId: string; requestedDate?: string }) {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const date = requestedDate ?? today;
  const query = useTeamTimesheets(date);
  const timesheet = query.data?.find(({ employee }) => employee.id === employeeId);
  const chrome = {
    title: timesheet?.employee.name,
    subtitle: joinDetails(formatDateRange(getWeekRange(date)), timesheet?.team),
  };
  return (
    <DetailScreen query={query} getChrome={() => chrome}>
      {() => (timesheet ? <TimesheetDetails timesheet={timesheet} /> : <NotFoundView />)}
    </DetailScreen>
  );
}

function TimesheetDetails({ timesheet }: { timesheet: Timesheet }) {
  const { formatInstant } = useFormatters();
  return (
    <>
      <TimesheetStatusTags timesheet={timesheet} />
      <ListSection>
        {timesheet.days
          .filter(({ isWorkingDay, entry }) => isWorkingDay || entry)
          .map((day) => (
            <DayItem key={day.date} day={day} />
          ))}
      </ListSection>
      <WorkedCard hours={timesheet.hours} />
      <TimesheetActions timesheet={timesheet} />
      <ListSection title="History">
        {timesheet.history.map(({ action, reviewerName, at, reason }, index) => (
          <ListItem
            key={index}
            icon={action === 'approved' ? 'lock' : 'lock-open'}
            label={`${action === 'approved' ? 'Approved' : 'Reopened'} by ${reviewerName}`}
            description={formatInstant(at)}
          >
            {reason !== null && <AppText variant="secondary">{reason}</AppText>}
          </ListItem>
        ))}
      </ListSection>
    </>
  );
}

function DayItem({ day: { date, entry, leave, isMissing } }: { day: TimesheetDay }) {
  const [{ formatDate }, { formatHours, formatShiftTimes }] = [useFormatters(), useHoursFormatters()];
  const breakText = entry?.breakMinutes ? `${entry.breakMinutes} min break` : 'no break';
  return (
    <ListItem
      label={formatDate(date)}
      description={entry ? joinDetails(formatShiftTimes(entry), breakText) : ''}
      trailing={
        isMissing ? (
          <StatusTag tone="warning" icon="error-outline" label="No hours" />
        ) : (
          <AppText variant="bodyStrong" color={entry ? 'text' : 'secondaryText'}>
            {entry ? formatHours(entry.hours) : '–'}
          </AppText>
        )
      }
    >
      {leave && <StatusTag tone="info" icon="beach-access" label={describeLeave(leave)} />}
    </ListItem>
  );
}
