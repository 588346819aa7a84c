import type { Context, RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getMembership, selectMemberships } from '../conversations/membership.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { ListMessagesQuery } from './schemas.ts';

/** Applies no access check. */
export function selectMessages({ database }: Context) {
  return database
    .selectFrom('messages')
    .innerJoin('employees as senders', 'senders.id', 'messages.senderId')
    .leftJoin('media', 'media.id', 'messages.mediaId')
    .select([
      'messages.id',
      'messages.conversationId',
      'messages.senderId',
      'senders.name as senderName',
      'messages.sequenceNumber',
      'messages.kind',
      'messages.text',
      selectMediaUrl('messages.mediaId').as('fileUrl'),
      'media.fileName',
      'media.contentType as fileContentType',
      'media.byteSize as fileByteSize',
      'media.width as imageWidth',
      'media.height as imageHeight',
      'messages.sentAt',
    ]);
}

export function getMessage(context: RequestContext, id: string) {
  return selectMessages(context)
    .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'messages.conversationId')
    .where('conversationMembers.employeeId', '=', context.actor.id)
    .where('messages.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('message'));
}

export async function listMessages(context: RequestContext, query: ListMessagesQuery) {
  if (query.conversationId) await getMembership(context, query.conversationId);

  const direction = query.since === undefined ? 'desc' : 'asc';
  const rows = await selectMessages(context)
    .innerJoin(selectPageKeys(context, query, direction).as('page'), (join) =>
      join
        .onRef('page.conversationId', '=', 'messages.conversationId')
        .onRef('page.sequenceNumber', '=', 'messages.sequenceNumber'),
    )
    .orderBy('messages.sequenceNumber', direction)
    .execute();
  return buildPage(rows, query.limit, (row) => [row.sequenceNumber]);
}

/** Merges one index range of at most a page for each conversation, so the cost does not depend on thread length. */
function selectPageKeys(
  context: RequestContext,
  { conversationId, since = 0, cursor, limit }: ListMessagesQuery,
  direction: 'asc' | 'desc',
) {
  let memberships = selectMemberships(context).where('conversations.lastSequenceNumber', '>', since);
  if (conversationId) memberships = memberships.where('conversations.id', '=', conversationId);

  return memberships
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('messages')
        .select('messages.sequenceNumber')
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .where('messages.sequenceNumber', '>', since)
        .where(isAfterCursor(['messages.sequenceNumber'], direction, cursor))
        .orderBy('messages.sequenceNumber', direction)
        .limit(limit + 1)
        .as('candidates'),
    )
    .select(['conversations.id as conversationId', 'candidates.sequenceNumber'])
    .orderBy('candidates.sequenceNumber', direction)
    .limit(limit + 1);
}
