import { sql, type InferResult, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context, RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import type { DateRange } from '../../time/calendar.ts';
import { hasRole, isManagerOf, isOwnOrManaged, type Actor } from '../employees/access.ts';
import { selectClientIdsByName } from '../jobs/queries.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { Appointment, ListAppointmentsQuery } from './schemas.ts';

const SORT_COLUMNS = ['appointments.date', 'appointments.startTime', 'appointments.id'] as const;

/** Applies no access check: filter by `isVisibleTo`. */
function selectAppointments({ database }: Context) {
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
    ]);
}

type AppointmentRow = InferResult<ReturnType<typeof selectAppointments>>[number];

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

function isOwnedBy(employeeIds: string[]) {
  return sql<SqlBool>`appointments.owner_id in (${sql.join(employeeIds)})`;
}

function isAttendedBy(employeeIds: string[]) {
  return sql<SqlBool>`exists (
    select from appointment_attendees where appointment_id = appointments.id and employee_id = any(${employeeIds})
  )`;
}

function isVisibleTo(actor: Actor) {
  return sql<SqlBool>`(${isOwnOrManaged(actor, 'appointments.ownerId')} or ${isAttendedBy([actor.id])})`;
}

function selectVisibleIds({ database, actor }: RequestContext, { from, to }: Partial<DateRange>) {
  let query = database.selectFrom('appointments').select('appointments.id').where(isVisibleTo(actor));
  if (from) query = query.where('appointments.date', '>=', from);
  if (to) query = query.where('appointments.date', '<=', to);
  return query;
}

function selectPageIds(
  context: RequestContext,
  { q, from, to, clientId, order, cursor, limit }: ListAppointmentsQuery,
) {
  let query = selectVisibleIds(context, { from, to }).where(isAfterCursor([...SORT_COLUMNS], order, cursor));
  if (clientId) query = query.where('appointments.clientId', '=', clientId);
  if (q) {
    query = query.where((expression) =>
      expression.or([
        containsSearchText(sql.ref('appointments.searchText'), q),
        expression('appointments.clientId', 'in', selectClientIdsByName(context, q)),
      ]),
    );
  }
  for (const column of SORT_COLUMNS) query = query.orderBy(column, order);
  return query.limit(limit + 1);
}

/** Loads the union of two id queries. Each can use its own index, whereas an OR would scan every appointment. */
async function loadAppointments(
  context: RequestContext,
  [ownedIds, attendedIds]: ReturnType<typeof selectVisibleIds>[],
  order: 'asc' | 'desc',
): Promise<Appointment[]> {
  let query = selectAppointments(context).where(
    'appointments.id',
    'in',
    sql<string>`(${ownedIds} union ${attendedIds})`,
  );
  for (const column of SORT_COLUMNS) query = query.orderBy(column, order);
  const rows = await query.execute();
  return rows.map((row) => toAppointment(context.actor, row));
}

export async function getAppointment(context: RequestContext, id: string): Promise<Appointment> {
  const row = await selectAppointments(context)
    .where('appointments.id', '=', id)
    .where(isVisibleTo(context.actor))
    .executeTakeFirstOrThrow(() => createNotFoundError('appointment'));
  return toAppointment(context.actor, row);
}

export async function listAppointments(context: RequestContext, query: ListAppointmentsQuery) {
  const { employeeId, order, limit } = query;
  const pageIds = selectPageIds(context, query);
  const ownedIds = pageIds.where(
    employeeId ? isOwnedBy([employeeId]) : isOwnOrManaged(context.actor, 'appointments.ownerId'),
  );
  const attendedIds = pageIds.where(isAttendedBy([employeeId ?? context.actor.id]));
  const appointments = await loadAppointments(context, [ownedIds, attendedIds], order);
  return buildPage(appointments, limit, ({ date, start, id }) => [date, start, id]);
}

/** The visible appointments within the dates that any of `employeeIds` owns or attends, by start. */
export function listEmployeeAppointments(
  context: RequestContext,
  employeeIds: string[],
  dateRange: DateRange,
): Promise<Appointment[]> {
  const visibleIds = selectVisibleIds(context, dateRange);
  const idQueries = [visibleIds.where(isOwnedBy(employeeIds)), visibleIds.where(isAttendedBy(employeeIds))];
  return loadAppointments(context, idQueries, 'asc');
}
