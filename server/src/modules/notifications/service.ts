import type { RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import type { ListNotificationsQuery } from './schemas.ts';

export async function listNotifications(
  { database, actor }: RequestContext,
  { cursor, limit }: ListNotificationsQuery,
) {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('employeeId', '=', actor.id)
    .where(isAfterCursor(['createdAt', 'id'], 'desc', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function countUnreadNotifications({ database, actor }: RequestContext) {
  return database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('employeeId', '=', actor.id)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
}

export function markNotificationRead({ database, actor }: RequestContext, id: string) {
  return database
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', id)
    .where('employeeId', '=', actor.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('notification'));
}

export async function markAllNotificationsRead({ database, actor }: RequestContext): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('employeeId', '=', actor.id)
    .where('read', '=', false)
    .execute();
}
