import type { RequestContext } from '../../context.ts';
import { getNow } from '../../time/calendar.ts';
import { listReviewerIds } from '../employees/access.ts';
import { sendNotifications } from '../notifications/send.ts';
import { formatWeek } from './build.ts';

/**
 * Reopens each approved week whose payroll rows the leave changes, so that no export calls unreviewed rows approved.
 * The caller holds `lockEmployees` for the requester.
 */
export async function reopenWeeksAffectedByLeave(
  context: RequestContext,
  request: { employeeId: string; employeeName: string; teamKey: string; affectedWeekStarts: string[] },
  reason: string,
): Promise<void> {
  const { employeeId, employeeName, teamKey, affectedWeekStarts } = request;
  if (affectedWeekStarts.length === 0) return;

  const reopenedWeeks = await context.database
    .updateTable('timesheetApprovals')
    .set({ reopenedById: context.actor.id, reopenedAt: getNow(context), reopenReason: reason })
    .where('employeeId', '=', employeeId)
    .where('weekStart', 'in', affectedWeekStarts)
    .where('reopenedAt', 'is', null)
    .returning('weekStart')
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
