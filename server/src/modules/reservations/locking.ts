import type { InferResult } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../http/errors.ts';
import { getToday } from '../../time/calendar.ts';
import { isOwnOrManaged, loadReviewPermission } from '../employees/access.ts';
import { findGuardFailure } from './rules.ts';
import type { ReservationAction } from './schemas.ts';

export type LockedReservation = InferResult<ReturnType<typeof selectReservationsForUpdate>>[number];

/** Locks the selected reservations until the transaction ends. Lock their equipment after them. */
export function selectReservationsForUpdate({ database }: Context) {
  return database
    .selectFrom('reservations')
    .innerJoin('employees', 'employees.id', 'reservations.requesterId')
    .select(['reservations.id', 'equipmentId', 'jobId', 'status', 'fromDate as from', 'toDate as to'])
    .select(['requesterId', 'employees.teamKey as requesterTeamKey'])
    .orderBy('reservations.id')
    .forUpdate('reservations');
}

/** Locks a reservation that the actor may see, and throws a 403 or 409 unless its state allows `action`. */
export async function lockReservationForAction(
  context: RequestContext,
  id: string,
  action: ReservationAction,
): Promise<LockedReservation> {
  const reservation = await selectReservationsForUpdate(context)
    .where('reservations.id', '=', id)
    .where(isOwnOrManaged(context.actor, 'reservations.requesterId'))
    .executeTakeFirstOrThrow(() => createNotFoundError('reservation'));
  const canReview = await loadReviewPermission(context);
  const caller = {
    isRequester: reservation.requesterId === context.actor.id,
    canReview: canReview(getRequester(reservation)),
  };

  const guardFailure = findGuardFailure(action, reservation, caller, getToday(context));
  if (guardFailure?.kind === 'forbidden') throw createForbiddenError(guardFailure.message);
  if (guardFailure) throw createConflictError('invalid_transition', guardFailure.message);
  return reservation;
}

export function getRequester({ requesterId, requesterTeamKey }: LockedReservation) {
  return { id: requesterId, teamKey: requesterTeamKey };
}
