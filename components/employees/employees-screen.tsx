import { router } from 'expo-router';
import { useState } from 'react';
import { useEmployeeSearch } from '@/hooks/employees/use-employees';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { NO_MATCHES } from '../ui/empty-view';
import { toOptions } from '../ui/options';
import { SearchBar } from '../ui/search-bar';
import { SegmentSelector } from '../ui/segment-selector';
import { EmployeeListItem } from './employee-list-item';

const STATUS_OPTIONS = toOptions({ active: 'Active', deactivated: 'Deactivated' });

/** The administrator's list of accounts, by team. */
export function EmployeesScreen() {
  const [status, setStatus] = useState<'active' | 'deactivated'>('active');
  const [searchText, setSearchText] = useState('');
  const query = useEmployeeSearch(searchText, { isArchived: status === 'deactivated' });
  const employees = query.data
    ?.slice()
    .sort(
      (left, right) =>
        left.team.toUpperCase().localeCompare(right.team.toUpperCase()) || left.name.localeCompare(right.name),
    );

  return (
    <ListScreen
      title="Employees"
      headerRight={<AppButton label="Import" variant="text" onPress={() => router.push('/import/employees')} />}
      floatingAction={{ label: 'Employee', 'aria-label': 'New employee', onPress: () => router.push('/employees/new') }}
      query={{ ...query, data: employees }}
      getSectionTitle={({ team }) => team.toUpperCase()}
      renderItem={(employee) => (
        <EmployeeListItem employee={employee} description={ROLE_LABELS[employee.role]} hasCallButton={false} />
      )}
      empty={
        searchText.trim()
          ? NO_MATCHES
          : {
              icon: 'person-off',
              tone: 'neutral',
              title: 'Nobody is deactivated',
              message: 'When someone leaves, deactivate them from their profile.',
            }
      }
      header={
        <>
          <SearchBar value={searchText} onChange={setSearchText} placeholder="Name, team or phone" />
          <SegmentSelector
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(value) => setStatus(value)}
          />
        </>
      }
    />
  );
}
