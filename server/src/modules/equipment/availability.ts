import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { EquipmentCondition } from '../../db/tables.ts';
import { createConflictError, createNotFoundError } from '../../http/errors.ts';
import type { DateRange } from '../../time/calendar.ts';
import { formatDateRange } from '../../time/format.ts';

interface EquipmentState {
  condition: EquipmentCondition;
  archived: boolean;
}

interface NamedEquipment {
  name: string;
  reference: string;
}

export type LockedEquipment = EquipmentState & NamedEquipment & { id: string };

/** `Tile hoist (HOI-002)` */
export function formatEquipmentName({ name, reference }: NamedEquipment): string {
  return `${name} (${reference})`;
}

export function isEquipmentUsable({ condition, archived }: EquipmentState): boolean {
  return condition === 'in_service' && !archived;
}

/** The user-facing reason why the item cannot be reserved, or null when it can. */
export function describeUnusableEquipment(equipment: EquipmentState & NamedEquipment): string | null {
  if (isEquipmentUsable(equipment)) return null;
  const name = formatEquipmentName(equipment);
  if (equipment.archived) return `${name} is no longer in the catalog.`;
  return equipment.condition === 'in_maintenance' ? `${name} is in maintenance.` : `${name} is out of service.`;
}

export function describeBooking(equipment: NamedEquipment, booking: DateRange): string {
  return `${formatEquipmentName(equipment)} is already booked on ${formatDateRange(booking)}.`;
}

/** The SQL condition that the item in `equipmentIdColumn` has an approved reservation that ended before `today`. */
export function isEquipmentOverdue(equipmentIdColumn: string, today: string): RawBuilder<boolean> {
  return sql`exists (
    select from reservations overdue
    where overdue.equipment_id = ${sql.ref(equipmentIdColumn)} and overdue.status = 'approved' and overdue.to_date < ${today}
  )`;
}

/**
 * Serializes every change of an item's condition or approved dates, until the transaction ends.
 * The lock order is job, reservation, then equipment by ascending id.
 */
export function lockEquipment({ database }: Context, id: string): Promise<LockedEquipment> {
  return database
    .selectFrom('equipment')
    .select(['id', 'name', 'reference', 'condition', 'archived'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('equipment'));
}

/** Locks the item, and throws a 409 that names it unless it is usable and has no approved reservation on `dates`. */
export async function lockReservableEquipment(
  context: Context,
  id: string,
  dates: DateRange,
): Promise<LockedEquipment> {
  const equipment = await lockEquipment(context, id);
  const unusableReason = describeUnusableEquipment(equipment);
  if (unusableReason) throw createConflictError('equipment_unavailable', unusableReason);

  const booking = await context.database
    .selectFrom('reservations')
    .select(['fromDate as from', 'toDate as to'])
    .where('equipmentId', '=', id)
    .where('status', '=', 'approved')
    .where('fromDate', '<=', dates.to)
    .where('toDate', '>=', dates.from)
    .orderBy('fromDate')
    .limit(1)
    .executeTakeFirst();
  if (booking) throw createConflictError('reservation_overlap', describeBooking(equipment, booking));
  return equipment;
}
