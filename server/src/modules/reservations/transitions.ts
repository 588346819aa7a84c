import type { Updateable } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import type { Reservations } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError } from '../../http/errors.ts';
import { getToday } from '../../time/calendar.ts';
import { lockReservableEquipment } from '../equipment/availability.ts';
import { lockReservationForAction } from './locking.ts';
import { notifyRequester } from './notifications.ts';
import { getReservation } from './queries.ts';
import { EXPIRED_MESSAGE } from './rules.ts';

export function approveReservation(outerContext: RequestContext, id: string) {
  return runInTransaction(outerContext, async (context) => {
    const reservation = await lockReservationForAction(context, id, 'approve');
    if (reservation.to < getToday(context)) throw createConflictError('reservation_expired', EXPIRED_MESSAGE);
    await lockReservableEquipment(context, reservation.equipmentId, reservation);

    await updateLockedReservation(context, id, { status: 'approved', reviewerId: context.actor.id });
    await notifyRequester(context, reservation, 'Reservation approved');
    return getReservation(context, id);
  });
}

export function rejectReservation(outerContext: RequestContext, id: string, { reason }: { reason: string }) {
  return runInTransaction(outerContext, async (context) => {
    const reservation = await lockReservationForAction(context, id, 'reject');
    await updateLockedReservation(context, id, { status: 'rejected', reviewerId: context.actor.id, reason });
    await notifyRequester(context, reservation, 'Reservation rejected', reason);
    return getReservation(context, id);
  });
}

export function cancelReservation(outerContext: RequestContext, id: string, { reason }: { reason?: string }) {
  return runInTransaction(outerContext, async (context) => {
    const reservation = await lockReservationForAction(context, id, 'cancel');
    const isRequester = reservation.requesterId === context.actor.id;
    if (!isRequester && !reason) throw createFieldError('reason', 'Give a reason.');

    const reviewerId = isRequester ? null : context.actor.id;
    await updateLockedReservation(context, id, { status: 'cancelled', reviewerId, reason });
    await notifyRequester(context, reservation, 'Reservation cancelled', reason);
    return getReservation(context, id);
  });
}

export function returnReservation(outerContext: RequestContext, id: string) {
  return runInTransaction(outerContext, async (context) => {
    const reservation = await lockReservationForAction(context, id, 'return');
    await updateLockedReservation(context, id, { status: 'returned' });
    await notifyRequester(context, reservation, 'Return recorded');
    return getReservation(context, id);
  });
}

/** The caller holds the reservation's lock and has checked its status. */
export async function updateLockedReservation({ database }: Context, id: string, changes: Updateable<Reservations>) {
  await database.updateTable('reservations').set(changes).where('id', '=', id).execute();
}
