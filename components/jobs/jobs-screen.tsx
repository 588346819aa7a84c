import { router } from 'expo-router';
import { useState } from 'react';
import { useJobs, type JobFilter } from '@/hooks/jobs/use-jobs';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { Schemas } from '@/lib/api/types';
import { addDaysToDate } from '@/lib/dates/calendar';
import { toLocalDate } from '@/lib/dates/time-zone';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';
import { SearchBar } from '../ui/search-bar';
import { JobListItem } from './job-list-item';

const VIEW_LABELS = { upcoming: 'Upcoming', in_progress: 'In progress', past: 'Past', cancelled: 'Cancelled' };

type JobView = keyof typeof VIEW_LABELS;

const EMPTY_TEXTS: Record<JobView, Pick<EmptyViewProps, 'title' | 'message'>> = {
  upcoming: { title: 'No upcoming jobs', message: 'Create a job and assign its crew.' },
  in_progress: { title: 'No jobs in progress', message: 'A job shows here once its crew starts it.' },
  past: { title: 'No past jobs', message: 'Jobs from before today will show here.' },
  cancelled: { title: 'No cancelled jobs', message: 'A cancelled job stays here, and can be reopened.' },
};

function getViewFilter(view: JobView, today: string): JobFilter {
  if (view === 'upcoming') return { from: today };
  if (view === 'past') return { to: addDaysToDate(today, -1) };
  return { status: view };
}

export function JobsScreen() {
  const [{ formatDay }, timeZone, today] = [useFormatters(), useTimeZone(), useToday()];
  const [view, setView] = useState<JobView>('upcoming');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useJobs(q ? { q } : getViewFilter(view, today), { keepsPreviousData: q !== '' });

  /** Null for a job that is listed as upcoming because it runs on from an earlier day. */
  function getSectionDate({ start }: Schemas['Job']): string | null {
    const date = toLocalDate(start, timeZone);
    return !q && view === 'upcoming' && date < today ? null : date;
  }

  function getSectionTitle(job: Schemas['Job']): string {
    const date = getSectionDate(job);
    return date ? formatDay(date) : 'From earlier days';
  }

  function selectView(nextView: JobView) {
    setView(nextView);
    setSearchText('');
  }

  return (
    <ListScreen
      title="Jobs"
      headerRight={<AppButton variant="text" label="Planning" onPress={() => router.navigate('/planning')} />}
      floatingAction={{ label: 'Job', 'aria-label': 'New job', onPress: () => router.push('/jobs/new') }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Title, client or address" onChange={setSearchText} />
          <FilterChips label="Show" options={toOptions(VIEW_LABELS)} value={q ? null : view} onChange={selectView} />
        </>
      }
      query={query}
      getSectionTitle={getSectionTitle}
      empty={q ? NO_MATCHES : { icon: 'roofing', ...EMPTY_TEXTS[view] }}
      renderItem={(job) => <JobListItem job={job} isUnderDayLabel={getSectionDate(job) !== null} />}
    />
  );
}
