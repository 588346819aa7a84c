import { router } from 'expo-router';
import { useDayForm } from '@/hooks/hours/use-day-form';
import { useHoursDrafts, useSavedDraftCleanup } from '@/hooks/hours/use-hours-drafts';
import { useSelectedDate } from '@/hooks/hours/use-selected-date';
import { useOwnTimesheet } from '@/hooks/hours/use-time-entries';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { listPastDraftDates } from '@/lib/hours/drafts';
import { findDay } from '@/lib/hours/timesheet';
import { ScrollScreen } from '../screens/scroll-screen';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { SkeletonList } from '../ui/skeleton-list';
import { Column, Row } from '../ui/stack';
import { DayForm } from './day-form';
import { DayFormFooter } from './day-form-footer';
import { DaySummary } from './day-summary';
import { WeekCard } from './week-card';
import { WeekNotices } from './week-notices';
import { WeekStepper } from './week-stepper';

function selectDate(date: string): void {
  router.setParams({ date });
}

export function HoursScreen({ requestedDate }: { requestedDate?: string }) {
  const [today, { formatDate }] = [useToday(), useFormatters()];
  const { drafts, isRestored } = useHoursDrafts();
  const date = useSelectedDate(requestedDate);
  const query = useOwnTimesheet(date);
  const timesheet = query.data;
  const formState = useDayForm(date);
  useSavedDraftCleanup(timesheet);

  const unsavedDate = listPastDraftDates(drafts, today).find((draftDate) => draftDate !== date);
  // Today's form never waits for the server, so that "Start now" works on a weak signal.
  const isLoading = !isRestored || (query.isPending && date !== today);
  const { entry, lockReason } = findDay(timesheet, date) ?? {};
  // A draft keeps its form even when the day has an entry, so that its author resolves the conflict.
  const hasForm = !isLoading && !lockReason && date <= today && (date in drafts || !entry);

  return (
    <Column isFlexible>
      <ScrollScreen
        isTab
        title="Hours"
        headerRight={
          <Row isFlexible justify="flex-end">
            <WeekStepper date={date} omitsYear onChange={selectDate} />
          </Row>
        }
        onRefresh={query.refetch}
      >
        <WeekNotices query={query} />
        {unsavedDate !== undefined && (
          <Notice tone="warning" icon="edit" action={{ label: 'Open', onPress: () => selectDate(unsavedDate) }}>
            Hours for {formatDate(unsavedDate)} are not saved yet.
          </Notice>
        )}
        <WeekCard
          date={date}
          timesheet={timesheet}
          isLoading={query.isPending}
          drafts={drafts}
          onSelectDate={selectDate}
        />
        {isLoading && <SkeletonList rowCount={3} />}
        {hasForm && <DayForm state={formState} timesheet={timesheet} />}
        {!isLoading && !hasForm && <DaySummary date={date} timesheet={timesheet} />}
        <ListSection>
          <ListItem icon="beach-access" label="My leave" onPress={() => router.push('/leave')} />
        </ListSection>
      </ScrollScreen>
      {hasForm && <DayFormFooter state={formState} entry={entry} />}
    </Column>
  );
}
