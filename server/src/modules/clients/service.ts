import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { assertLinksCurrent } from '../directory/archive.ts';
import { searchDirectory } from '../directory/search.ts';
import type { CreateClientInput, ListClientsQuery, UpdateClientInput } from './schemas.ts';

function selectClients({ database }: Context) {
  return database
    .selectFrom('clients')
    .leftJoin('legalEntities', 'legalEntities.id', 'clients.legalEntityId')
    .select([
      'clients.id',
      'clients.name',
      'type',
      'clients.address',
      'clients.city',
      'clients.fullAddress',
      'clients.phone',
      'email',
      'legalEntityId',
      'clients.archived',
      'legalEntities.name as legalEntityName',
    ]);
}

export function listClients(context: Context, query: ListClientsQuery) {
  return searchDirectory(context, { ...query, table: 'clients' }, (ids) =>
    selectClients(context).where('clients.id', 'in', ids).execute(),
  );
}

export function getClient(context: Context, id: string) {
  return selectClients(context)
    .where('clients.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('client'));
}

export function createClient(outerContext: RequestContext, input: CreateClientInput) {
  return createIdempotently(outerContext, {
    table: 'clients',
    authorColumn: 'createdById',
    id: input.id,
    async insert(context, id) {
      await assertLinksCurrent(context, input);
      await context.database
        .insertInto('clients')
        .values({ ...input, id, createdById: context.actor.id })
        .execute();
    },
    load: getClient,
  });
}

export async function updateClient(context: Context, id: string, changes: UpdateClientInput) {
  await assertLinksCurrent(context, changes, await getClient(context, id));
  // Setting `id` keeps the statement valid when `changes` is empty.
  await context.database
    .updateTable('clients')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
  return getClient(context, id);
}
