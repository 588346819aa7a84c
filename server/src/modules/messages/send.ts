import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { createConflictError } from '../../http/errors.ts';
import { publishEvent } from '../../realtime/events.ts';
import { getNow } from '../../time/calendar.ts';
import { listOtherActiveMemberIds, lockMembership } from '../conversations/membership.ts';
import { notifyConversationMembers } from '../conversations/notifications.ts';
import { setAttachments } from '../media/attachments.ts';
import { messageChannel } from './events.ts';
import { getMessage } from './queries.ts';
import type { CreateMessageInput } from './schemas.ts';

const MAX_PREVIEW_LENGTH = 140;

type Attachment = Awaited<ReturnType<typeof attachMedia>>;

export function sendMessage(context: RequestContext, input: CreateMessageInput) {
  return createIdempotently(context, {
    table: 'messages',
    authorColumn: 'senderId',
    id: input.id,
    insert: (context, id) => insertMessage(context, id, input),
    load: getMessage,
  });
}

async function insertMessage(
  context: RequestContext,
  id: string,
  { conversationId, text, mediaId }: CreateMessageInput,
): Promise<void> {
  const { database, actor } = context;
  const conversation = await lockMembership(context, conversationId);
  const recipientIds = await listOtherActiveMemberIds(context, conversationId);
  if (conversation.directKey !== null && recipientIds.length === 0) {
    throw createConflictError('recipient_inactive', 'This colleague no longer works here.');
  }

  const attachment = mediaId ? await attachMedia(context, id, mediaId) : undefined;
  await notifyConversationMembers(context, conversation, recipientIds, buildPreview(text, attachment));

  // Every sender in the company waits for the counter row, so it is taken after all validation and notifications.
  const sequenceNumber = await incrementMessageCounter(context);
  const sentAt = getNow(context);
  const content = { kind: attachment?.kind ?? ('text' as const), text: text || null, mediaId };
  await database
    .insertInto('messages')
    .values({ ...content, id, conversationId, senderId: actor.id, sequenceNumber, sentAt })
    .execute();
  await database
    .updateTable('conversations')
    .set({ lastSequenceNumber: sequenceNumber, lastMessageAt: sentAt })
    .where('id', '=', conversationId)
    .execute();
  await publishEvent(context, messageChannel, [id]);
}

async function attachMedia(context: RequestContext, messageId: string, mediaId: string) {
  await setAttachments(context, {
    ownerType: 'message',
    ownerId: messageId,
    mediaIds: [mediaId],
    fieldName: 'mediaId',
    allowsFiles: true,
  });
  return context.database
    .selectFrom('media')
    .select(['kind', 'fileName'])
    .where('id', '=', mediaId)
    .executeTakeFirstOrThrow();
}

async function incrementMessageCounter({ database }: Context): Promise<number> {
  const { lastSequenceNumber } = await database
    .updateTable('messageCounter')
    .set((expression) => ({ lastSequenceNumber: expression('lastSequenceNumber', '+', 1) }))
    .returning('lastSequenceNumber')
    .executeTakeFirstOrThrow();
  return lastSequenceNumber;
}

function buildPreview(text: CreateMessageInput['text'], attachment: Attachment | undefined): string {
  if (!text) return attachment?.kind === 'file' ? attachment.fileName : 'Photo';
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
}
