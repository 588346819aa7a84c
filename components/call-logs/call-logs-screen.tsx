import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount, useHasRole } from '@/hooks/auth/use-account';
import { useCallLogs } from '@/hooks/call-logs/use-call-logs';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { toLocalDate } from '@/lib/dates/time-zone';
import { ListScreen } from '../screens/list-screen';
import type { EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';
import { SearchBar } from '../ui/search-bar';
import { CallLogItem } from './call-log-item';

const FILTER_LABELS = { own: 'My calls', followUps: 'Follow-ups', team: 'Team' };

type Filter = keyof typeof FILTER_LABELS;

const EMPTY_STATES: Record<Filter | 'search', EmptyViewProps> = {
  own: {
    icon: 'call',
    title: 'No calls logged yet',
    message: 'Log a call to remember what was said and what is next.',
  },
  followUps: {
    icon: 'flag',
    title: 'No follow-ups',
    message: 'Give a call a follow-up date to see it on Home that day.',
  },
  team: { icon: 'groups', title: 'No calls in your team', message: 'The calls your team logs will show up here.' },
  search: { icon: 'search-off', tone: 'neutral', title: 'No matching calls', message: 'Try another client or word.' },
};

export function CallLogsScreen() {
  const [{ profile }, isManager, today, timeZone] = [useAccount(), useHasRole('manager'), useToday(), useTimeZone()];
  const { formatDay } = useFormatters();
  const [filter, setFilter] = useState<Filter>('own');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useCallLogs({
    q,
    ownerId: filter === 'team' ? undefined : profile.id,
    followUpFrom: filter === 'followUps' ? today : undefined,
  });

  return (
    <ListScreen
      title="Call logs"
      floatingAction={{ label: 'Log a call', onPress: () => router.push('/call-logs/new') }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Client or notes" onChange={setSearchText} />
          <FilterChips
            label="Show"
            options={toOptions(FILTER_LABELS).filter(({ value }) => isManager || value !== 'team')}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      query={query}
      getSectionTitle={({ at }) => formatDay(toLocalDate(at, timeZone))}
      empty={EMPTY_STATES[q ? 'search' : filter]}
      renderItem={(callLog) => <CallLogItem callLog={callLog} />}
    />
  );
}
