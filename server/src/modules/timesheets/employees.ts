import { sql, type InferResult, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { DateRange } from '../../time/calendar.ts';
import { isOwnOrManaged } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';

export type TimesheetEmployee = InferResult<ReturnType<typeof selectVisibleEmployees>>[number];

/** The employees whose timesheets the actor may read, by name. */
export function selectVisibleEmployees({ database, actor }: RequestContext) {
  return database
    .selectFrom('employees')
    .select(['id', 'name', 'email', 'team', 'teamKey', selectMediaUrl('photoId').as('photoUrl')])
    .where(isOwnOrManaged(actor, 'employees.id'))
    .orderBy('name')
    .orderBy('id');
}

/** A deactivated employee is still paid for the hours and leave that they have within the dates. */
export function isOnPayroll({ from, to }: DateRange) {
  return sql<SqlBool>`(
    employees.active
    or exists (select from time_entries where employee_id = employees.id and date between ${from} and ${to})
    or exists (
      select from leave_requests
      where employee_id = employees.id and status = 'approved' and start_date <= ${to} and end_date >= ${from}
    )
  )`;
}
