import type { Context } from '../../../context.ts';
import { LAST_ADMIN_MESSAGE, lockActiveAdminIds } from '../../employees/last-admin.ts';
import { createEmployeeSchema } from '../../employees/schemas.ts';
import { createChoiceSchema } from '../cell-schemas.ts';
import type { ImportDefinition, ImportRow } from '../definition.ts';
import { EMAIL_COLUMN, NAME_COLUMN, PHONE_COLUMN } from './shared-columns.ts';

const roleSchema = createChoiceSchema(
  {
    field: 'field',
    'field employee': 'field',
    sales: 'sales',
    manager: 'manager',
    admin: 'admin',
    administrator: 'admin',
  },
  'Enter Field, Sales, Manager or Administrator.',
);

const activeSchema = createChoiceSchema(
  { yes: true, y: true, true: true, 1: true, no: false, n: false, false: false, 0: false },
  'Enter Yes or No.',
);

export const employeeImport: ImportDefinition = {
  table: 'employees',
  title: 'Employees',
  recordName: 'employee',
  key: [{ field: 'email' }],
  titleField: 'name',
  subtitleField: 'email',
  columns: [
    NAME_COLUMN,
    EMAIL_COLUMN,
    PHONE_COLUMN,
    { field: 'role', header: 'Role', hint: 'Field, Sales, Manager or Administrator', schema: roleSchema },
    { field: 'team', header: 'Team', aliases: ['Crew', 'Équipe'], schema: createEmployeeSchema.shape.team },
    {
      field: 'active',
      header: 'Active',
      hint: 'No adds a former employee, who cannot sign in',
      schema: activeSchema.optional(),
      isCreateOnly: true,
    },
  ],
  async validateRows(context, rows) {
    rejectDeactivations(rows);
    await rejectLastAdminDemotion(context, rows);
  },
};

function rejectDeactivations(rows: ImportRow[]): void {
  for (const { values, storedRecord, errors } of rows) {
    if (storedRecord?.active && values.active === false) {
      errors.push({
        field: 'active',
        message: 'Deactivate this employee from their profile, to hand over their work.',
      });
    }
  }
}

async function rejectLastAdminDemotion(context: Context, rows: ImportRow[]): Promise<void> {
  const adminIds = await lockActiveAdminIds(context);
  const demotedRows = rows.filter(
    ({ values, storedRecord }) => values.role && values.role !== 'admin' && adminIds.includes(storedRecord?.id ?? ''),
  );
  const keepsAdmin = adminIds.some((id) => !demotedRows.some(({ storedRecord }) => storedRecord?.id === id));
  const addsAdmin = rows.some(
    ({ values, storedRecord }) => values.role === 'admin' && (storedRecord ?? values).active !== false,
  );
  if (keepsAdmin || addsAdmin) return;
  for (const { errors } of demotedRows) errors.push({ field: 'role', message: LAST_ADMIN_MESSAGE });
}
