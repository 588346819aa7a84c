import type { RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.ts';
import { countDaysBetween, getNow } from '../../time/calendar.ts';
import { formatDateRange } from '../../time/format.ts';
import { listReviewerIds } from '../employees/access.ts';
import { sendNotifications } from '../notifications/send.ts';
import { lockEmployees } from '../time-entries/locks.ts';
import { reopenWeeksAffectedByLeave } from '../timesheets/leave-changes.ts';
import { formatLeave } from './labels.ts';
import { selectActiveLeave } from './periods.ts';
import { getLeaveRequest, getLeaveRequestDetail } from './queries.ts';
import type { CreateLeaveRequestInput, LeaveAction, LeaveFields, UpdateLeaveRequestInput } from './schemas.ts';

const MAX_LEAVE_DAY_COUNT = 366;

type LoadedRequest = Awaited<ReturnType<typeof getLeaveRequest>>;

export function createLeaveRequest(outerContext: RequestContext, input: CreateLeaveRequestInput) {
  return createIdempotently(outerContext, {
    table: 'leaveRequests',
    authorColumn: 'employeeId',
    id: input.id,
    async insert(context, id) {
      const { database, actor } = context;
      await lockEmployees(context, [actor.id]);
      await assertLeaveValid(context, id, input);
      await database
        .insertInto('leaveRequests')
        .values({ ...input, id, employeeId: actor.id, createdAt: getNow(context) })
        .execute();
      await notifyReviewers(context, id, input, `${actor.name} asks for leave`);
    },
    load: getLeaveRequestDetail,
  });
}

export function updateLeaveRequest(outerContext: RequestContext, id: string, changes: UpdateLeaveRequestInput) {
  return runAction(outerContext, id, 'edit', async (context, request) => {
    const fields = { ...request, ...changes };
    await assertLeaveValid(context, id, fields);
    // Setting `id` keeps the statement valid when `changes` is empty.
    await context.database
      .updateTable('leaveRequests')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute();
    if (formatLeave(fields) !== formatLeave(request)) {
      await notifyReviewers(context, id, fields, `${context.actor.name} changed a leave request`);
    }
  });
}

export function approveLeaveRequest(outerContext: RequestContext, id: string) {
  return runAction(outerContext, id, 'approve', (context, request) => recordDecision(context, request, 'approved'));
}

export function rejectLeaveRequest(outerContext: RequestContext, id: string, reason: string) {
  return runAction(outerContext, id, 'reject', (context, request) =>
    recordDecision(context, request, 'rejected', reason),
  );
}

/** The requester cancels a pending request. A reviewer cancels approved leave, with a `reason`. */
export function cancelLeaveRequest(outerContext: RequestContext, id: string, reason?: string) {
  return runAction(outerContext, id, 'cancel', async (context, request) => {
    if (request.status === 'approved') {
      if (!reason) throw createFieldError('reason', 'Give a reason.');
      await recordDecision(context, request, 'cancelled', reason);
      return;
    }
    await context.database.updateTable('leaveRequests').set({ status: 'cancelled' }).where('id', '=', id).execute();
    await notifyReviewers(context, id, request, `${context.actor.name} cancelled a leave request`);
  });
}

/** Locks the requester, checks that the actor may take `action` now, runs `applyAction` and returns the new state. */
function runAction(
  outerContext: RequestContext,
  id: string,
  action: LeaveAction,
  applyAction: (context: RequestContext, request: LoadedRequest) => Promise<void>,
) {
  return runInTransaction(outerContext, async (context) => {
    const { employeeId } = await context.database
      .selectFrom('leaveRequests')
      .select('employeeId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('leave request'));
    await lockEmployees(context, [employeeId]);

    const request = await getLeaveRequest(context, id);
    if (!request.allowedActions.includes(action)) throw createActionError(request, action);
    await applyAction(context, request);
    return getLeaveRequestDetail(context, id);
  });
}

function createActionError(request: LoadedRequest, action: LeaveAction) {
  const isReview = action === 'approve' || action === 'reject';
  if (isReview && !request.isReviewer) return createForbiddenError('You cannot review your own request.');
  if (request.status === 'pending') {
    return createForbiddenError(`Only ${request.employeeName} can ${action} this request.`);
  }
  return createConflictError('invalid_status', `This request is already ${request.status}.`);
}

async function assertLeaveValid(
  context: RequestContext,
  id: string,
  { startDate, endDate, halfDay }: LeaveFields,
): Promise<void> {
  if (endDate < startDate) throw createFieldError('endDate', 'The last day cannot be before the first day.');
  if (halfDay && endDate !== startDate) throw createFieldError('halfDay', 'A half day needs a single date.');
  if (countDaysBetween(startDate, endDate) >= MAX_LEAVE_DAY_COUNT) {
    throw createFieldError('endDate', `Ask for at most ${MAX_LEAVE_DAY_COUNT} days at a time.`);
  }

  const overlappingLeave = await selectActiveLeave(context, { from: startDate, to: endDate })
    .where('employeeId', '=', context.actor.id)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (overlappingLeave) {
    const dates = formatDateRange({ from: overlappingLeave.startDate, to: overlappingLeave.endDate });
    throw createConflictError(
      'leave_overlap',
      `These dates overlap your ${overlappingLeave.status} leave on ${dates}.`,
    );
  }
}

async function recordDecision(
  context: RequestContext,
  request: LoadedRequest,
  status: 'approved' | 'rejected' | 'cancelled',
  reason?: string,
): Promise<void> {
  const { database, actor } = context;
  await database
    .updateTable('leaveRequests')
    .set({ status, reason, reviewerId: actor.id, reviewedAt: getNow(context) })
    .where('id', '=', request.id)
    .execute();
  await sendNotifications(context, {
    employeeIds: [request.employeeId],
    category: 'decision',
    title: `${actor.name} ${status} your leave`,
    body: reason ? `${formatLeave(request)}: ${reason}` : formatLeave(request),
    target: `/leave/${request.id}`,
  });
  if (status !== 'rejected') {
    await reopenWeeksAffectedByLeave(context, request, `Leave was ${status} (${formatLeave(request)}).`);
  }
}

async function notifyReviewers(context: RequestContext, id: string, fields: LeaveFields, title: string): Promise<void> {
  await sendNotifications(context, {
    employeeIds: await listReviewerIds(context, context.actor),
    category: 'request',
    title,
    body: formatLeave(fields),
    target: `/leave/${id}`,
  });
}
