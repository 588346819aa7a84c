import type { Context, RequestContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/database.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import type { EquipmentCondition } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, createConflictError } from '../../http/errors.ts';
import { getToday } from '../../time/calendar.ts';
import { setAttachments } from '../media/attachments.ts';
import { sendNotifications } from '../notifications/send.ts';
import { formatEquipmentName, lockEquipment, type LockedEquipment } from './availability.ts';
import { getEquipment } from './queries.ts';
import type { CreateEquipmentInput, UpdateEquipmentInput } from './schemas.ts';

export function createEquipment(outerContext: RequestContext, input: CreateEquipmentInput) {
  return createIdempotently(outerContext, {
    table: 'equipment',
    authorColumn: 'createdById',
    id: input.id,
    insert: async (context, id) => {
      if (input.photoId) await attachPhoto(context, id, input.photoId);
      await context.database
        .insertInto('equipment')
        .values({ ...input, id, createdById: context.actor.id })
        .execute();
    },
    load: getEquipment,
  }).catch(rethrowReferenceConflict);
}

export function updateEquipment(outerContext: RequestContext, id: string, changes: UpdateEquipmentInput) {
  return runInTransaction(outerContext, async (context) => {
    await lockEquipment(context, id);
    if (changes.photoId !== undefined) await attachPhoto(context, id, changes.photoId);
    // Setting `id` keeps the statement valid when `changes` is empty.
    await context.database
      .updateTable('equipment')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute();
    return getEquipment(context, id);
  }).catch(rethrowReferenceConflict);
}

export function archiveEquipment(outerContext: RequestContext, id: string) {
  return runInTransaction(outerContext, async (context) => {
    await lockEquipment(context, id);
    if ((await getEquipment(context, id)).bookings.length > 0) {
      const message = 'This item is still booked. Cancel or return its approved reservations first.';
      throw createConflictError('equipment_booked', message);
    }
    await context.database.updateTable('equipment').set({ archived: true }).where('id', '=', id).execute();
    return getEquipment(context, id);
  });
}

export async function restoreEquipment(context: RequestContext, id: string) {
  await context.database.updateTable('equipment').set({ archived: false }).where('id', '=', id).execute();
  return getEquipment(context, id);
}

export function startMaintenance(outerContext: RequestContext, id: string) {
  return runInTransaction(outerContext, async (context) => {
    const equipment = await lockCatalogEquipment(context, id);
    if (equipment.condition === 'in_maintenance') {
      throw createConflictError('invalid_transition', 'This item is already in maintenance.');
    }
    await setEquipmentCondition(context, id, 'in_maintenance');
    await sendNotifications(context, {
      employeeIds: await listHolderIds(context, id),
      category: 'schedule',
      title: 'Equipment in maintenance',
      body: `${formatEquipmentName(equipment)}, which you reserved, cannot be used until its maintenance is done.`,
      target: `/equipment/${id}`,
    });
    return getEquipment(context, id);
  });
}

/** Like `lockEquipment`, with a 409 for an archived item. */
export async function lockCatalogEquipment(context: Context, id: string): Promise<LockedEquipment> {
  const equipment = await lockEquipment(context, id);
  if (equipment.archived) throw createConflictError('equipment_archived', 'This item is no longer in the catalog.');
  return equipment;
}

/** The caller holds the item's lock. */
export async function setEquipmentCondition({ database }: Context, id: string, condition: EquipmentCondition) {
  await database.updateTable('equipment').set({ condition }).where('id', '=', id).execute();
}

/** The active employees who have the item, or an approved or pending reservation of it from today on. */
export async function listHolderIds(context: Context, equipmentId: string): Promise<string[]> {
  const rows = await context.database
    .selectFrom('reservations')
    .innerJoin('employees', 'employees.id', 'reservations.requesterId')
    .select('requesterId')
    .where('equipmentId', '=', equipmentId)
    .where('employees.active', '=', true)
    .where((expression) =>
      expression('status', '=', 'approved').or(
        expression('status', '=', 'pending').and('toDate', '>=', getToday(context)),
      ),
    )
    .execute();
  return rows.map(({ requesterId }) => requesterId);
}

function attachPhoto(context: RequestContext, equipmentId: string, photoId: string | null) {
  const mediaIds = photoId ? [photoId] : [];
  return setAttachments(context, { ownerType: 'equipment', ownerId: equipmentId, mediaIds, fieldName: 'photoId' });
}

function rethrowReferenceConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'equipment_reference_key')) throw error;
  const message = 'Another item, possibly an archived one, already has this reference.';
  throw new ApiError(409, { code: 'reference_taken', message, fieldErrors: { reference: message } });
}
