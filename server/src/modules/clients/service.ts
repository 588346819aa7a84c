import { sql } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import type { CreateClientInput, ListClientsQuery, UpdateClientInput } from './schemas.ts';

function selectClients({ database }: Context) {
  return database
    .selectFrom('clients')
    .leftJoin('legalEntities', 'legalEntities.id', 'clients.legalEntityId')
    .selectAll('clients')
    .select('legalEntities.name as legalEntityName');
}

export async function listClients(context: Context, { q, cursor, limit }: ListClientsQuery) {
  let query = selectClients(context)
    .where('clients.archived', '=', false)
    .where(isAfterCursor(['clients.sortName', 'clients.id'], 'asc', cursor));
  if (q) query = query.where(containsSearchText(sql.ref('clients.searchText'), q));

  const rows = await query
    .orderBy('clients.sortName')
    .orderBy('clients.id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.sortName, row.id]);
}

export function getClient(context: Context, id: string) {
  return selectClients(context)
    .where('clients.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('client'));
}

export function createClient(context: RequestContext, input: CreateClientInput) {
  return createIdempotently(context, {
    table: 'clients',
    authorColumn: 'createdById',
    id: input.id,
    insert: ({ database, actor }, id) =>
      database
        .insertInto('clients')
        .values({ ...input, id, createdById: actor.id })
        .execute(),
    load: getClient,
  });
}

export async function updateClient(context: Context, id: string, changes: UpdateClientInput) {
  // Setting `id` keeps the statement valid when `changes` is empty.
  await context.database
    .updateTable('clients')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
  return getClient(context, id);
}
