import { router } from 'expo-router';
import { useHoursDrafts, useSavedDraftCleanup } from '@/hooks/hours/use-hours-drafts';
import { useOwnTimesheet } from '@/hooks/hours/use-time-entries';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { getInitialDate, listPastDraftDates } from '@/lib/hours/drafts';
import { ScrollScreen } from '../screens/scroll-screen';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { SkeletonList } from '../ui/skeleton-list';
import { DaySection } from './day-section';
import { WeekCard } from './week-card';
import { WeekNotices } from './week-notices';
import { WeekStepper } from './week-stepper';

function selectDate(date: string): void {
  router.setParams({ date });
}

export function HoursScreen({ requestedDate }: { requestedDate?: string }) {
  const [today, { formatDate }] = [useToday(), useFormatters()];
  const { drafts, isRestored } = useHoursDrafts();
  const date = requestedDate ?? getInitialDate(drafts, today);
  const query = useOwnTimesheet(date);
  useSavedDraftCleanup(query.data);

  const unsavedDate = listPastDraftDates(drafts, today).find((draftDate) => draftDate !== date);
  // Today's form never waits for the server, so that "Start now" works on a weak signal.
  const isLoading = !isRestored || (query.isPending && date !== today);
  return (
    <ScrollScreen
      isTab
      title="Hours"
      headerRight={<WeekStepper date={date} onChange={selectDate} />}
      onRefresh={query.refetch}
    >
      <WeekNotices query={query} />
      {unsavedDate !== undefined && (
        <Notice tone="warning" icon="edit" action={{ label: 'Open', onPress: () => selectDate(unsavedDate) }}>
          Hours for {formatDate(unsavedDate)} are not saved yet.
        </Notice>
      )}
      <WeekCard date={date} timesheet={query.data} drafts={drafts} onSelectDate={selectDate} />
      {isLoading ? <SkeletonList rowCount={3} /> : <DaySection key={date} date={date} timesheet={query.data} />}
      <ListSection title="Time off">
        <ListItem icon="beach-access" label="My leave" onPress={() => router.push('/leave')} />
      </ListSection>
    </ScrollScreen>
  );
}
