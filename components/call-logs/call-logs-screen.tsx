import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { useCallLogs } from '@/hooks/call-logs/use-call-logs';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { toLocalDate } from '@/lib/dates/time-zone';
import { SalesFilterChips } from '../appointments/sales-filter-chips';
import { ListScreen } from '../screens/list-screen';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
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
  search: { ...NO_MATCHES, message: 'Try another client or word.' },
};

export function CallLogsScreen() {
  const [{ profile }, timeZone] = [useAccount(), useTimeZone()];
  const { formatDay } = useFormatters();
  const [filter, setFilter] = useState<Filter>('own');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useCallLogs({
    q,
    ownerId: filter === 'team' ? undefined : profile.id,
    hasFollowUp: filter === 'followUps' ? 'true' : undefined,
  });

  return (
    <ListScreen
      title="Call logs"
      floatingAction={{ label: 'Log a call', onPress: () => router.push('/call-logs/new') }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Client or notes" onChange={setSearchText} />
          <SalesFilterChips labels={FILTER_LABELS} value={filter} onChange={setFilter} />
        </>
      }
      query={query}
      getSectionTitle={({ at }) => formatDay(toLocalDate(at, timeZone))}
      empty={EMPTY_STATES[q ? 'search' : filter]}
      renderItem={(callLog) => <CallLogItem callLog={callLog} />}
    />
  );
}
