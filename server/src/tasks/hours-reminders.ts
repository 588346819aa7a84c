import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { runInTransaction } from '../db/transaction.ts';
import { loadWorkingDayPredicate } from '../modules/company/working-days.ts';
import { isJobWithinDates } from '../modules/jobs/periods.ts';
import { listApprovedLeave } from '../modules/leave-requests/periods.ts';
import { sendNotifications } from '../modules/notifications/send.ts';
import { isWeekApproved } from '../modules/time-entries/locks.ts';
import { addDaysToDate, getToday, toInstantRange } from '../time/calendar.ts';
import { formatDate } from '../time/format.ts';
import type { Task } from './task.ts';

export const remindMissingHoursTask: Task = {
  name: 'remind-missing-hours',
  // Hourly, so that downtime at 07:00 loses no reminder. deduplicationKey limits it to one for each date.
  schedule: '0 7-19 * * *',
  run: (outerContext) =>
    runInTransaction(outerContext, async (context) => {
      const yesterday = addDaysToDate(getToday(context), -1);
      await sendNotifications(context, {
        employeeIds: await listEmployeeIdsWithoutHours(context, yesterday),
        category: 'reminder',
        title: 'Log yesterday’s hours',
        body: `You had a job on ${formatDate(yesterday)} and logged no hours.`,
        target: `/hours?date=${yesterday}`,
        deduplicationKey: `missing-hours:${yesterday}`,
      });
    }),
};

export const hoursReminderTasks: Task[] = [remindMissingHoursTask];

async function listEmployeeIdsWithoutHours(context: Context, date: string): Promise<string[]> {
  const { database, timeZone } = context;
  const dateRange = { from: date, to: date };
  let query = database
    .selectFrom('jobs')
    .innerJoin('jobAssignees', 'jobAssignees.jobId', 'jobs.id')
    .innerJoin('employees', 'employees.id', 'jobAssignees.employeeId')
    .leftJoin('timeEntries', (join) =>
      join.onRef('timeEntries.employeeId', '=', 'employees.id').on('timeEntries.date', '=', date),
    )
    .select('employees.id')
    .distinct()
    .where(isJobWithinDates(dateRange, timeZone))
    .where('jobs.status', '!=', 'cancelled')
    .where('employees.active', '=', true)
    .where('timeEntries.id', 'is', null)
    .where(({ not }) => not(isWeekApproved(sql.ref('employees.id'), date)));

  // A long job pauses on a day off, unless it starts or ends that day.
  const isWorkingDay = await loadWorkingDayPredicate(context);
  if (!isWorkingDay(date)) {
    const { start, end } = toInstantRange(dateRange, timeZone);
    query = query.where((where) => where.or([where('jobs.startAt', '>=', start), where('jobs.endAt', '<=', end)]));
  }

  const employees = await query.execute();
  const approvedLeave = await listApprovedLeave(context, dateRange);
  const absentIds = new Set(approvedLeave.filter(({ halfDay }) => !halfDay).map(({ employeeId }) => employeeId));
  return employees.map(({ id }) => id).filter((id) => !absentIds.has(id));
}
