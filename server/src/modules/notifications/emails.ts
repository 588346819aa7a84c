import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Notifications } from '../../db/tables.ts';
import { getNow } from '../../time/calendar.ts';

const MAX_DIGEST_ENTRY_COUNT = 30;

type Notification = Selectable<Notifications>;

interface Recipient {
  id: string;
  email: string;
  active: boolean;
  emailDigestEnabled: boolean;
}

/** Marks each notification after its e-mail, so a crash repeats an alert and never loses one. */
export async function sendSafetyEmails(context: Context, notificationIds: string[]): Promise<void> {
  const alerts = await context.database
    .selectFrom('notifications')
    .innerJoin('employees', 'employees.id', 'notifications.employeeId')
    .select(['notifications.id', 'title', 'body', 'email'])
    .where('notifications.id', 'in', notificationIds)
    .where('emailedAt', 'is', null)
    .where('employees.active', '=', true)
    .execute();

  const errors: unknown[] = [];
  for (const { id, title, body, email } of alerts) {
    try {
      await context.mailer.send({
        to: email,
        subject: `Safety alert: ${title}`,
        text: `${title}\n${body}\n\nOpen Ridgecap for the details. Safety alerts are always e-mailed.\n`,
      });
      await updateNotifications(context, [id], { emailedAt: getNow(context) });
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${alerts.length} safety e-mails failed`);
}

/** Sends one e-mail to each employee who has unread notifications past their `digestDueAt`. */
export async function sendDigests(context: Context): Promise<void> {
  const recipients = await context.database
    .selectFrom('employees')
    .select(['id', 'email', 'active', 'emailDigestEnabled'])
    .where('id', 'in', selectDueNotifications(context).select('employeeId'))
    .execute();
  for (const recipient of recipients) await sendDigest(context, recipient);
}

function selectDueNotifications(context: Context) {
  return context.database
    .selectFrom('notifications')
    .where('read', '=', false)
    .where('digestDueAt', '<=', getNow(context));
}

async function sendDigest(context: Context, recipient: Recipient): Promise<void> {
  const notifications = await claimDueNotifications(context, recipient.id);
  if (notifications.length === 0 || !recipient.active || !recipient.emailDigestEnabled) return;

  const notificationIds = notifications.map(({ id }) => id);
  try {
    await context.mailer.send({ to: recipient.email, ...buildDigest(notifications) });
  } catch (error) {
    context.logger.error({ err: error, employeeId: recipient.id }, 'Digest e-mail failed; the next run retries it');
    await updateNotifications(context, notificationIds, { digestDueAt: getNow(context) });
    return;
  }
  await updateNotifications(context, notificationIds, { emailedAt: getNow(context) });
}

/** Commits before the e-mail is sent: a concurrent run finds nothing, and no row lock is held during SMTP. */
function claimDueNotifications(context: Context, employeeId: string): Promise<Notification[]> {
  const dueIds = selectDueNotifications(context).select('id').where('employeeId', '=', employeeId);
  return context.database
    .updateTable('notifications')
    .set({ digestDueAt: null })
    .where('id', 'in', dueIds.forUpdate().skipLocked())
    .returningAll()
    .execute();
}

async function updateNotifications({ database }: Context, ids: string[], values: Partial<Notification>): Promise<void> {
  await database.updateTable('notifications').set(values).where('id', 'in', ids).execute();
}

function buildDigest(notifications: Notification[]): { subject: string; text: string } {
  const entries = notifications
    .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt))
    .slice(-MAX_DIGEST_ENTRY_COUNT)
    // The text of a conversation stays in the app.
    .map(({ category, title, body }) => `${title}\n${category === 'message' ? 'New messages are waiting.' : body}`);
  const omittedCount = notifications.length - entries.length;
  const paragraphs = [
    ...entries,
    ...(omittedCount > 0 ? [`And ${omittedCount} earlier.`] : []),
    'Open Ridgecap for the details. You can switch these e-mails off in Profile.',
  ];
  return {
    subject: `${notifications.length === 1 ? '1 update is' : `${notifications.length} updates are`} waiting in Ridgecap`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}
