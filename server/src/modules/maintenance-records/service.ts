import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import { getToday, toLocalDate } from '../../time/calendar.ts';
import { lockCatalogEquipment, setEquipmentCondition } from '../equipment/service.ts';
import { getMaintenanceRecord } from './queries.ts';
import type { CreateMaintenanceRecordInput, UpdateMaintenanceRecordInput } from './schemas.ts';

export function createMaintenanceRecord(
  outerContext: RequestContext,
  { resolvedIncidentIds, ...input }: CreateMaintenanceRecordInput,
) {
  const { equipmentId } = input;
  return createIdempotently(outerContext, {
    table: 'maintenanceRecords',
    authorColumn: 'createdById',
    id: input.id,
    insert: async (context, id) => {
      const { database, actor, timeZone } = context;
      assertDatesValid(context, input);
      await lockCatalogEquipment(context, equipmentId);
      await database
        .insertInto('maintenanceRecords')
        .values({ ...input, id, doneBy: input.doneBy ?? actor.name, createdById: actor.id })
        .execute();

      const defaultIncidentIds = (await listOpenIncidents(context, equipmentId))
        .filter(({ createdAt }) => toLocalDate(createdAt, timeZone) <= input.date)
        .map((incident) => incident.id);
      await setResolvedIncidents(context, { id, equipmentId }, resolvedIncidentIds ?? defaultIncidentIds);
      const isUnsafe = await hasOpenHighSeverityIncident(context, equipmentId);
      await setEquipmentCondition(context, equipmentId, isUnsafe ? 'out_of_service' : 'in_service');
      await refreshNextDue(context, equipmentId);
    },
    load: getMaintenanceRecord,
  });
}

/** A correction changes the item's condition only when it resolves or reopens its last high-severity incident. */
export function updateMaintenanceRecord(
  outerContext: RequestContext,
  id: string,
  { resolvedIncidentIds, ...changes }: UpdateMaintenanceRecordInput,
) {
  return runInTransaction(outerContext, async (context) => {
    const { equipmentId } = await getMaintenanceRecord(context, id);
    const { condition } = await lockCatalogEquipment(context, equipmentId);
    assertDatesValid(context, { ...(await getMaintenanceRecord(context, id)), ...changes });
    // Setting `id` keeps the statement valid when `changes` is empty.
    await context.database
      .updateTable('maintenanceRecords')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute();

    if (resolvedIncidentIds) {
      const wasUnsafe = await hasOpenHighSeverityIncident(context, equipmentId);
      await setResolvedIncidents(context, { id, equipmentId }, resolvedIncidentIds);
      const isUnsafe = await hasOpenHighSeverityIncident(context, equipmentId);
      if (isUnsafe !== wasUnsafe && condition !== 'in_maintenance') {
        await setEquipmentCondition(context, equipmentId, isUnsafe ? 'out_of_service' : 'in_service');
      }
    }
    await refreshNextDue(context, equipmentId);
    return getMaintenanceRecord(context, id);
  });
}

function assertDatesValid(context: Context, { date, nextDue }: { date: string; nextDue?: string | null }): void {
  if (date > getToday(context)) throw createFieldError('date', 'Maintenance cannot be dated in the future.');
  if (nextDue && nextDue <= date) throw createFieldError('nextDue', 'The next maintenance must come after this one.');
}

function listOpenIncidents({ database }: Context, equipmentId: string) {
  return database
    .selectFrom('incidents')
    .select(['id', 'severity', 'createdAt'])
    .where('equipmentId', '=', equipmentId)
    .where('resolved', '=', false)
    .execute();
}

async function hasOpenHighSeverityIncident(context: Context, equipmentId: string): Promise<boolean> {
  return (await listOpenIncidents(context, equipmentId)).some(({ severity }) => severity === 'high');
}

/** Makes `incidentIds` the record's complete list. An incident that was resolved otherwise stays as it is. */
async function setResolvedIncidents(
  { database }: Context,
  record: { id: string; equipmentId: string },
  incidentIds: string[],
): Promise<void> {
  await database
    .updateTable('incidents')
    .set({ resolved: false, maintenanceRecordId: null })
    .where('maintenanceRecordId', '=', record.id)
    .execute();
  if (incidentIds.length === 0) return;

  const incidents = await database
    .selectFrom('incidents')
    .select('id')
    .where('id', 'in', incidentIds)
    .where('equipmentId', '=', record.equipmentId)
    .execute();
  if (incidents.length < incidentIds.length) {
    throw createFieldError('resolvedIncidentIds', 'One of these incidents is not about this item.');
  }
  await database
    .updateTable('incidents')
    .set({ resolved: true, maintenanceRecordId: record.id })
    .where('id', 'in', incidentIds)
    .where('resolved', '=', false)
    .execute();
}

async function refreshNextDue({ database }: Context, equipmentId: string): Promise<void> {
  const latestNextDue = database
    .selectFrom('maintenanceRecords')
    .select('nextDue')
    .where('equipmentId', '=', equipmentId)
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1);
  await database.updateTable('equipment').set({ nextDue: latestNextDue }).where('id', '=', equipmentId).execute();
}
