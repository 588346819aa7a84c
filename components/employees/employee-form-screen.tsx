import { useController, type Control } from 'react-hook-form';
import { useEmployeeForm, type EmployeeFormValues } from '@/hooks/employees/use-employee-form';
import { useEmployee, useTeamNames } from '@/hooks/employees/use-employees';
import type { Schemas } from '@/lib/api/types';
import { ROLE_LABELS, ROLES, type Role } from '@/lib/auth/roles';
import { closeRecordForm } from '../directory/close-record-form';
import { PhotoField } from '../fields/photo-field';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { RecordLoader } from '../screens/record-loader';
import { FilterChips } from '../ui/filter-chips';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SelectionMark } from '../ui/selection-mark';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  field: 'Jobs, callouts, hours, leave and equipment',
  sales: 'Also appointments and call logs',
  manager: 'Also planning, approvals and news',
  admin: 'Also accounts, directories and settings',
};

type EmployeeControl = Control<EmployeeFormValues>;

export function EditEmployeeScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useEmployee(id)}>{(employee) => <EmployeeFormScreen employee={employee} />}</RecordLoader>
  );
}

export function EmployeeFormScreen({ employee }: { employee?: Schemas['Employee'] }) {
  const { form, progressById } = useEmployeeForm(employee, (id) =>
    closeRecordForm({ isEdit: Boolean(employee), profileHref: `/employees/${id}` }),
  );
  const { control } = form;

  return (
    <FormScreen title={employee ? 'Edit employee' : 'New employee'} form={form} submitLabel="Save employee">
      <TextField control={control} name="name" label="Name" kind="name" maxLength={200} />
      <TextField
        control={control}
        name="email"
        label="Work e-mail"
        kind="email"
        hint="Their sign-in codes go to this address."
        maxLength={254}
      />
      <TextField control={control} name="phone" label="Phone" kind="phone" placeholder="Optional" maxLength={40} />
      <TeamField control={control} />
      <RoleField control={control} />
      <PhotoField form={form} name="photos" label="Photo" maxCount={1} progressById={progressById} />
    </FormScreen>
  );
}

/** Offers the existing teams, because another spelling would start a new one. */
function TeamField({ control }: { control: EmployeeControl }) {
  const { field } = useController({ control, name: 'team' });
  const options = useTeamNames().map((team) => ({ value: team, label: team }));
  return (
    <>
      <TextField
        control={control}
        name="team"
        label="Team"
        kind="name"
        placeholder={options.length > 0 ? 'Pick one below or add your own' : 'Such as “North”'}
        maxLength={100}
      />
      {options.length > 0 && (
        <FilterChips label="Existing teams" options={options} value={field.value} onChange={field.onChange} />
      )}
    </>
  );
}

function RoleField({ control }: { control: EmployeeControl }) {
  const { field } = useController({ control, name: 'role' });
  return (
    <ListSection title="Role">
      {ROLES.map((role) => (
        <ListItem
          key={role}
          role="radio"
          aria-checked={role === field.value}
          label={ROLE_LABELS[role]}
          description={ROLE_DESCRIPTIONS[role]}
          trailing={<SelectionMark isSelected={role === field.value} />}
          onPress={() => field.onChange(role)}
        />
      ))}
    </ListSection>
  );
}
