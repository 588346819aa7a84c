import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';

export type Membership = Awaited<ReturnType<typeof getMembership>>;

/** The actor's conversations, with the actor's member row as `membership`. No role sees any other. */
export function selectMemberships({ database, actor }: RequestContext) {
  return database
    .selectFrom('conversationMembers as membership')
    .innerJoin('conversations', 'conversations.id', 'membership.conversationId')
    .where('membership.employeeId', '=', actor.id);
}

export function getMembership(context: RequestContext, conversationId: string) {
  return selectMemberships(context)
    .selectAll('conversations')
    .select('membership.readSequenceNumber')
    .where('conversations.id', '=', conversationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));
}

/** Serializes the messages, reads and member changes of one conversation. Call it in a transaction. */
export async function lockMembership(context: RequestContext, conversationId: string): Promise<Membership> {
  await context.database
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .execute();
  // A separate statement sees what the previous holder of the lock committed.
  return getMembership(context, conversationId);
}

/** A subquery for the sorted member ids of the conversation in `conversationIdColumn`. */
export function selectMemberIds(conversationIdColumn: string): RawBuilder<string[]> {
  return sql`array(
    select employee_id from conversation_members
    where conversation_id = ${sql.ref(conversationIdColumn)} order by employee_id
  )`;
}

export async function listOtherActiveMemberIds(
  { database, actor }: RequestContext,
  conversationId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('conversationMembers')
    .innerJoin('employees', 'employees.id', 'conversationMembers.employeeId')
    .select('employees.id')
    .where('conversationId', '=', conversationId)
    .where('employees.id', '!=', actor.id)
    .where('employees.active', '=', true)
    .execute();
  return members.map(({ id }) => id);
}
