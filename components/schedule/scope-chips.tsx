import { useState } from 'react';
import { useSchedule, type ScheduleFilter } from '@/hooks/schedule/use-schedule';
import { useLocalSearch } from '@/hooks/use-local-search';
import type { Schemas } from '@/lib/api/types';
import type { DateRange } from '@/lib/dates/calendar';
import { SearchSheet } from '../fields/search-sheet';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { FilterChips } from '../ui/filter-chips';
import { ListItem } from '../ui/list-item';

type EmployeeSummary = Schemas['EmployeeSummary'];

interface ScopeChipsProps {
  range: DateRange;
  filter: ScheduleFilter;
  onChange(filter: ScheduleFilter): void;
}

/** Lets a manager switch between their own schedule, the team's and one employee's. */
export function ScopeChips({ range, filter, onChange }: ScopeChipsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectEmployee(employee: EmployeeSummary) {
    setIsSheetOpen(false);
    onChange({ scope: 'team', employee });
  }

  return (
    <>
      <FilterChips
        label="Whose schedule"
        options={[
          { value: 'own', label: 'Mine' },
          { value: 'team', label: 'Team' },
          { value: 'employee', label: filter.employee?.name ?? 'One person…' },
        ]}
        value={filter.employee ? 'employee' : filter.scope}
        onChange={(value) => (value === 'employee' ? setIsSheetOpen(true) : onChange({ scope: value }))}
      />
      {isSheetOpen && <TeamMemberSheet range={range} onSelect={selectEmployee} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function getEmployeeTexts({ name }: EmployeeSummary) {
  return [name];
}

interface TeamMemberSheetProps {
  range: DateRange;
  onSelect(employee: EmployeeSummary): void;
  onClose(): void;
}

function TeamMemberSheet({ range, onSelect, onClose }: TeamMemberSheetProps) {
  const [searchText, setSearchText] = useState('');
  const query = useSchedule(range, 'team');
  const employees = useLocalSearch(query.data?.employees, getEmployeeTexts, searchText);
  return (
    <SearchSheet
      title="Whose schedule?"
      placeholder="Name"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={{ ...query, data: employees }}
      renderItem={(employee) => (
        <ListItem
          leading={<EmployeeAvatar employee={employee} size="small" />}
          label={employee.name}
          trailing={null}
          onPress={() => onSelect(employee)}
        />
      )}
      onClose={onClose}
    />
  );
}
