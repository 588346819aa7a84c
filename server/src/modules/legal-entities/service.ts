import type { Context, RequestContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/database.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import type { DirectoryQuery } from '../directory/schemas.ts';
import { searchDirectory } from '../directory/search.ts';
import type { CreateLegalEntityInput, UpdateLegalEntityInput } from './schemas.ts';

export function listLegalEntities(context: Context, query: DirectoryQuery) {
  return searchDirectory(context, { ...query, table: 'legalEntities' }, (ids) =>
    context.database.selectFrom('legalEntities').selectAll().where('id', 'in', ids).execute(),
  );
}

export function getLegalEntity({ database }: Context, id: string) {
  return database
    .selectFrom('legalEntities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('legal entity'));
}

export function createLegalEntity(context: RequestContext, input: CreateLegalEntityInput) {
  return createIdempotently(context, {
    table: 'legalEntities',
    authorColumn: 'createdById',
    id: input.id,
    insert: ({ database, actor }, id) =>
      database
        .insertInto('legalEntities')
        .values({ ...input, id, createdById: actor.id })
        .execute()
        .catch(rethrowRegistrationConflict),
    load: getLegalEntity,
  });
}

export async function updateLegalEntity(context: Context, id: string, changes: UpdateLegalEntityInput) {
  await context.database
    .updateTable('legalEntities')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute()
    .catch(rethrowRegistrationConflict);
  return getLegalEntity(context, id);
}

function rethrowRegistrationConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'legal_entities_registration_key_key')) throw error;
  const message = 'Another legal entity, possibly archived, already has this registration number.';
  throw new ApiError(409, { code: 'registration_number_taken', message, fieldErrors: { registrationNumber: message } });
}
