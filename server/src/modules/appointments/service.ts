import type { RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createFieldError, createForbiddenError } from '../../http/errors.ts';
import { assertEmployeesActive } from '../employees/access.ts';
import { notifyAppointmentCreated, notifyAppointmentDeleted, notifyAppointmentUpdated } from './notifications.ts';
import { getAppointment } from './queries.ts';
import type { Appointment, CreateAppointmentInput, UpdateAppointmentInput } from './schemas.ts';

export function createAppointment(outerContext: RequestContext, input: CreateAppointmentInput) {
  const { start, end, kind = 'appointment', attendeeIds = [], ...columns } = input;
  return createIdempotently(outerContext, {
    table: 'appointments',
    authorColumn: 'ownerId',
    id: input.id,
    async insert(context, id) {
      assertEndAfterStart(start, end);
      await context.database
        .insertInto('appointments')
        .values({ ...columns, id, kind, ownerId: context.actor.id, startTime: start, endTime: end })
        .execute();
      await replaceAttendees(context, { id, kind, ownerId: context.actor.id, attendeeIds: [] }, attendeeIds);
      await notifyAppointmentCreated(context, await getAppointment(context, id));
    },
    load: getAppointment,
  });
}

export function updateAppointment(outerContext: RequestContext, id: string, changes: UpdateAppointmentInput) {
  return runInTransaction(outerContext, async (context) => {
    const previous = await lockAppointment(context, id, 'edit');
    const { start = previous.start, end = previous.end, kind = previous.kind, attendeeIds, ...columns } = changes;
    assertEndAfterStart(start, end);
    await context.database
      .updateTable('appointments')
      .set({ ...columns, kind, startTime: start, endTime: end })
      .where('id', '=', id)
      .execute();
    const retainedAttendeeIds = kind === 'meeting' ? previous.attendeeIds : [];
    await replaceAttendees(context, { ...previous, kind }, attendeeIds ?? retainedAttendeeIds);

    const current = await getAppointment(context, id);
    await notifyAppointmentUpdated(context, previous, current);
    return current;
  });
}

export function deleteAppointment(outerContext: RequestContext, id: string): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const appointment = await lockAppointment(context, id, 'delete');
    await context.database.deleteFrom('appointments').where('id', '=', id).execute();
    await notifyAppointmentDeleted(context, appointment);
  });
}

/** Loads the appointment for `action`. The lock keeps concurrent edits from validating against stale times. */
async function lockAppointment(context: RequestContext, id: string, action: Appointment['allowedActions'][number]) {
  await acquireTransactionLock(context, id);
  const appointment = await getAppointment(context, id);
  if (!appointment.allowedActions.includes(action)) {
    throw createForbiddenError(
      `Only ${appointment.ownerName} or their manager can ${action} this ${appointment.kind}.`,
    );
  }
  return appointment;
}

function assertEndAfterStart(start: string, end: string): void {
  if (end <= start) throw createFieldError('end', 'The end time must be after the start time.');
}

async function replaceAttendees(
  context: RequestContext,
  appointment: Pick<Appointment, 'id' | 'kind' | 'ownerId' | 'attendeeIds'>,
  requestedIds: string[],
): Promise<void> {
  const attendeeIds = requestedIds.filter((id) => id !== appointment.ownerId);
  if (appointment.kind !== 'meeting' && attendeeIds.length > 0) {
    throw createFieldError('attendeeIds', 'Only a meeting can have attendees.');
  }
  // An attendee who was deactivated after the invitation does not block an edit.
  const addedIds = attendeeIds.filter((id) => !appointment.attendeeIds.includes(id));
  await assertEmployeesActive(context, addedIds, 'attendeeIds');

  await context.database.deleteFrom('appointmentAttendees').where('appointmentId', '=', appointment.id).execute();
  if (attendeeIds.length === 0) return;
  await context.database
    .insertInto('appointmentAttendees')
    .values(attendeeIds.map((employeeId) => ({ appointmentId: appointment.id, employeeId })))
    .execute();
}
