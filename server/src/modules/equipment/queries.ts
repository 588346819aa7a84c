import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context, RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import type { DB } from '../../db/tables.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { addDaysToDate, getToday } from '../../time/calendar.ts';
import { hasRole, isManagerOf, type Actor } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { isEquipmentUsable } from './availability.ts';
import type { EquipmentAction, EquipmentStatus, EquipmentSummary, ListEquipmentQuery } from './schemas.ts';

const MAINTENANCE_NOTICE_DAYS = 14;

const SUMMARY_COLUMNS = [
  'equipment.id',
  'equipment.name',
  'equipment.reference',
  'equipment.category',
  'equipment.condition',
  'equipment.archived',
] as const;

/** Maintenance counts as due when `nextDue` is on or before this date. */
export function getMaintenanceDueLimit(context: Context): string {
  return addDaysToDate(getToday(context), MAINTENANCE_NOTICE_DAYS);
}

/** A subquery for the item in `equipmentIdColumn`, as one JSON object. */
export function selectEquipmentSummary(equipmentIdColumn: string): RawBuilder<EquipmentSummary> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('equipment')
      .select(SUMMARY_COLUMNS)
      .select(selectMediaUrl('equipment.photoId').as('photoUrl'))
      .where('equipment.id', '=', sql.ref<string>(equipmentIdColumn)),
  ).$castTo<EquipmentSummary>();
}

/** The approved reservations that have started, overdue ones included. */
function selectStartedReservations(context: Context) {
  return context.database
    .selectFrom('reservations')
    .where('status', '=', 'approved')
    .where('fromDate', '<=', getToday(context));
}

const statusExpression = sql<EquipmentStatus>`case
  when equipment.condition <> 'in_service' then equipment.condition::text
  when current_reservation.to_date is not null then 'reserved'
  else 'available' end`;

/** Equivalent to `statusExpression = status`, in a form that the planner can answer from an index. */
function hasStatus(context: Context, status: EquipmentStatus): RawBuilder<boolean> {
  if (status !== 'reserved' && status !== 'available') return sql`equipment.condition = ${status}`;
  const reservedIds = selectStartedReservations(context).select('equipmentId');
  // ARRAY() makes the planner start from the reserved items, where IN would scan the catalog in name order.
  const idCondition = status === 'reserved' ? sql`= any(array${reservedIds})` : sql`not in ${reservedIds}`;
  return sql`equipment.condition = 'in_service' and equipment.id ${idCondition}`;
}

function selectEquipment(context: Context) {
  return context.database
    .selectFrom('equipment')
    .leftJoinLateral(
      // The earliest one, so an overdue reservation comes first.
      selectStartedReservations(context)
        .select('toDate')
        .where('equipmentId', '=', sql.ref<string>('equipment.id'))
        .orderBy('fromDate')
        .limit(1)
        .as('currentReservation'),
      (join) => join.onTrue(),
    )
    .select(SUMMARY_COLUMNS)
    .select(({ selectFrom, fn }) => [
      'equipment.sortName',
      'equipment.photoId',
      'equipment.nextDue',
      'currentReservation.toDate as reservedUntil',
      selectMediaUrl('equipment.photoId').as('photoUrl'),
      statusExpression.as('status'),
      sql<boolean>`coalesce(equipment.next_due <= ${getMaintenanceDueLimit(context)}, false)`.as('isMaintenanceDue'),
      selectFrom('incidents')
        .select(fn.countAll<number>().as('count'))
        .whereRef('equipmentId', '=', 'equipment.id')
        .where('resolved', '=', false)
        .$asScalar()
        .$notNull()
        .as('openIncidentCount'),
    ]);
}

export async function listEquipment(context: Context, filter: ListEquipmentQuery) {
  const { q, category, status, archived = false, cursor, limit } = filter;
  let query = selectEquipment(context)
    .where('equipment.archived', '=', archived)
    .where(isAfterCursor(['equipment.sortName', 'equipment.id'], 'asc', cursor));
  if (q) query = query.where(containsSearchText(sql.ref('equipment.searchText'), q));
  if (category) query = query.where(sql`lower(category)`, '=', sql`lower(${category})`);
  if (status) query = query.where(hasStatus(context, status));

  const rows = await query
    .orderBy('equipment.sortName')
    .orderBy('equipment.id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.sortName, row.id]);
}

export async function getEquipment(context: RequestContext, id: string) {
  const equipment = await selectEquipment(context)
    .where('equipment.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('equipment'));
  return {
    ...equipment,
    bookings: await listBookings(context, id),
    allowedActions: listAllowedActions(context.actor, equipment),
  };
}

async function listBookings({ database, actor }: RequestContext, equipmentId: string) {
  const rows = await database
    .selectFrom('reservations')
    .innerJoin('employees', 'employees.id', 'reservations.requesterId')
    .select(['reservations.id as reservationId', 'fromDate as from', 'toDate as to'])
    .select(['employees.id', 'name', 'teamKey', selectMediaUrl('employees.photoId').as('photoUrl')])
    .where('equipmentId', '=', equipmentId)
    .where('status', '=', 'approved')
    .orderBy('fromDate')
    .execute();
  return rows.map(({ reservationId, from, to, ...requester }) =>
    requester.id === actor.id || isManagerOf(actor, requester)
      ? { from, to, reservationId, requester }
      : { from, to, reservationId: null, requester: null },
  );
}

function listAllowedActions(actor: Actor, equipment: EquipmentSummary): EquipmentAction[] {
  if (equipment.archived) return hasRole(actor, 'admin') ? ['restore'] : [];

  const actions: EquipmentAction[] = ['report_incident'];
  if (isEquipmentUsable(equipment)) actions.push('reserve');
  if (hasRole(actor, 'manager')) {
    if (equipment.condition !== 'in_maintenance') actions.push('start_maintenance');
    actions.push('record_maintenance');
  }
  if (hasRole(actor, 'admin')) actions.push('edit', 'archive');
  return actions;
}
