import type { Context, RequestContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/database.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { setAttachments } from '../media/attachments.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { assertNotLastAdmin } from './last-admin.ts';
import type { CreateEmployeeInput, ListEmployeesQuery, UpdateEmployeeInput } from './schemas.ts';

function selectEmployees({ database }: Context) {
  return database
    .selectFrom('employees')
    .select(['id', 'name', 'sortName', 'photoId', 'email', 'phone', 'role', 'team', 'active', 'emailDigestEnabled'])
    .select(selectMediaUrl('photoId').as('photoUrl'));
}

export async function listEmployees(context: Context, { active, cursor, limit }: ListEmployeesQuery) {
  let query = selectEmployees(context).where(isAfterCursor(['sortName', 'id'], 'asc', cursor));
  if (active !== undefined) query = query.where('active', '=', active);

  const rows = await query
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.sortName, row.id]);
}

export function getEmployee(context: Context, id: string) {
  return selectEmployees(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('employee'));
}

export function createEmployee(outerContext: RequestContext, input: CreateEmployeeInput) {
  return createIdempotently(outerContext, {
    table: 'employees',
    authorColumn: 'createdById',
    id: input.id,
    async insert(context, id) {
      if (input.photoId) await attachPhoto(context, id, input.photoId);
      await context.database
        .insertInto('employees')
        .values({ ...input, id, createdById: context.actor.id })
        .execute()
        .catch(rethrowEmailConflict);
    },
    load: getEmployee,
  });
}

export function updateEmployee(outerContext: RequestContext, id: string, changes: UpdateEmployeeInput) {
  return runInTransaction(outerContext, async (context) => {
    const storedEmployee = await getEmployee(context, id);
    if (changes.role && changes.role !== 'admin') await assertNotLastAdmin(context, id);
    if (changes.photoId !== undefined) await attachPhoto(context, id, changes.photoId);
    if (changes.email && changes.email !== storedEmployee.email) {
      // A pending code went to the previous address.
      await context.database.deleteFrom('signInCodes').where('employeeId', '=', id).execute();
    }
    await context.database
      .updateTable('employees')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute()
      .catch(rethrowEmailConflict);
    return getEmployee(context, id);
  });
}

function attachPhoto(context: RequestContext, ownerId: string, photoId: string | null): Promise<void> {
  const mediaIds = photoId ? [photoId] : [];
  return setAttachments(context, { ownerType: 'employee', ownerId, mediaIds, fieldName: 'photoId' });
}

function rethrowEmailConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'employees_email_key')) throw error;
  const message = 'Another employee already has this e-mail address.';
  throw new ApiError(409, { code: 'email_taken', message, fieldErrors: { email: message } });
}
