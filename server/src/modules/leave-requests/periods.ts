import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { listDates, type DateRange } from '../../time/calendar.ts';
import type { WorkingDayPredicate } from '../company/working-days.ts';
import type { LeavePeriod } from './schemas.ts';

/** Pending and approved leave that overlaps the dates, earliest first. Applies no access check. */
export function selectActiveLeave({ database }: Context, { from, to }: DateRange) {
  return database
    .selectFrom('leaveRequests')
    .select(['id', 'employeeId', 'type', 'startDate', 'endDate', 'halfDay', 'status'])
    .where('status', 'in', ['pending', 'approved'])
    .where(sql<SqlBool>`daterange(start_date, end_date, '[]') && daterange(${from}, ${to}, '[]')`)
    .orderBy('startDate');
}

/** Applies no access check: only the requester, their team's managers and admins may learn that it is leave. */
export async function listApprovedLeave(context: Context, dateRange: DateRange, employeeIds?: string[]) {
  if (employeeIds?.length === 0) return [];
  const query = selectActiveLeave(context, dateRange).where('status', '=', 'approved');
  return (employeeIds ? query.where('employeeId', 'in', employeeIds) : query).execute();
}

export function listWorkingDates(
  { startDate, endDate }: Pick<LeavePeriod, 'startDate' | 'endDate'>,
  isWorkingDay: WorkingDayPredicate,
): string[] {
  return listDates({ from: startDate, to: endDate }).filter(isWorkingDay);
}
