import { router } from 'expo-router';
import { useHoursDrafts, useSavedDraftCleanup } from '@/hooks/hours/use-hours-drafts';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useOwnTimesheet } from '@/hooks/hours/use-time-entries';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { getWeekRange, isDateInRange } from '@/lib/dates/calendar';
import { getInitialDate, isRunning } from '@/lib/hours/drafts';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

/** `summary` may come from a cache of an earlier day, and is undefined while Home has no data. */
export function HomeHoursCard({ summary }: { summary: Schemas['HoursSummary'] | undefined }) {
  const [today, { formatDate, formatTime }, { formatHours }] = [useToday(), useFormatters(), useHoursFormatters()];
  const { drafts } = useHoursDrafts();
  const date = getInitialDate(drafts, today);
  const draft = drafts[date];
  // Loading the week here prefills the form before it opens, and stores it for offline use.
  useSavedDraftCleanup(useOwnTimesheet(date).data);

  function getLabel(): string {
    if (date !== today) return `Save your hours for ${formatDate(date)}`;
    if (draft) return isRunning(draft) ? `Started at ${formatTime(draft.start)}` : 'Save today’s hours';
    const todayHours = summary?.date === today ? summary.todayHours : null;
    return todayHours === null ? 'Log today’s hours' : `${formatHours(todayHours)} today`;
  }

  const isCurrentWeek = summary && isDateInRange(summary.date, getWeekRange(today));
  return (
    <ListSection>
      <ListItem
        icon={draft ? 'timer' : 'schedule'}
        color={draft && 'accent'}
        label={getLabel()}
        value={isCurrentWeek ? `${formatHours(summary.weekHours)} this week` : undefined}
        onPress={() => router.navigate({ pathname: '/hours', params: { date } })}
      />
    </ListSection>
  );
}
