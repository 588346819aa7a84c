import type { Context } from '../../context.ts';
import type { NotificationCategory } from '../../db/tables.ts';
import { publishEvent } from '../../realtime/events.ts';
import { getNow } from '../../time/calendar.ts';
import type { Actor } from '../employees/access.ts';
import { notificationChannel } from './events.ts';

interface NotificationInput {
  employeeIds: string[];
  category: NotificationCategory;
  title: string;
  body: string;
  /** The path of the app screen to open, such as `/jobs/{id}`. */
  target: string;
  /** An employee gets at most one notification for each key, ever. */
  deduplicationKey?: string;
}

/** Call it in the transaction that causes the notification. The actor, if any, is not notified of their own action. */
export async function sendNotifications(
  context: Context & { actor?: Actor },
  { employeeIds, ...content }: NotificationInput,
): Promise<void> {
  const recipientIds = [...new Set(employeeIds)].filter((employeeId) => employeeId !== context.actor?.id);
  if (recipientIds.length === 0) return;

  const createdAt = getNow(context);
  const insertedRows = await context.database
    .insertInto('notifications')
    .values(recipientIds.map((employeeId) => ({ ...content, employeeId, createdAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  await publishEvent(
    context,
    notificationChannel,
    insertedRows.map(({ id }) => id),
  );
}
