import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount, useHasRole } from '@/hooks/auth/use-account';
import { useCallouts, type CalloutFilter } from '@/hooks/callouts/use-callouts';
import { useUnsentCalloutCount } from '@/hooks/callouts/use-unsent-callouts';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { ListScreen } from '../screens/list-screen';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';
import { SearchBar } from '../ui/search-bar';
import { CalloutCard } from './callout-card';
import { UnsentCalloutsSection } from './unsent-callouts-section';

const VIEW_LABELS = { all: 'All', withoutJob: 'No job', urgent: 'Urgent', mine: 'Mine' };
type CalloutView = keyof typeof VIEW_LABELS;

const EMPTY_STATES: Record<CalloutView | 'search', EmptyViewProps> = {
  all: { icon: 'add-a-photo', title: 'No callouts yet', message: 'Tap Callout to record what you find on a roof.' },
  mine: {
    icon: 'add-a-photo',
    title: 'No callouts from you yet',
    message: 'Tap Callout to record what you find on a roof.',
  },
  withoutJob: {
    icon: 'task-alt',
    tone: 'success',
    title: 'Every callout has a job',
    message: 'New ones that need planning will show up here.',
  },
  urgent: {
    icon: 'task-alt',
    tone: 'success',
    title: 'Nothing urgent',
    message: 'Callouts marked as urgent will show up here.',
  },
  search: NO_MATCHES,
};

export function CalloutsScreen() {
  const [{ profile }, isManager, unsentCount] = [useAccount(), useHasRole('manager'), useUnsentCalloutCount()];
  const [view, setView] = useState<CalloutView>('all');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const filters: Record<CalloutView, CalloutFilter> = {
    all: {},
    withoutJob: { hasJob: 'false' },
    urgent: { urgent: 'true' },
    mine: { authorId: profile.id },
  };
  const query = useCallouts({ ...filters[view], q });
  const showsUnsent = unsentCount > 0 && !q && (view === 'all' || view === 'mine');

  return (
    <ListScreen
      title="Callouts"
      floatingAction={{ label: 'Callout', 'aria-label': 'New callout', onPress: () => router.push('/callouts/new') }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Client, address or comment" onChange={setSearchText} />
          <FilterChips<CalloutView>
            label="Show"
            options={toOptions(VIEW_LABELS).filter(({ value }) => isManager || value !== 'withoutJob')}
            value={view}
            onChange={setView}
          />
          {showsUnsent && <UnsentCalloutsSection />}
        </>
      }
      query={query}
      layout="cards"
      getSectionTitle={showsUnsent ? () => 'Sent' : undefined}
      empty={EMPTY_STATES[q ? 'search' : view]}
      renderItem={(callout) => <CalloutCard callout={callout} updatedAt={query.dataUpdatedAt} />}
    />
  );
}
