import { sql, type InferResult, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import type { DateRange } from '../../time/calendar.ts';
import { hasRole, isManagerOf, isOwnOrManaged, type Actor } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { Appointment, ListAppointmentsQuery } from './schemas.ts';

const SORT_COLUMNS = ['appointments.date', 'appointments.startTime', 'appointments.id'] as const;

/** The appointments that the actor owns, attends, or whose owner they manage. */
function selectVisibleAppointments({ database, actor }: RequestContext) {
  return database
    .selectFrom('appointments')
    .innerJoin('employees as owner', 'owner.id', 'appointments.ownerId')
    .leftJoin('clients', 'clients.id', 'appointments.clientId')
    .selectAll('appointments')
    .select((expression) => [
      'owner.name as ownerName',
      'owner.teamKey as ownerTeamKey',
      selectMediaUrl('owner.photoId').as('ownerPhotoUrl'),
      'clients.name as clientName',
      'clients.phone as clientPhone',
      jsonArrayFrom(
        expression
          .selectFrom('appointmentAttendees')
          .innerJoin('employees', 'employees.id', 'appointmentAttendees.employeeId')
          .select(['employees.id', 'employees.name', selectMediaUrl('employees.photoId').as('photoUrl')])
          .whereRef('appointmentAttendees.appointmentId', '=', 'appointments.id')
          .orderBy('employees.name'),
      ).as('attendees'),
    ])
    .where(
      sql<SqlBool>`(${isOwnOrManaged(actor, 'appointments.ownerId')} or exists (
        select from appointment_attendees where appointment_id = appointments.id and employee_id = ${actor.id}
      ))`,
    );
}

type AppointmentRow = InferResult<ReturnType<typeof selectVisibleAppointments>>[number];

function toAppointment(actor: Actor, { startTime, endTime, ownerTeamKey, ...row }: AppointmentRow): Appointment {
  const isEditable = row.ownerId === actor.id ? hasRole(actor, 'sales') : isManagerOf(actor, { teamKey: ownerTeamKey });
  return {
    ...row,
    start: startTime,
    end: endTime,
    attendeeIds: row.attendees.map(({ id }) => id),
    allowedActions: isEditable ? ['edit', 'delete'] : [],
  };
}

function isWithinDates({ from, to }: Partial<DateRange>) {
  return sql<SqlBool>`appointments.date between ${from ?? '-infinity'} and ${to ?? 'infinity'}`;
}

/** A union lets each branch use its own index; an OR would scan every appointment within the dates. */
function hasParticipant(employeeIds: string[], dateRange: Partial<DateRange>) {
  return sql<SqlBool>`appointments.id in (
    select id from appointments where owner_id = any(${employeeIds}) and ${isWithinDates(dateRange)}
    union all
    select appointment_id from appointment_attendees where employee_id = any(${employeeIds})
  )`;
}

export async function getAppointment(context: RequestContext, id: string): Promise<Appointment> {
  const row = await selectVisibleAppointments(context)
    .where('appointments.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('appointment'));
  return toAppointment(context.actor, row);
}

export async function listAppointments(
  context: RequestContext,
  { q, from, to, clientId, employeeId, order, cursor, limit }: ListAppointmentsQuery,
) {
  let query = selectVisibleAppointments(context)
    .where(isWithinDates({ from, to }))
    .where(isAfterCursor([...SORT_COLUMNS], order, cursor));
  if (clientId) query = query.where('appointments.clientId', '=', clientId);
  if (employeeId) query = query.where(hasParticipant([employeeId], { from, to }));
  if (q) {
    const searchText = sql<string>`normalize_search_text(concat_ws(' ', title, location, clients.name))`;
    query = query.where(containsSearchText(searchText, q));
  }
  for (const column of SORT_COLUMNS) query = query.orderBy(column, order);

  const rows = await query.limit(limit + 1).execute();
  const appointments = rows.map((row) => toAppointment(context.actor, row));
  return buildPage(appointments, limit, ({ date, start, id }) => [date, start, id]);
}

/** The visible appointments within the dates that any of `employeeIds` owns or attends, by start. */
export async function listEmployeeAppointments(
  context: RequestContext,
  employeeIds: string[],
  dateRange: DateRange,
): Promise<Appointment[]> {
  let query = selectVisibleAppointments(context)
    .where(isWithinDates(dateRange))
    .where(hasParticipant(employeeIds, dateRange));
  for (const column of SORT_COLUMNS) query = query.orderBy(column);

  const rows = await query.execute();
  return rows.map((row) => toAppointment(context.actor, row));
}
