import { router } from 'expo-router';
import { useState } from 'react';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useApproveTimesheets, useTeamTimesheets } from '@/hooks/timesheets/use-timesheets';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { getWeekRange } from '@/lib/dates/calendar';
import { toHours } from '@/lib/hours/shift';
import { getTimesheetState, isReadyToApprove, type Timesheet } from '@/lib/hours/timesheet';
import { formatCount, joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { WeekStepper } from '../hours/week-stepper';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';
import { TimesheetCard } from './timesheet-card';

const FILTER_LABELS = { all: 'All', missing: 'Missing hours', complete: 'Complete', approved: 'Approved' };

type Filter = keyof typeof FILTER_LABELS;

function matchesFilter(timesheet: Timesheet, filter: Filter): boolean {
  return filter === 'all' || getTimesheetState(timesheet) === filter;
}

export function TimesheetsScreen({ requestedDate }: { requestedDate?: string }) {
  const [today, { formatHours }] = [useToday(), useHoursFormatters()];
  const date = requestedDate ?? today;
  const [filter, setFilter] = useState<Filter>('all');
  const query = useTeamTimesheets(date);
  const timesheets = query.data;
  const listMatches = (value: Filter) => timesheets?.filter((timesheet) => matchesFilter(timesheet, value));
  const totalMinutes = timesheets?.reduce((total, { minutes }) => total + minutes, 0) ?? 0;

  return (
    <ListScreen
      title="Timesheets"
      subtitle={
        timesheets
          ? joinDetails(formatCount(timesheets.length, 'person', 'people'), formatHours(toHours(totalMinutes)))
          : 'Your team’s week'
      }
      headerRight={
        <AppButton
          variant="text"
          icon="ios-share"
          label="Export"
          onPress={() => router.push({ pathname: '/timesheets/export', params: { date } })}
        />
      }
      header={
        <>
          <WeekStepper date={date} onChange={(nextDate) => router.setParams({ date: nextDate })} />
          <FilterChips<Filter>
            label="Timesheets to show"
            value={filter}
            onChange={setFilter}
            options={toOptions(FILTER_LABELS).map((option) => ({
              ...option,
              count: listMatches(option.value)?.length,
            }))}
          />
          <ApproveAllButton date={date} timesheets={timesheets?.filter(isReadyToApprove) ?? []} />
        </>
      }
      query={{ ...query, data: listMatches(filter) }}
      layout="cards"
      empty={{
        icon: 'fact-check',
        title: 'No timesheets here',
        message: 'Nobody’s week matches this filter.',
        action: { label: 'Show everyone', onPress: () => setFilter('all') },
      }}
      renderItem={(timesheet) => <TimesheetCard timesheet={timesheet} />}
    />
  );
}

function ApproveAllButton({ date, timesheets }: { date: string; timesheets: Timesheet[] }) {
  const { formatDateRange } = useFormatters();
  const approve = useApproveTimesheets(date);
  if (timesheets.length === 0) return null;
  const label = `Approve ${formatCount(timesheets.length, 'complete week')}`;

  async function confirmApproval() {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: `Their hours for ${formatDateRange(getWeekRange(date))} will be locked. You can reopen a week later.`,
      confirmLabel: 'Approve and lock',
    });
    if (isConfirmed) approve.run(timesheets);
  }

  return (
    <AppButton icon="done-all" label={label} isLoading={approve.isPending} onPress={() => void confirmApproval()} />
  );
}
