import type { RequestContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError, createNotFoundError } from '../../http/errors.ts';
import { getToday, type DateRange } from '../../time/calendar.ts';
import { isManagerOf, loadReviewPermission } from '../employees/access.ts';
import { lockReservableEquipment } from '../equipment/availability.ts';
import { getRequester, selectReservationsForUpdate, type LockedReservation } from './locking.ts';
import { notifyRequester } from './notifications.ts';
import { selectReservationSummaries } from './queries.ts';
import { describeStatus, EXPIRED_MESSAGE, getLaterDate, getMovedDates, isOpenStatus, OPEN_STATUSES } from './rules.ts';
import { updateLockedReservation } from './transitions.ts';

const JOB_CANCELLED_REASON = 'The job was cancelled.';

/** Cancels the job's pending reservations and its approved ones that have not started. Call it in a transaction. */
export async function cancelJobReservations(context: RequestContext, jobId: string): Promise<void> {
  const today = getToday(context);
  for (const reservation of await lockOpenJobReservations(context, jobId)) {
    if (reservation.status === 'approved' && reservation.from <= today) continue;
    await updateLockedReservation(context, reservation.id, {
      status: 'cancelled',
      reviewerId: context.actor.id,
      reason: JOB_CANCELLED_REASON,
    });
    await notifyRequester(context, reservation, 'Reservation cancelled', JOB_CANCELLED_REASON);
  }
}

/**
 * Moves the job's pending and approved reservations as `getMovedDates` says. Call it in a transaction.
 * Throws a 409 that names the item when one is unusable or booked on its new dates.
 */
export async function moveJobReservations(
  context: RequestContext,
  jobId: string,
  previousJobDates: DateRange,
  nextJobDates: DateRange,
): Promise<void> {
  const today = getToday(context);
  const moves = (await lockOpenJobReservations(context, jobId))
    .map((reservation) => ({ reservation, dates: getMovedDates(reservation, previousJobDates, nextJobDates, today) }))
    .filter(({ reservation, dates }) => dates.from !== reservation.from || dates.to !== reservation.to)
    .toSorted((first, second) => first.reservation.equipmentId.localeCompare(second.reservation.equipmentId));

  // Releasing all the old dates first keeps the job's reservations of one item from blocking each other.
  for (const { reservation } of moves) await updateLockedReservation(context, reservation.id, { status: 'pending' });
  for (const { reservation, dates } of moves) {
    await rebookReservation(context, reservation, reservation.equipmentId, dates);
    await notifyRequester(context, reservation, 'Reservation moved', 'The dates of the job changed.');
  }
}

/** Every manager edits every job, so any of them may swap a job's equipment. The response omits the requester. */
export function swapReservation(outerContext: RequestContext, id: string, { equipmentId }: { equipmentId: string }) {
  return runInTransaction(outerContext, async (context) => {
    const reservation = await selectReservationsForUpdate(context).where('reservations.id', '=', id).executeTakeFirst();
    if (!reservation || (!reservation.jobId && !isManagerOf(context.actor, getRequester(reservation)))) {
      throw createNotFoundError('reservation');
    }
    const { status, from, to } = reservation;
    const today = getToday(context);
    if (!isOpenStatus(status)) throw createConflictError('invalid_transition', describeStatus(status));
    if (to < today) throw createConflictError('reservation_expired', EXPIRED_MESSAGE);
    if (equipmentId === reservation.equipmentId) throw createFieldError('equipmentId', 'Choose another item.');

    await rebookReservation(context, reservation, equipmentId, { from: getLaterDate(from, today), to });
    await notifyRequester(context, reservation, 'Equipment swapped', 'It replaces the item you had reserved.');
    return selectReservationSummaries(context).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

function lockOpenJobReservations(context: RequestContext, jobId: string) {
  return selectReservationsForUpdate(context).where('jobId', '=', jobId).where('status', 'in', OPEN_STATUSES).execute();
}

/** The change counts as the actor's approval, except that a request that they may not review stays pending. */
async function rebookReservation(
  context: RequestContext,
  reservation: LockedReservation,
  equipmentId: string,
  dates: DateRange,
): Promise<void> {
  await lockReservableEquipment(context, equipmentId, dates);
  const canReview = await loadReviewPermission(context);
  const isApproved = reservation.status === 'approved' || canReview(getRequester(reservation));
  await updateLockedReservation(context, reservation.id, {
    equipmentId,
    fromDate: dates.from,
    toDate: dates.to,
    ...(isApproved && { status: 'approved', reviewerId: context.actor.id }),
  });
}
