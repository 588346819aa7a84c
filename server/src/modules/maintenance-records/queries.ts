import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getMaintenanceDueLimit } from '../equipment/queries.ts';
import { isCatalogIncident } from '../incidents/service.ts';
import type { ListMaintenanceRecordsQuery } from './schemas.ts';

function selectMaintenanceRecords({ database }: Context) {
  return database
    .selectFrom('maintenanceRecords')
    .selectAll()
    .select(
      sql<string[]>`array(
        select id from incidents where maintenance_record_id = maintenance_records.id order by created_at, id
      )`.as('resolvedIncidentIds'),
    );
}

export async function listMaintenanceRecords(context: Context, filter: ListMaintenanceRecordsQuery) {
  const { equipmentId, from, to, cursor, limit } = filter;
  let query = selectMaintenanceRecords(context).where(isAfterCursor(['date', 'sequenceNumber'], 'desc', cursor));
  if (equipmentId) query = query.where('equipmentId', '=', equipmentId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);

  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.date, row.sequenceNumber]);
}

export function getMaintenanceRecord(context: Context, id: string) {
  return selectMaintenanceRecords(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('maintenance record'));
}

export function selectDueEquipment(context: Context) {
  return context.database
    .selectFrom('equipment')
    .where('archived', '=', false)
    .where('nextDue', '<=', getMaintenanceDueLimit(context));
}

export async function getMaintenanceSummary(context: Context) {
  const countRows = context.database.fn.countAll<number>().as('count');
  const openIncidents = await context.database
    .selectFrom('incidents')
    .select(countRows)
    .where('resolved', '=', false)
    .where(isCatalogIncident)
    .executeTakeFirstOrThrow();
  const dueEquipment = await selectDueEquipment(context).select(countRows).executeTakeFirstOrThrow();
  return { openIncidentCount: openIncidents.count, dueEquipmentCount: dueEquipment.count };
}
