import { addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Notifications } from '../../db/tables.ts';
import { getNow } from '../../time/calendar.ts';

const MAX_DIGEST_ENTRY_COUNT = 30;
/** Far longer than an SMTP send, and shorter than the delay of a new notification. */
const DIGEST_LEASE_MINUTES = 5;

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
      await updateNotifications(context, [id], { emailedAt: getNow(context) }).execute();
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
  const leaseExpiresAt = addMinutes(getNow(context), DIGEST_LEASE_MINUTES).toISOString();
  const notifications = await leaseDueNotifications(context, recipient.id, leaseExpiresAt);
  if (notifications.length === 0) return;

  const notificationIds = notifications.map(({ id }) => id);
  const changes = await deliverDigest(context, recipient, notifications);
  // A notification that was read and replaced during the send has a new digestDueAt, which stays.
  await updateNotifications(context, notificationIds, changes).where('digestDueAt', '=', leaseExpiresAt).execute();
}

/** Commits before the e-mail is sent, so a concurrent run finds nothing. After a crash they are due at `expiresAt`. */
function leaseDueNotifications(context: Context, employeeId: string, expiresAt: string): Promise<Notification[]> {
  const dueIds = selectDueNotifications(context).select('id').where('employeeId', '=', employeeId);
  return context.database
    .updateTable('notifications')
    .set({ digestDueAt: expiresAt })
    .where('id', 'in', dueIds.forUpdate().skipLocked())
    .returningAll()
    .execute();
}

/** Resolves to the column values that record the outcome. */
async function deliverDigest(context: Context, recipient: Recipient, notifications: Notification[]) {
  if (!recipient.active || !recipient.emailDigestEnabled) return { digestDueAt: null };
  try {
    await context.mailer.send({ to: recipient.email, ...buildDigest(notifications) });
    return { digestDueAt: null, emailedAt: getNow(context) };
  } catch (error) {
    context.logger.error({ err: error, employeeId: recipient.id }, 'Digest e-mail failed; the next run retries it');
    return { digestDueAt: getNow(context) };
  }
}

function updateNotifications({ database }: Context, ids: string[], changes: Partial<Notification>) {
  return database.updateTable('notifications').set(changes).where('id', 'in', ids);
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
