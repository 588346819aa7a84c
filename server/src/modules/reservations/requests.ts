import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import { parseInput } from '../../http/validation.ts';
import { getNow, getToday } from '../../time/calendar.ts';
import { formatDateRange } from '../../time/format.ts';
import { listReviewerIds } from '../employees/access.ts';
import { formatEquipmentName, lockReservableEquipment } from '../equipment/availability.ts';
import { sendNotifications } from '../notifications/send.ts';
import { lockReservationForAction } from './locking.ts';
import { getReservation } from './queries.ts';
import { reservationDatesSchema, type CreateReservationInput, type UpdateReservationInput } from './schemas.ts';

export function createReservation(outerContext: RequestContext, input: CreateReservationInput) {
  const { equipmentId, jobId, from, to } = input;
  return createIdempotently(outerContext, {
    table: 'reservations',
    authorColumn: 'requesterId',
    id: input.id,
    insert: async (context, id) => {
      const { database, actor } = context;
      assertStartNotPast(context, from);
      if (jobId) await lockUncancelledJob(context, jobId);
      const equipment = await lockReservableEquipment(context, equipmentId, input);

      await database
        .insertInto('reservations')
        .values({
          id,
          equipmentId,
          jobId,
          requesterId: actor.id,
          fromDate: from,
          toDate: to,
          createdAt: getNow(context),
        })
        .execute();
      await sendNotifications(context, {
        employeeIds: await listReviewerIds(context, actor),
        category: 'request',
        title: 'Reservation to review',
        body: `${actor.name} asks for ${formatEquipmentName(equipment)} on ${formatDateRange(input)}.`,
        target: `/reservations/${id}`,
      });
    },
    load: getReservation,
  });
}

export function updateReservation(outerContext: RequestContext, id: string, changes: UpdateReservationInput) {
  return runInTransaction(outerContext, async (context) => {
    if (changes.jobId) await lockUncancelledJob(context, changes.jobId);
    const reservation = await lockReservationForAction(context, id, 'edit');
    const dates = parseInput(reservationDatesSchema, { ...reservation, ...changes });
    if (dates.from !== reservation.from) assertStartNotPast(context, dates.from);
    await lockReservableEquipment(context, reservation.equipmentId, dates);

    await context.database
      .updateTable('reservations')
      .set({ fromDate: dates.from, toDate: dates.to, jobId: changes.jobId })
      .where('id', '=', id)
      .execute();
    return getReservation(context, id);
  });
}

function assertStartNotPast(context: Context, from: string): void {
  if (from < getToday(context)) throw createFieldError('from', 'A reservation cannot start in the past.');
}

// FOR SHARE waits for a concurrent cancellation, which would otherwise miss the new reservation.
async function lockUncancelledJob({ database }: Context, jobId: string): Promise<void> {
  const job = await database.selectFrom('jobs').select('status').where('id', '=', jobId).forShare().executeTakeFirst();
  if (!job) throw createFieldError('jobId', 'This job no longer exists.');
  if (job.status === 'cancelled') throw createFieldError('jobId', 'This job is cancelled.');
}
