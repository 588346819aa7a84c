import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useEmployeeSearch } from '@/hooks/employees/use-employees';
import type { Schemas } from '@/lib/api/types';
import { FieldRow, type FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import { AppButton } from '../ui/app-button';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SelectionMark } from '../ui/selection-mark';
import { describeEmployee } from './employee-list-item';

type EmployeeSummary = Schemas['EmployeeSummary'];

interface EmployeePickerOptions {
  /** Leaves out the employees for which it returns false. */
  isListed?(employee: Schemas['Employee']): boolean;
  /** A tag under an employee's name, such as their availability. */
  renderStatus?(employee: EmployeeSummary): ReactNode;
}

interface EmployeePickerSheetProps extends EmployeePickerOptions {
  title: string;
  selection: EmployeeSummary[];
  onChange(selection: EmployeeSummary[]): void;
  /** Replaces the Done button. */
  footer?: ReactNode;
  onClose(): void;
}

/** Selects several active employees. It is open while it is mounted. */
export function EmployeePickerSheet({
  selection,
  onChange,
  isListed = () => true,
  renderStatus,
  footer,
  ...sheetProps
}: EmployeePickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  // Listed first, which also lets a deactivated employee be removed.
  const [initialSelection] = useState(selection);
  const query = useEmployeeSearch(searchText);
  const pinnedEmployees = searchText === '' ? initialSelection : [];
  const otherEmployees = query.data?.filter(
    (employee) => isListed(employee) && !pinnedEmployees.some(({ id }) => id === employee.id),
  );

  function renderEmployee({ id, name, photoUrl }: EmployeeSummary, description = '') {
    const employee = { id, name, photoUrl };
    const others = selection.filter((selected) => selected.id !== id);
    const isSelected = others.length < selection.length;
    return (
      <ListItem
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        leading={<EmployeeAvatar employee={employee} />}
        label={name}
        description={description}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => onChange(isSelected ? others : [...selection, employee])}
      >
        {renderStatus?.(employee)}
      </ListItem>
    );
  }

  return (
    <SearchSheet
      {...sheetProps}
      placeholder="Name or team"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={{ ...query, data: otherEmployees }}
      header={<ListSection>{pinnedEmployees.map((employee) => renderEmployee(employee))}</ListSection>}
      renderItem={(employee) => renderEmployee(employee, describeEmployee(employee))}
      footer={footer ?? <AppButton label="Done" onPress={sheetProps.onClose} />}
    />
  );
}

/** The value is an array of employee summaries. */
export function EmployeePickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  ...options
}: FieldProps<Values, Output> & EmployeePickerOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selection: EmployeeSummary[] = field.value;
  return (
    <>
      <FieldRow
        icon="groups"
        label={label}
        value={selection.map((employee) => employee.name).join(', ') || 'Nobody'}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EmployeePickerSheet
          {...options}
          title={label}
          selection={selection}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
