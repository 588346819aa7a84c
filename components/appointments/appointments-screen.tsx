import { router } from 'expo-router';
import { useState } from 'react';
import { useAppointments } from '@/hooks/appointments/use-appointments';
import { useAccount } from '@/hooks/auth/use-account';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { addDaysToDate } from '@/lib/dates/calendar';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { SearchBar } from '../ui/search-bar';
import { AppointmentItem } from './appointment-item';
import { SalesFilterChips } from './sales-filter-chips';

const FILTER_LABELS = { upcoming: 'Upcoming', past: 'Past', team: 'Team' };

type Filter = keyof typeof FILTER_LABELS;

const EMPTY_STATES: Record<Filter | 'search', EmptyViewProps> = {
  upcoming: { icon: 'handshake', title: 'Nothing coming up', message: 'Add an appointment, with or without a client.' },
  past: { icon: 'history', title: 'No past appointments', message: 'Appointments move here the day after.' },
  team: { icon: 'groups', title: 'Nothing coming up', message: 'Your team’s next appointments will show up here.' },
  search: { ...NO_MATCHES, message: 'Try another word or another filter.' },
};

export function AppointmentsScreen() {
  const [{ profile }, today] = [useAccount(), useToday()];
  const { formatDay } = useFormatters();
  const [filter, setFilter] = useState<Filter>('upcoming');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useAppointments({
    q,
    employeeId: filter === 'team' ? undefined : profile.id,
    ...(filter === 'past' ? { to: addDaysToDate(today, -1), order: 'desc' } : { from: today }),
  });

  return (
    <ListScreen
      title="Appointments"
      headerRight={<AppButton variant="text" label="Export PDF" onPress={() => router.push('/appointments/export')} />}
      floatingAction={{
        label: 'Appointment',
        'aria-label': 'New appointment',
        onPress: () => router.push('/appointments/new'),
      }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Title, client or location" onChange={setSearchText} />
          <SalesFilterChips labels={FILTER_LABELS} value={filter} onChange={setFilter} />
        </>
      }
      query={query}
      getSectionTitle={({ date }) => formatDay(date)}
      empty={EMPTY_STATES[q ? 'search' : filter]}
      renderItem={(appointment) => <AppointmentItem appointment={appointment} />}
    />
  );
}
