import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError, createNotFoundError } from '../../http/errors.ts';
import { geocodeAddressTask } from '../../tasks/geocode-address.ts';
import { assertLinksCurrent } from '../directory/archive.ts';
import { searchDirectory } from '../directory/search.ts';
import {
  INCOMPLETE_COORDINATES_MESSAGE,
  type CreatePropertyInput,
  type ListPropertiesQuery,
  type UpdatePropertyInput,
} from './schemas.ts';

function selectProperties({ database }: Context) {
  return database
    .selectFrom('properties')
    .leftJoin('clients', 'clients.id', 'properties.clientId')
    .leftJoin('legalEntities', 'legalEntities.id', 'properties.legalEntityId')
    .selectAll('properties')
    .select(['clients.name as clientName', 'legalEntities.name as legalEntityName']);
}

export function listProperties(context: Context, query: ListPropertiesQuery) {
  return searchDirectory(context, { ...query, table: 'properties' }, (ids) =>
    selectProperties(context).where('properties.id', 'in', ids).execute(),
  );
}

export function getProperty(context: Context, id: string) {
  return selectProperties(context)
    .where('properties.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('property'));
}

export function createProperty(outerContext: RequestContext, input: CreatePropertyInput) {
  assertCoordinatesComplete(input);
  return createIdempotently(outerContext, {
    table: 'properties',
    authorColumn: 'createdById',
    id: input.id,
    async insert(context, id) {
      await assertLinksCurrent(context, input);
      const property = await context.database
        .insertInto('properties')
        .values({ ...input, id, createdById: context.actor.id })
        .returning(['fullAddress', 'lat'])
        .executeTakeFirstOrThrow();
      await enqueueGeocoding(context, property);
    },
    load: getProperty,
  });
}

/** A new address or city discards the stored coordinates, unless `changes` has coordinates. */
export function updateProperty(outerContext: Context, id: string, changes: UpdatePropertyInput) {
  assertCoordinatesComplete(changes);
  return runInTransaction(outerContext, async (context) => {
    const storedProperty = await getProperty(context, id);
    await assertLinksCurrent(context, changes, storedProperty);
    const { address = storedProperty.address, city = storedProperty.city } = changes;
    const hasMoved = address !== storedProperty.address || city !== storedProperty.city;
    await context.database
      .updateTable('properties')
      .set({ ...(hasMoved && { lat: null, lng: null }), ...changes, id })
      .where('id', '=', id)
      .execute();

    const property = await getProperty(context, id);
    await enqueueGeocoding(context, property);
    return property;
  });
}

function assertCoordinatesComplete({ lat, lng }: UpdatePropertyInput): void {
  // Both are numbers, both are null or both are absent.
  if (typeof lat !== typeof lng) throw createFieldError('lat', INCOMPLETE_COORDINATES_MESSAGE);
}

async function enqueueGeocoding(context: Context, { fullAddress, lat }: { fullAddress: string; lat: number | null }) {
  if (lat !== null) return;
  await context.taskQueue.enqueue(context, geocodeAddressTask, { table: 'properties', address: fullAddress });
}
