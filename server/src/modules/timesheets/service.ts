import type { RequestContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getNow, getToday } from '../../time/calendar.ts';
import { lockWorkingDays } from '../company/working-days.ts';
import { sendNotifications } from '../notifications/send.ts';
import { lockEmployees } from '../time-entries/locks.ts';
import { findLastEntry } from '../time-entries/queries.ts';
import { buildTimesheets, expandToWeeks, formatWeek } from './build.ts';
import { isOnPayroll, selectVisibleEmployees } from './employees.ts';
import type { ApproveTimesheetsInput, ListTimesheetsQuery, ReopenTimesheetInput, Timesheet } from './schemas.ts';

/** `limit` counts employees. */
export async function listTimesheets(context: RequestContext, { cursor, limit, ...dateRange }: ListTimesheetsQuery) {
  const employees = await selectVisibleEmployees(context)
    .where(isOnPayroll(expandToWeeks(dateRange)))
    .where(isAfterCursor(['name', 'id'], 'asc', cursor))
    .limit(limit + 1)
    .execute();
  const page = buildPage(employees, limit, ({ name, id }) => [name, id]);
  return { ...page, items: await buildTimesheets(context, page.items, dateRange) };
}

export async function getOwnTimesheet(context: RequestContext, date: string) {
  return { ...(await getTimesheet(context, context.actor.id, date)), lastEntry: await findLastEntry(context) };
}

/** Approves all of the timesheets or none. One that is already approved is skipped, so a retry succeeds. */
export function approveTimesheets(outerContext: RequestContext, input: ApproveTimesheetsInput) {
  const { weekStart } = input;
  const expectedVersions = new Map(input.timesheets.map(({ employeeId, version }) => [employeeId, version]));

  return runInTransaction(outerContext, async (context) => {
    await lockWorkingDays(context);
    const timesheets = await lockReviewableTimesheets(context, [...expectedVersions.keys()], weekStart);
    for (const { employee, version } of timesheets) {
      if ((expectedVersions.get(employee.id) ?? version) !== version) {
        throw createConflictError('timesheet_changed', `${employee.name}’s week just changed. Check it again.`);
      }
    }

    const employeeIds = timesheets.filter(({ status }) => status !== 'approved').map(({ employee }) => employee.id);
    if (employeeIds.length === 0) return { approvedCount: 0 };

    const approval = { weekStart, approvedById: context.actor.id, approvedAt: getNow(context) };
    await context.database
      .insertInto('timesheetApprovals')
      .values(employeeIds.map((employeeId) => ({ ...approval, employeeId })))
      .execute();
    await sendNotifications(context, {
      employeeIds,
      category: 'decision',
      title: `${context.actor.name} approved your hours`,
      body: `Your hours for ${formatWeek(weekStart)} are now locked.`,
      target: `/hours?date=${weekStart}`,
    });
    return { approvedCount: employeeIds.length };
  });
}

export function reopenTimesheet(outerContext: RequestContext, { employeeId, weekStart, reason }: ReopenTimesheetInput) {
  return runInTransaction(outerContext, async (context) => {
    await lockReviewableTimesheets(context, [employeeId], weekStart);
    await context.database
      .updateTable('timesheetApprovals')
      .set({ reopenedById: context.actor.id, reopenedAt: getNow(context), reopenReason: reason })
      .where('employeeId', '=', employeeId)
      .where('weekStart', '=', weekStart)
      .where('reopenedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => createConflictError('invalid_status', 'This week is already open.'));
    await sendNotifications(context, {
      employeeIds: [employeeId],
      category: 'decision',
      title: `${context.actor.name} reopened your hours`,
      body: `${formatWeek(weekStart)}: ${reason}`,
      target: `/hours?date=${weekStart}`,
    });
    return getTimesheet(context, employeeId, weekStart);
  });
}

async function getTimesheet(context: RequestContext, employeeId: string, date: string): Promise<Timesheet> {
  const [timesheet] = await listWeekTimesheets(context, [employeeId], date);
  if (!timesheet) throw createNotFoundError('timesheet');
  return timesheet;
}

async function listWeekTimesheets(context: RequestContext, employeeIds: string[], date: string) {
  const employees = await selectVisibleEmployees(context).where('id', 'in', employeeIds).execute();
  return buildTimesheets(context, employees, { from: date, to: date });
}

/** Reads the timesheets after taking the lock that every write to a time entry takes. */
async function lockReviewableTimesheets(context: RequestContext, employeeIds: string[], weekStart: string) {
  if (weekStart > getToday(context)) throw createFieldError('weekStart', 'This week has not started yet.');

  await lockEmployees(context, employeeIds);
  const timesheets = await listWeekTimesheets(context, employeeIds, weekStart);
  if (timesheets.length < employeeIds.length) throw createNotFoundError('timesheet');
  if (timesheets.some(({ allowedActions }) => allowedActions.length === 0)) {
    throw createForbiddenError('You cannot review your own hours.');
  }
  return timesheets;
}
