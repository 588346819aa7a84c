import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { NotificationCategory } from '../../db/tables.ts';
import { publishEvent } from '../../realtime/events.ts';
import { sendSafetyEmailsTask } from '../../tasks/notification-emails.ts';
import { getNow } from '../../time/calendar.ts';
import type { Actor } from '../employees/access.ts';
import { notificationChannel } from './events.ts';

const DIGEST_DELAY_MINUTES = 10;

/** A closed app receives nothing over its socket, so e-mail carries what cannot wait for its next start. */
const EMAIL_MODES: Record<NotificationCategory, 'immediate' | 'digest' | 'none'> = {
  safety: 'immediate',
  schedule: 'digest',
  callout: 'digest',
  request: 'digest',
  decision: 'digest',
  reminder: 'digest',
  message: 'digest',
  news: 'none',
};

type SenderContext = Context & { actor?: Actor };

interface NotificationInput {
  employeeIds: string[];
  category: NotificationCategory;
  title: string;
  body: string;
  /** The path of the app screen to open, such as `/jobs/{id}`. */
  target: string;
  /** An employee has at most one notification for each key, ever. */
  deduplicationKey?: string;
}

/** Call it in the transaction that causes the notification. The actor, if any, is not notified of their own action. */
export async function sendNotifications(context: SenderContext, input: NotificationInput): Promise<void> {
  const recipientIds = listRecipientIds(context, input);
  if (recipientIds.length === 0) return;

  const insertedRows = await buildInsert(context, recipientIds, input)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  await deliverNotifications(context, input.category, insertedRows);
}

/** Like `sendNotifications`, but a notification with the same key takes the new text and becomes unread. */
export async function replaceNotifications(context: SenderContext, input: Required<NotificationInput>): Promise<void> {
  const recipientIds = listRecipientIds(context, input);
  if (recipientIds.length === 0) return;

  const upsertedRows = await buildInsert(context, recipientIds, input)
    .onConflict((conflict) =>
      conflict.columns(['employeeId', 'deduplicationKey']).doUpdateSet({
        title: input.title,
        body: input.body,
        read: false,
        createdAt: getNow(context),
        // While it stays unread, a replacement neither postpones its e-mail nor causes a second one.
        digestDueAt: sql`case when notifications.read then excluded.digest_due_at else notifications.digest_due_at end`,
      }),
    )
    .returning('id')
    .execute();
  await deliverNotifications(context, input.category, upsertedRows);
}

/** Sorted, so concurrent transactions lock rows in the same order. */
function listRecipientIds({ actor }: SenderContext, { employeeIds }: NotificationInput): string[] {
  return [...new Set(employeeIds)].filter((employeeId) => employeeId !== actor?.id).sort();
}

/** `recipientIds` is one array parameter, so the statement has the same size for any number of recipients. */
function buildInsert(context: Context, recipientIds: string[], input: NotificationInput) {
  const { category, title, body, target, deduplicationKey = null } = input;
  const createdAt = getNow(context);
  const digestDueAt =
    EMAIL_MODES[category] === 'digest' ? addMinutes(createdAt, DIGEST_DELAY_MINUTES).toISOString() : null;
  return context.database
    .insertInto('notifications')
    .columns(['employeeId', 'category', 'title', 'body', 'target', 'deduplicationKey', 'createdAt', 'digestDueAt'])
    .expression(
      sql`select unnest(${recipientIds}::uuid[]), ${category}, ${title}, ${body}, ${target}, ${deduplicationKey}, ${createdAt}, ${digestDueAt}`,
    );
}

async function deliverNotifications(
  context: Context,
  category: NotificationCategory,
  rows: { id: string }[],
): Promise<void> {
  const notificationIds = rows.map(({ id }) => id);
  await publishEvent(context, notificationChannel, notificationIds);
  if (EMAIL_MODES[category] === 'immediate' && notificationIds.length > 0) {
    await context.taskQueue.enqueue(context, sendSafetyEmailsTask, { notificationIds });
  }
}
