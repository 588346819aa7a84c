import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { addDaysToDate, getToday } from '../../time/calendar.ts';

export const EDITABLE_DAY_COUNT = 31;

export function getOldestEditableDate(context: Context): string {
  return addDaysToDate(getToday(context), -EDITABLE_DAY_COUNT);
}

/** The SQL condition that the employee's week containing `date` is approved. */
export function isWeekApproved(employeeId: RawBuilder<unknown> | string, date: RawBuilder<unknown> | string) {
  return sql<boolean>`exists (
    select from timesheet_approvals
    where timesheet_approvals.employee_id = ${employeeId}
      and week_start = date_trunc('week', ${date}::timestamp)::date
      and reopened_at is null
  )`;
}

/**
 * Serializes writes to these employees' time entries, leave requests and timesheet approvals until the transaction ends.
 * Ordering by id prevents deadlocks, and FOR NO KEY UPDATE does not block foreign key checks.
 */
export async function lockEmployees({ database }: Context, employeeIds: string[]): Promise<void> {
  await database
    .selectFrom('employees')
    .select('id')
    .where('id', 'in', employeeIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
