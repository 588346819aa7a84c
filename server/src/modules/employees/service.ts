import type { Context, RequestContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/database.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { createConflictError, createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { CreateEmployeeInput, ListEmployeesQuery } from './schemas.ts';

function selectEmployees({ database }: Context) {
  return database
    .selectFrom('employees')
    .select(['id', 'name', 'email', 'phone', 'role', 'team', 'active', 'emailDigestEnabled'])
    .select(selectMediaUrl('photoId').as('photoUrl'));
}

export async function listEmployees(context: Context, { active, cursor, limit }: ListEmployeesQuery) {
  let query = selectEmployees(context).where(isAfterCursor(['name', 'id'], 'asc', cursor));
  if (active !== undefined) query = query.where('active', '=', active);

  const rows = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.name, row.id]);
}

export function getEmployee(context: Context, id: string) {
  return selectEmployees(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('employee'));
}

export async function createEmployee(context: RequestContext, input: CreateEmployeeInput) {
  try {
    return await createIdempotently(context, {
      table: 'employees',
      authorColumn: 'createdById',
      id: input.id,
      insert: ({ database, actor }, id) =>
        database
          .insertInto('employees')
          .values({ ...input, id, createdById: actor.id })
          .execute(),
      load: getEmployee,
    });
  } catch (error) {
    if (!isConstraintViolation(error, 'employees_email_key')) throw error;
    throw createConflictError('email_taken', 'Another employee already has this e-mail address.');
  }
}
