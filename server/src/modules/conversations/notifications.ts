import type { RequestContext } from '../../context.ts';
import { replaceNotifications } from '../notifications/send.ts';
import type { Membership } from './membership.ts';

function getDeduplicationKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** Each member has one notification for a conversation, which shows its newest message. */
export function notifyConversationMembers(
  context: RequestContext,
  conversation: Membership,
  employeeIds: string[],
  preview: string,
): Promise<void> {
  const senderName = context.actor.name;
  return replaceNotifications(context, {
    employeeIds,
    category: 'message',
    title: conversation.title ?? senderName,
    body: conversation.title ? `${senderName}: ${preview}` : preview,
    target: `/conversations/${conversation.id}`,
    deduplicationKey: getDeduplicationKey(conversation.id),
  });
}

export async function markConversationNotificationRead(
  { database, actor }: RequestContext,
  conversationId: string,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('employeeId', '=', actor.id)
    .where('deduplicationKey', '=', getDeduplicationKey(conversationId))
    .where('read', '=', false)
    .execute();
}

export async function deleteConversationNotification(
  { database, actor }: RequestContext,
  conversationId: string,
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('employeeId', '=', actor.id)
    .where('deduplicationKey', '=', getDeduplicationKey(conversationId))
    .execute();
}
