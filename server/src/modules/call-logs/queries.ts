import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { toInstant } from '../../time/calendar.ts';
import { hasRole, isOwnOrManaged, type Actor } from '../employees/access.ts';
import { selectClientIdsByName } from '../jobs/queries.ts';
import type { CallLog, ListCallLogsQuery } from './schemas.ts';

function selectVisibleCallLogs({ database, actor }: RequestContext) {
  return database
    .selectFrom('callLogs')
    .innerJoin('employees as owner', 'owner.id', 'callLogs.ownerId')
    .innerJoin('clients', 'clients.id', 'callLogs.clientId')
    .selectAll('callLogs')
    .select(['owner.name as ownerName', 'clients.name as clientName', 'clients.phone as clientPhone'])
    .where(isOwnOrManaged(actor, 'callLogs.ownerId'));
}

function toCallLog(actor: Actor, row: Omit<CallLog, 'allowedActions'>): CallLog {
  const isEditable = row.ownerId === actor.id && hasRole(actor, 'sales');
  return { ...row, allowedActions: isEditable ? ['edit', 'delete'] : [] };
}

export async function getCallLog(context: RequestContext, id: string): Promise<CallLog> {
  const row = await selectVisibleCallLogs(context)
    .where('callLogs.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('call'));
  return toCallLog(context.actor, row);
}

export async function listCallLogs(
  context: RequestContext,
  { q, from, to, clientId, ownerId, hasFollowUp, cursor, limit }: ListCallLogsQuery,
) {
  let query = selectVisibleCallLogs(context).where(isAfterCursor(['callLogs.at', 'callLogs.id'], 'desc', cursor));
  if (from) query = query.where('callLogs.at', '>=', toInstant(from, '00:00', context.timeZone));
  if (to) query = query.where('callLogs.at', '<', toInstant(to, '24:00', context.timeZone));
  if (clientId) query = query.where('callLogs.clientId', '=', clientId);
  if (ownerId) query = query.where('callLogs.ownerId', '=', ownerId);
  if (hasFollowUp) query = query.where('callLogs.followUpDate', 'is not', null);
  if (q) {
    query = query.where((expression) =>
      expression.or([
        containsSearchText(sql.ref('callLogs.searchText'), q),
        expression('callLogs.clientId', 'in', selectClientIdsByName(context, q)),
      ]),
    );
  }

  const rows = await query
    .orderBy('callLogs.at', 'desc')
    .orderBy('callLogs.id', 'desc')
    .limit(limit + 1)
    .execute();
  const callLogs = rows.map((row) => toCallLog(context.actor, row));
  return buildPage(callLogs, limit, ({ at, id }) => [at, id]);
}

/** The actor's own calls to follow up on `date`, oldest first. */
export async function listFollowUps(context: RequestContext, date: string): Promise<CallLog[]> {
  const rows = await selectVisibleCallLogs(context)
    .where('callLogs.ownerId', '=', context.actor.id)
    .where('callLogs.followUpDate', '=', date)
    .orderBy('callLogs.at')
    .execute();
  return rows.map((row) => toCallLog(context.actor, row));
}
