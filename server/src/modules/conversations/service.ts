import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { createIdempotently, type CreateResult } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError } from '../../http/errors.ts';
import { getNow } from '../../time/calendar.ts';
import { assertEmployeesActive } from '../employees/access.ts';
import { conversationUpdateChannel, messageReadChannel, publishConversationEvent } from './events.ts';
import { lockMembership, selectMemberIds, selectMemberships, type Membership } from './membership.ts';
import { deleteConversationNotification, markConversationNotificationRead } from './notifications.ts';
import { getConversation } from './queries.ts';
import { MAX_MEMBER_COUNT, type Conversation, type CreateConversationInput } from './schemas.ts';

interface ConversationIdentity {
  /** Sorted, with the actor. */
  memberIds: string[];
  title: string | null;
  directKey: string | null;
}

/** Returns the existing conversation with the same members and title, if there is one. */
export function openConversation(
  outerContext: RequestContext,
  input: CreateConversationInput,
): Promise<CreateResult<Conversation>> {
  const memberIds = [...new Set([outerContext.actor.id, ...input.memberIds])].sort();
  if (memberIds.length < 2) throw createFieldError('memberIds', 'Choose at least one colleague.');
  const memberKey = memberIds.join(':');
  const title = input.title || null;
  const identity = { memberIds, title, directKey: memberIds.length === 2 && !title ? memberKey : null };

  return runInTransaction(outerContext, async (context) => {
    await acquireTransactionLock(context, memberKey);
    const existingId = await findConversationId(context, identity);
    if (existingId) return { record: await getConversation(context, existingId), isReplay: true };

    return createIdempotently(context, {
      table: 'conversations',
      authorColumn: 'createdById',
      id: input.id,
      insert: (context, id) => insertConversation(context, id, identity),
      load: getConversation,
    });
  });
}

async function findConversationId(context: RequestContext, { memberIds, title, directKey }: ConversationIdentity) {
  const conversation = await selectMemberships(context)
    .select('conversations.id')
    .where('conversations.directKey', 'is not distinct from', directKey)
    .where('conversations.title', 'is not distinct from', title)
    .where(selectMemberIds('conversations.id'), '=', sql<string[]>`${memberIds}::uuid[]`)
    .orderBy('conversations.lastMessageAt', 'desc')
    .executeTakeFirst();
  return conversation?.id;
}

async function insertConversation(
  context: RequestContext,
  id: string,
  { memberIds, title, directKey }: ConversationIdentity,
): Promise<void> {
  await context.database
    .insertInto('conversations')
    .values({ id, title, directKey, createdById: context.actor.id, lastMessageAt: getNow(context) })
    .execute();
  await insertMembers(context, { id, lastSequenceNumber: 0 }, memberIds);
  if (directKey === null) await publishConversationEvent(context, conversationUpdateChannel, id);
}

async function insertMembers(
  context: RequestContext,
  { id, lastSequenceNumber }: Pick<Membership, 'id' | 'lastSequenceNumber'>,
  memberIds: string[],
): Promise<void> {
  await assertEmployeesActive(context, memberIds, 'memberIds');
  await context.database
    .insertInto('conversationMembers')
    .values(
      memberIds.map((employeeId) => ({ conversationId: id, employeeId, joinedSequenceNumber: lastSequenceNumber })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const { memberCount } = await context.database
    .selectFrom('conversationMembers')
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .where('conversationId', '=', id)
    .executeTakeFirstOrThrow();
  if (memberCount > MAX_MEMBER_COUNT) {
    throw createFieldError('memberIds', `A group has at most ${MAX_MEMBER_COUNT} members.`);
  }
}

/** Runs `applyChange` on a group of the actor, and tells its members. */
function changeGroup(
  outerContext: RequestContext,
  id: string,
  applyChange: (context: RequestContext, group: Membership) => Promise<unknown>,
): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const conversation = await lockMembership(context, id);
    if (conversation.directKey !== null) throw createConflictError('not_a_group', 'This works only in a group.');
    await applyChange(context, conversation);
    await publishConversationEvent(context, conversationUpdateChannel, id);
  });
}

export async function renameGroup(context: RequestContext, id: string, title: string): Promise<Conversation> {
  await changeGroup(context, id, ({ database }) =>
    database.updateTable('conversations').set({ title }).where('id', '=', id).execute(),
  );
  return getConversation(context, id);
}

export async function addGroupMembers(context: RequestContext, id: string, memberIds: string[]): Promise<Conversation> {
  await changeGroup(context, id, (context, group) => insertMembers(context, group, memberIds));
  return getConversation(context, id);
}

export function leaveGroup(context: RequestContext, id: string): Promise<void> {
  return changeGroup(context, id, async (context) => {
    await context.database
      .deleteFrom('conversationMembers')
      .where('conversationId', '=', id)
      .where('employeeId', '=', context.actor.id)
      .execute();
    await deleteConversationNotification(context, id);
  });
}

/** The read cursor never moves back, and never passes the last message. */
export function markConversationRead(
  outerContext: RequestContext,
  id: string,
  sequenceNumber = Infinity,
): Promise<Conversation> {
  return runInTransaction(outerContext, async (context) => {
    const membership = await lockMembership(context, id);
    const readSequenceNumber = Math.min(sequenceNumber, membership.lastSequenceNumber);
    if (readSequenceNumber > membership.readSequenceNumber) {
      await context.database
        .updateTable('conversationMembers')
        .set({ readSequenceNumber })
        .where('conversationId', '=', id)
        .where('employeeId', '=', context.actor.id)
        .execute();
      await publishConversationEvent(context, messageReadChannel, id);
    }

    const conversation = await getConversation(context, id);
    if (conversation.unreadCount === 0) await markConversationNotificationRead(context, id);
    return conversation;
  });
}
