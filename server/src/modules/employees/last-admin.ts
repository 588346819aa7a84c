import type { Context } from '../../context.ts';
import { acquireTransactionLock } from '../../db/transaction.ts';
import { createConflictError } from '../../http/errors.ts';
import { listActiveEmployeeIds } from './access.ts';

export const LAST_ADMIN_MESSAGE = 'The company needs an active administrator. Give someone else that role first.';

/** The lock lasts until commit, so two administrators cannot remove each other concurrently. */
export async function lockActiveAdminIds(context: Context): Promise<string[]> {
  await acquireTransactionLock(context, 'active-admins');
  return listActiveEmployeeIds(context, 'admin');
}

export async function isLastAdmin(context: Context, employeeId: string): Promise<boolean> {
  const adminIds = await lockActiveAdminIds(context);
  return adminIds.length === 1 && adminIds[0] === employeeId;
}

/** Call it in the transaction that deactivates or demotes the employee. */
export async function assertNotLastAdmin(context: Context, employeeId: string): Promise<void> {
  if (await isLastAdmin(context, employeeId)) throw createConflictError('last_admin', LAST_ADMIN_MESSAGE);
}
