import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { getNow } from '../../time/calendar.ts';
import { listReviewerIds } from '../employees/access.ts';
import { sendNotifications } from '../notifications/send.ts';
import { formatWeek } from './build.ts';

/** The SQL condition that a row of `leave_requests` covers a working day of a current row of `timesheet_approvals`. */
export function isApprovalAffectedByLeave() {
  return sql<SqlBool>`timesheet_approvals.employee_id = leave_requests.employee_id
    and timesheet_approvals.reopened_at is null
    and exists (
      select from company, unnest(company.working_days) as iso_weekday
      where timesheet_approvals.week_start + iso_weekday - 1
        between leave_requests.start_date and leave_requests.end_date
    )`;
}

/**
 * Reopens each approved week whose payroll rows the leave changes, so that no export calls unreviewed rows approved.
 * The caller holds `lockEmployees` for the requester.
 */
export async function reopenWeeksAffectedByLeave(
  context: RequestContext,
  request: { id: string; employeeId: string; employeeName: string; teamKey: string },
  reason: string,
): Promise<void> {
  const { id, employeeId, employeeName, teamKey } = request;
  const reopenedWeeks = await context.database
    .updateTable('timesheetApprovals')
    .from('leaveRequests')
    .set({ reopenedById: context.actor.id, reopenedAt: getNow(context), reopenReason: reason })
    .where('leaveRequests.id', '=', id)
    .where(isApprovalAffectedByLeave())
    .returning('timesheetApprovals.weekStart')
    .execute();
  if (reopenedWeeks.length === 0) return;

  const reviewerIds = await listReviewerIds(context, { id: employeeId, teamKey });
  for (const { weekStart } of reopenedWeeks) {
    await sendNotifications(context, {
      employeeIds: reviewerIds,
      category: 'request',
      title: `${employeeName}’s week needs a new approval`,
      body: `${formatWeek(weekStart)}: ${reason}`,
      target: `/timesheets/${employeeId}?date=${weekStart}`,
    });
  }
}
