import { sql, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context, RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getToday } from '../../time/calendar.ts';
import { isOwnOrManaged, loadReviewPermission, type Actor } from '../employees/access.ts';
import { describeBooking, describeUnusableEquipment, isEquipmentOverdue } from '../equipment/availability.ts';
import { selectEquipmentSummary } from '../equipment/queries.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { EXPIRED_MESSAGE, findGuardFailure, OPEN_STATUSES } from './rules.ts';
import type { ListReservationsQuery, ReservationAction } from './schemas.ts';

const ACTIONS: ReservationAction[] = ['edit', 'approve', 'reject', 'cancel', 'return'];

type ReviewPermission = Awaited<ReturnType<typeof loadReviewPermission>>;
type ReservationRow = InferResult<ReturnType<typeof selectReservations>>[number];

/** The SQL condition that a row of `reservations` is past its last day and not returned. */
export function isReservationOverdue(context: Context) {
  return sql<boolean>`reservations.status = 'approved' and reservations.to_date < ${getToday(context)}`;
}

function selectReservations(context: RequestContext) {
  return context.database
    .selectFrom('reservations')
    .innerJoin('employees as requesters', 'requesters.id', 'reservations.requesterId')
    .leftJoin('employees as reviewers', 'reviewers.id', 'reservations.reviewerId')
    .leftJoin('jobs', 'jobs.id', 'reservations.jobId')
    .selectAll('reservations')
    .select([
      'reservations.fromDate as from',
      'reservations.toDate as to',
      'requesters.name as requesterName',
      'requesters.teamKey as requesterTeamKey',
      selectMediaUrl('requesters.photoId').as('requesterPhotoUrl'),
      'reviewers.name as reviewerName',
      'jobs.title as jobTitle',
      isReservationOverdue(context).as('isOverdue'),
      isEquipmentOverdue('reservations.equipmentId', getToday(context)).as('isEquipmentOverdue'),
      selectEquipmentSummary('reservations.equipmentId').as('equipment'),
    ])
    .select(({ selectFrom, fn }) => {
      const overlaps = selectFrom('reservations as others')
        .where('reservations.status', '=', 'pending')
        .whereRef('others.equipmentId', '=', 'reservations.equipmentId')
        .whereRef('others.id', '!=', 'reservations.id')
        .whereRef('others.fromDate', '<=', 'reservations.toDate')
        .whereRef('others.toDate', '>=', 'reservations.fromDate');
      return [
        overlaps
          .where('others.status', '=', 'pending')
          .select(fn.countAll<number>().as('count'))
          .$asScalar()
          .$notNull()
          .as('competingRequestCount'),
        jsonObjectFrom(
          overlaps
            .where('others.status', '=', 'approved')
            .select(['others.fromDate as from', 'others.toDate as to'])
            .orderBy('others.fromDate')
            .limit(1),
        ).as('conflictingBooking'),
      ];
    });
}

export async function listReservations(context: RequestContext, filter: ListReservationsQuery) {
  const canReview = await loadReviewPermission(context);
  const rows = await selectReservations(context)
    .where('reservations.id', '=', sql<string>`any(array${selectPageIds(context, filter, canReview)})`)
    .orderBy('reservations.fromDate', 'desc')
    .orderBy('reservations.id', 'desc')
    .execute();
  const today = getToday(context);
  const reservations = rows.map((row) => toReservation(row, context.actor, canReview, today));
  return buildPage(reservations, filter.limit, (row) => [row.from, row.id]);
}

/**
 * Below the admin role, the page is merged from the first page of each visible requester. Reading all reservations
 * by date instead would step over those of every other team.
 */
function selectPageIds(context: RequestContext, filter: ListReservationsQuery, canReview: ReviewPermission) {
  const { database, actor } = context;
  const matches = selectMatches(context, filter, canReview);
  if (actor.role === 'admin') return matches;

  const requesterMatches = matches.select('fromDate').where('requesterId', '=', sql.ref<string>('employees.id'));
  return database
    .selectFrom('employees')
    .crossJoinLateral(requesterMatches.as('matches'))
    .select('matches.id')
    .where(isOwnOrManaged(actor, 'employees.id'))
    .orderBy('matches.fromDate', 'desc')
    .orderBy('matches.id', 'desc')
    .limit(filter.limit + 1);
}

function selectMatches(context: RequestContext, filter: ListReservationsQuery, canReview: ReviewPermission) {
  const { requesterId, equipmentId, jobId, status, open, reviewable, from, to, cursor, limit } = filter;
  let query = context.database
    .selectFrom('reservations')
    .select('id')
    .where(isAfterCursor(['fromDate', 'id'], 'desc', cursor));
  if (requesterId) query = query.where('requesterId', '=', requesterId);
  if (equipmentId) query = query.where('equipmentId', '=', equipmentId);
  if (jobId) query = query.where('jobId', '=', jobId);
  if (status) query = query.where('status', '=', status);
  if (open !== undefined) query = query.where('status', open ? 'in' : 'not in', OPEN_STATUSES);
  if (reviewable) query = query.where(isReviewable(context.actor, canReview));
  if (from) query = query.where('toDate', '>=', from);
  if (to) query = query.where('fromDate', '<=', to);
  return query
    .orderBy('fromDate', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
}

export async function getReservation(context: RequestContext, id: string) {
  const row = await selectReservations(context)
    .where('reservations.id', '=', id)
    .where(isOwnOrManaged(context.actor, 'reservations.requesterId'))
    .executeTakeFirstOrThrow(() => createNotFoundError('reservation'));
  return toReservation(row, context.actor, await loadReviewPermission(context), getToday(context));
}

/** The number of rows of `GET /reservations?reviewable=true`. It is 0 below the manager role. */
export async function countReservationsToReview(context: RequestContext): Promise<number> {
  const { count } = await context.database
    .selectFrom('reservations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isOwnOrManaged(context.actor, 'reservations.requesterId'))
    .where(isReviewable(context.actor, await loadReviewPermission(context)))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listJobEquipment(context: RequestContext, jobId: string) {
  await context.database
    .selectFrom('jobs')
    .select('id')
    .where('id', '=', jobId)
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
  const items = await selectReservationSummaries(context)
    .where('jobId', '=', jobId)
    .where('status', 'in', [...OPEN_STATUSES, 'returned'])
    .orderBy('fromDate')
    .orderBy('id')
    .execute();
  return { items, nextCursor: null };
}

export function selectReservationSummaries(context: RequestContext) {
  return context.database
    .selectFrom('reservations')
    .select(['id', 'equipmentId', 'jobId', 'fromDate as from', 'toDate as to', 'status'])
    .select([
      selectEquipmentSummary('reservations.equipmentId').as('equipment'),
      isReservationOverdue(context).as('isOverdue'),
      isOwnOrManaged(context.actor, 'reservations.requesterId').$castTo<boolean>().as('isReadable'),
    ]);
}

/** Narrows the reservations that the actor may see to the pending ones that they may review. */
function isReviewable(actor: Actor, canReview: ReviewPermission) {
  return sql<boolean>`reservations.status = 'pending' and (reservations.requester_id <> ${actor.id} or ${canReview(actor)})`;
}

function toReservation(row: ReservationRow, actor: Actor, canReview: ReviewPermission, today: string) {
  const caller = {
    isRequester: row.requesterId === actor.id,
    canReview: canReview({ id: row.requesterId, teamKey: row.requesterTeamKey }),
  };
  const approvalBlockedReason = row.status === 'pending' ? describeBlockedApproval(row, today) : null;
  return {
    ...row,
    requester: { id: row.requesterId, name: row.requesterName, photoUrl: row.requesterPhotoUrl },
    approvalBlockedReason,
    allowedActions: ACTIONS.filter(
      (action) => !findGuardFailure(action, row, caller, today) && !(action === 'approve' && approvalBlockedReason),
    ),
  };
}

function describeBlockedApproval({ to, equipment, conflictingBooking }: ReservationRow, today: string): string | null {
  if (to < today) return EXPIRED_MESSAGE;
  return describeUnusableEquipment(equipment) ?? (conflictingBooking && describeBooking(equipment, conflictingBooking));
}
