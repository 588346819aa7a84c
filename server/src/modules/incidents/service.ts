import { sql, type InferResult } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getNow } from '../../time/calendar.ts';
import { hasRole, listActiveEmployeeIds, type Actor } from '../employees/access.ts';
import { formatEquipmentName, lockEquipment, type LockedEquipment } from '../equipment/availability.ts';
import { selectEquipmentSummary } from '../equipment/queries.ts';
import { listHolderIds, lockCatalogEquipment, setEquipmentCondition } from '../equipment/service.ts';
import { selectPhotos, setAttachments } from '../media/attachments.ts';
import { sendNotifications } from '../notifications/send.ts';
import type { CreateIncidentInput, IncidentAction, ListIncidentsQuery, UpdateIncidentInput } from './schemas.ts';

/** The SQL condition that a row of `incidents` concerns an item that is not archived. */
export const isCatalogIncident = sql<boolean>`incidents.equipment_id not in (select id from equipment where archived)`;

function selectIncidents({ database }: Context) {
  return database
    .selectFrom('incidents')
    .innerJoin('employees', 'employees.id', 'incidents.reporterId')
    .selectAll('incidents')
    .select([
      'employees.name as reporterName',
      selectEquipmentSummary('incidents.equipmentId').as('equipment'),
      selectPhotos('incident', 'incidents.id').as('photos'),
    ]);
}

function toIncident(actor: Actor, row: InferResult<ReturnType<typeof selectIncidents>>[number]) {
  const allowedActions: IncidentAction[] = [];
  if (!row.resolved && row.reporterId === actor.id) allowedActions.push('edit');
  if (!row.resolved && hasRole(actor, 'manager')) allowedActions.push('resolve');
  return { ...row, photoIds: row.photos.map(({ id }) => id), allowedActions };
}

export async function listIncidents(context: RequestContext, filter: ListIncidentsQuery) {
  const { equipmentId, resolved, cursor, limit } = filter;
  let query = selectIncidents(context).where(isAfterCursor(['incidents.createdAt', 'incidents.id'], 'desc', cursor));
  query = equipmentId ? query.where('equipmentId', '=', equipmentId) : query.where(isCatalogIncident);
  if (resolved !== undefined) query = query.where('resolved', '=', resolved);

  const rows = await query
    .orderBy('incidents.createdAt', 'desc')
    .orderBy('incidents.id', 'desc')
    .limit(limit + 1)
    .execute();
  const incidents = rows.map((row) => toIncident(context.actor, row));
  return buildPage(incidents, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getIncident(context: RequestContext, id: string) {
  const row = await selectIncidents(context)
    .where('incidents.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('incident'));
  return toIncident(context.actor, row);
}

export function createIncident(outerContext: RequestContext, { photoIds = [], ...input }: CreateIncidentInput) {
  return createIdempotently(outerContext, {
    table: 'incidents',
    authorColumn: 'reporterId',
    id: input.id,
    insert: async (context, id) => {
      const equipment = await lockCatalogEquipment(context, input.equipmentId);
      await context.database
        .insertInto('incidents')
        .values({ ...input, id, reporterId: context.actor.id, createdAt: getNow(context) })
        .execute();
      await attachPhotos(context, id, photoIds);
      if (input.severity === 'high') await takeOutOfService(context, equipment, input.description);
    },
    load: getIncident,
  });
}

/** Raising the severity to high takes the item out of service. Lowering it does not bring the item back. */
export function updateIncident(
  outerContext: RequestContext,
  id: string,
  { photoIds, ...changes }: UpdateIncidentInput,
) {
  return runInTransaction(outerContext, async (context) => {
    const { incident, equipment } = await lockOpenIncident(context, id);
    if (incident.reporterId !== context.actor.id) throw createForbiddenError('Only its reporter can change a report.');

    // Setting `id` keeps the statement valid when `changes` is empty.
    await context.database
      .updateTable('incidents')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute();
    if (photoIds) await attachPhotos(context, id, photoIds);
    if (changes.severity === 'high' && incident.severity !== 'high') {
      await takeOutOfService(context, equipment, changes.description ?? incident.description);
    }
    return getIncident(context, id);
  });
}

export function resolveIncident(outerContext: RequestContext, id: string) {
  return runInTransaction(outerContext, async (context) => {
    await lockOpenIncident(context, id);
    await context.database.updateTable('incidents').set({ resolved: true }).where('id', '=', id).execute();
    return getIncident(context, id);
  });
}

/** The item's lock guards its incidents, so the incident is read again once that lock is held. */
async function lockOpenIncident(context: RequestContext, id: string) {
  const { equipmentId } = await getIncident(context, id);
  const equipment = await lockEquipment(context, equipmentId);
  const incident = await getIncident(context, id);
  if (incident.resolved) throw createConflictError('invalid_transition', 'This incident is already resolved.');
  return { incident, equipment };
}

function attachPhotos(context: RequestContext, incidentId: string, mediaIds: string[]) {
  return setAttachments(context, { ownerType: 'incident', ownerId: incidentId, mediaIds, fieldName: 'photoIds' });
}

async function takeOutOfService(context: RequestContext, equipment: LockedEquipment, description: string) {
  await setEquipmentCondition(context, equipment.id, 'out_of_service');
  const managerIds = await listActiveEmployeeIds(context, 'manager');
  const holderIds = await listHolderIds(context, equipment.id);
  await sendNotifications(context, {
    employeeIds: [...managerIds, ...holderIds],
    category: 'safety',
    title: `${formatEquipmentName(equipment)} is out of service`,
    body: `Do not use it. ${context.actor.name} reported: ${description}`,
    target: `/equipment/${equipment.id}`,
  });
}
