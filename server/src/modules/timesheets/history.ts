import type { Context } from '../../context.ts';
import type { DateRange } from '../../time/calendar.ts';
import type { TimesheetEvent } from './schemas.ts';

export type WeekEvent = TimesheetEvent & { employeeId: string; weekStart: string };

/** Every approval and reopening of the weeks that start within the dates, oldest first. */
export async function listWeekEvents(
  { database }: Context,
  employeeIds: string[],
  { from, to }: DateRange,
): Promise<WeekEvent[]> {
  const approvals = await database
    .selectFrom('timesheetApprovals')
    .innerJoin('employees as approvers', 'approvers.id', 'approvedById')
    .leftJoin('employees as reopeners', 'reopeners.id', 'reopenedById')
    .selectAll('timesheetApprovals')
    .select(['approvers.name as approverName', 'reopeners.name as reopenerName'])
    .where('employeeId', 'in', employeeIds)
    .where('weekStart', '>=', from)
    .where('weekStart', '<=', to)
    .orderBy('timesheetApprovals.id')
    .execute();

  return approvals.flatMap((approval): WeekEvent[] => {
    const { employeeId, weekStart, reopenedById, reopenerName, reopenedAt } = approval;
    const approvedEvent: WeekEvent = {
      employeeId,
      weekStart,
      action: 'approved',
      reviewerId: approval.approvedById,
      reviewerName: approval.approverName,
      at: approval.approvedAt,
      reason: null,
    };
    if (reopenedById === null || reopenerName === null || reopenedAt === null) return [approvedEvent];

    const reopenedEvent: WeekEvent = {
      employeeId,
      weekStart,
      action: 'reopened',
      reviewerId: reopenedById,
      reviewerName: reopenerName,
      at: reopenedAt,
      reason: approval.reopenReason,
    };
    return [approvedEvent, reopenedEvent];
  });
}
