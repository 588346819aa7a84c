import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { countDaysBetween, getIsoWeekday, type DateRange } from '../../time/calendar.ts';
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

/** `workingDays` holds ISO weekdays. */
export function countWorkingDays(
  { startDate, endDate, halfDay }: Pick<LeavePeriod, 'startDate' | 'endDate' | 'halfDay'>,
  workingDays: number[],
): number {
  const firstWeekday = getIsoWeekday(startDate);
  const weekdays = Array.from(
    { length: countDaysBetween(startDate, endDate) + 1 },
    (_, index) => ((firstWeekday - 1 + index) % 7) + 1,
  );
  const workingDayCount = weekdays.filter((weekday) => workingDays.includes(weekday)).length;
  return halfDay ? workingDayCount / 2 : workingDayCount;
}
