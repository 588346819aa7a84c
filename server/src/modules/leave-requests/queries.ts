import type { InferResult } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getWeekStart } from '../../time/calendar.ts';
import { loadWorkingDayPredicate } from '../company/working-days.ts';
import { isManagerOf, isOwnOrManaged, loadReviewPermission } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { selectAbsences, selectAffectedJobs, selectApprovedWeeks } from './impact.ts';
import { listWorkingDates } from './periods.ts';
import type { LeaveAction, LeavePageQuery, ListLeaveRequestsQuery } from './schemas.ts';

const SORT_COLUMNS = ['leaveRequests.startDate', 'leaveRequests.id'];

function selectVisibleRequests({ database, actor }: RequestContext) {
  return database
    .selectFrom('leaveRequests')
    .innerJoin('employees', 'employees.id', 'leaveRequests.employeeId')
    .leftJoin('employees as reviewers', 'reviewers.id', 'leaveRequests.reviewerId')
    .selectAll('leaveRequests')
    .select(['employees.name as employeeName', 'employees.teamKey', 'reviewers.name as reviewerName'])
    .select(selectMediaUrl('employees.photoId').as('employeePhotoUrl'))
    .where(isOwnOrManaged(actor, 'leaveRequests.employeeId'));
}

function selectRequestDetails(context: RequestContext) {
  return selectVisibleRequests(context).select([
    selectAbsences(context).as('absences'),
    selectAffectedJobs(context).as('jobs'),
    selectApprovedWeeks(context).as('approvedWeeks'),
  ]);
}

type LeaveRow = InferResult<ReturnType<typeof selectVisibleRequests>>[number];
type LeaveDetailRow = InferResult<ReturnType<typeof selectRequestDetails>>[number];

async function addDerivedFields<Row extends LeaveRow>(context: RequestContext, rows: Row[]) {
  const isWorkingDay = await loadWorkingDayPredicate(context);
  const canReview = await loadReviewPermission(context);
  return rows.map((row) => {
    const isRequester = row.employeeId === context.actor.id;
    const isReviewer = canReview({ id: row.employeeId, teamKey: row.teamKey });
    const allowedActions: LeaveAction[] = [];
    if (row.status === 'pending' && isRequester) allowedActions.push('edit', 'cancel');
    if (row.status === 'pending' && isReviewer) allowedActions.push('approve', 'reject');
    if (row.status === 'approved' && isReviewer) allowedActions.push('cancel');
    const workingDates = listWorkingDates(row, isWorkingDay);
    return {
      ...row,
      isReviewer,
      allowedActions,
      workingDayCount: row.halfDay ? workingDates.length / 2 : workingDates.length,
      affectedWeekStarts: [...new Set(workingDates.map(getWeekStart))],
    };
  });
}

async function toDetails(context: RequestContext, rows: LeaveDetailRow[]) {
  return (await addDerivedFields(context, rows)).map(({ absences, jobs, approvedWeeks, ...request }) => {
    const approvedWeekCount = approvedWeeks.filter(({ weekStart }) =>
      request.affectedWeekStarts.includes(weekStart),
    ).length;
    return { ...request, impact: isManagerOf(context.actor, request) ? { absences, jobs, approvedWeekCount } : null };
  });
}

export async function listLeaveRequests(
  context: RequestContext,
  { employeeId, status, from, to, cursor, limit }: ListLeaveRequestsQuery,
) {
  let query = selectVisibleRequests(context).where(isAfterCursor(SORT_COLUMNS, 'desc', cursor));
  if (employeeId) query = query.where('leaveRequests.employeeId', '=', employeeId);
  if (status) query = query.where('leaveRequests.status', '=', status);
  if (from) query = query.where('leaveRequests.endDate', '>=', from);
  if (to) query = query.where('leaveRequests.startDate', '<=', to);

  const rows = await query
    .orderBy('leaveRequests.startDate', 'desc')
    .orderBy('leaveRequests.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(await addDerivedFields(context, rows), limit, (request) => [request.startDate, request.id]);
}

export async function getLeaveRequest(context: RequestContext, id: string) {
  const rows = await selectVisibleRequests(context).where('leaveRequests.id', '=', id).execute();
  const [request] = await addDerivedFields(context, rows);
  if (!request) throw createNotFoundError('leave request');
  return request;
}

export async function getLeaveRequestDetail(context: RequestContext, id: string) {
  const rows = await selectRequestDetails(context).where('leaveRequests.id', '=', id).execute();
  const [request] = await toDetails(context, rows);
  if (!request) throw createNotFoundError('leave request');
  return request;
}

/** The pending requests that the actor may approve or reject. */
function selectReviewableRequests({ database, actor }: RequestContext, canReviewOwn: boolean) {
  const query = database
    .selectFrom('leaveRequests')
    .where('status', '=', 'pending')
    .where(isOwnOrManaged(actor, 'employeeId'));
  return canReviewOwn ? query : query.where('employeeId', '!=', actor.id);
}

export async function countLeaveRequestsToReview(context: RequestContext): Promise<number> {
  const canReview = await loadReviewPermission(context);
  const { requestCount } = await selectReviewableRequests(context, canReview(context.actor))
    .select(({ fn }) => fn.countAll<number>().as('requestCount'))
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** The leave that starts soonest comes first. */
export async function listLeaveRequestsToReview(context: RequestContext, { cursor, limit }: LeavePageQuery) {
  const canReview = await loadReviewPermission(context);
  const pageIdQuery = selectReviewableRequests(context, canReview(context.actor))
    .select('id')
    .where(isAfterCursor(SORT_COLUMNS, 'asc', cursor))
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit + 1);
  const rows = await selectRequestDetails(context)
    .where('leaveRequests.id', 'in', pageIdQuery)
    .orderBy('leaveRequests.startDate')
    .orderBy('leaveRequests.id')
    .execute();
  return buildPage(await toDetails(context, rows), limit, (request) => [request.startDate, request.id]);
}
