import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { selectMessages } from '../messages/queries.ts';
import { selectMemberships } from './membership.ts';
import { MAX_UNREAD_COUNT, type Conversation, type ListConversationsQuery } from './schemas.ts';

type ConversationRow = InferResult<ReturnType<typeof selectConversations>>[number];

/**
 * A subquery on a member row named `membership`. The limit bounds its cost in a thread never opened.
 * Filtering the sender outside the limit keeps the planner on the index when one thread holds most of the table.
 */
const unreadCount = sql<number>`(
  select count(*) from (
    select sender_id from messages
    where messages.conversation_id = membership.conversation_id
      and messages.sequence_number > greatest(membership.read_sequence_number, membership.joined_sequence_number)
    order by messages.sequence_number desc
    limit ${sql.lit(MAX_UNREAD_COUNT)}
  ) newest_messages
  where sender_id <> membership.employee_id
)`;

function selectConversations(context: RequestContext) {
  const members = context.database
    .selectFrom('conversationMembers')
    .innerJoin('employees', 'employees.id', 'conversationMembers.employeeId')
    .select(['employees.id', 'employees.name', 'employees.active', 'joinedSequenceNumber', 'readSequenceNumber'])
    .select(selectMediaUrl('employees.photoId').as('photoUrl'))
    .where('conversationMembers.conversationId', '=', sql.ref<string>('conversations.id'))
    .orderBy('employees.name');
  const lastMessage = selectMessages(context)
    .where('messages.conversationId', '=', sql.ref<string>('conversations.id'))
    .where('messages.sequenceNumber', '=', sql.ref<number>('conversations.lastSequenceNumber'));

  return selectMemberships(context)
    .selectAll('conversations')
    .select([
      jsonArrayFrom(members).as('members'),
      jsonObjectFrom(lastMessage).as('lastMessage'),
      unreadCount.as('unreadCount'),
    ]);
}

function toConversation(row: ConversationRow): Conversation {
  return {
    ...row,
    isGroup: row.directKey === null,
    memberIds: row.members.map(({ id }) => id),
    allowedActions: listAllowedActions(row),
  };
}

function listAllowedActions({ directKey, members }: ConversationRow): Conversation['allowedActions'] {
  if (directKey === null) return ['send', 'rename', 'addMembers', 'leave'];
  return members.every(({ active }) => active) ? ['send'] : [];
}

export async function getConversation(context: RequestContext, id: string): Promise<Conversation> {
  const row = await selectConversations(context)
    .where('conversations.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
  return toConversation(row);
}

export async function listConversations(context: RequestContext, { q, cursor, limit }: ListConversationsQuery) {
  let query = selectConversations(context)
    // Opening a colleague's empty thread does not put it in their list.
    .where((expression) =>
      expression.or([
        expression('conversations.lastSequenceNumber', '>', 0),
        expression('conversations.directKey', 'is', null),
        expression('conversations.createdById', '=', context.actor.id),
      ]),
    )
    .where(isAfterCursor(['conversations.lastMessageAt', 'conversations.id'], 'desc', cursor));
  if (q) query = query.where(matchesTitleOrMemberName(q));

  const rows = await query
    .orderBy('conversations.lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows.map(toConversation), limit, (row) => [row.lastMessageAt, row.id]);
}

function matchesTitleOrMemberName(searchText: string) {
  return sql<boolean>`(
    ${containsSearchText(sql`normalize_search_text(conversations.title)`, searchText)}
    or exists (
      select from conversation_members join employees on employees.id = conversation_members.employee_id
      where conversation_members.conversation_id = conversations.id and employees.id <> membership.employee_id
        and ${containsSearchText(sql`normalize_search_text(employees.name)`, searchText)}
    )
  )`;
}

export function countUnreadMessages({ database, actor }: RequestContext) {
  // A subquery reads only the actor's conversations, where the planner would scan the whole table for a join.
  const lastSequenceNumber = sql<number>`(
    select last_sequence_number from conversations where id = membership.conversation_id
  )`;
  return database
    .selectFrom('conversationMembers as membership')
    .select(sql<number>`coalesce(sum(${unreadCount}), 0)::integer`.as('unreadCount'))
    .where('membership.employeeId', '=', actor.id)
    .where('membership.readSequenceNumber', '<', lastSequenceNumber)
    .executeTakeFirstOrThrow();
}
