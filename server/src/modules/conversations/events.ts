import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, RequestContext } from '../../context.ts';
import { publishEvent, type EventChannel } from '../../realtime/events.ts';
import { selectMemberIds } from './membership.ts';

const readEventSchema = z.object({
  type: z.literal('message.read'),
  conversationId: z.string(),
  employeeId: z.string(),
  sequenceNumber: z.number(),
});

const updateEventSchema = z.object({ type: z.literal('conversation.updated'), conversationId: z.string() });

export const messageReadChannel: EventChannel<typeof readEventSchema> = {
  name: 'message_read',
  eventSchema: readEventSchema,
  async loadDeliveries(context, keys) {
    const rows = await loadMemberStates(context, keys);
    return rows.flatMap(({ memberIds, sequenceNumber, ...ids }) =>
      sequenceNumber === null
        ? []
        : { employeeIds: memberIds, event: { type: 'message.read' as const, ...ids, sequenceNumber } },
    );
  },
};

export const conversationUpdateChannel: EventChannel<typeof updateEventSchema> = {
  name: 'conversation_updated',
  eventSchema: updateEventSchema,
  async loadDeliveries(context, keys) {
    const rows = await loadMemberStates(context, keys);
    return rows.map(({ memberIds, employeeId, conversationId }) => ({
      // An employee who has just left is told too, for their other devices.
      employeeIds: [...new Set([...memberIds, employeeId])],
      event: { type: 'conversation.updated', conversationId },
    }));
  },
};

/** The key of both channels is `conversationId:actorId`. */
export function publishConversationEvent(
  context: RequestContext,
  channel: typeof messageReadChannel | typeof conversationUpdateChannel,
  conversationId: string,
): Promise<void> {
  return publishEvent(context, channel, [`${conversationId}:${context.actor.id}`]);
}

/** `sequenceNumber` is the read cursor of `employeeId`, or null if they have left. */
async function loadMemberStates({ database }: Context, keys: string[]) {
  const { rows } = await sql<{
    conversationId: string;
    employeeId: string;
    sequenceNumber: number | null;
    memberIds: string[];
  }>`
    with event_keys as (
      select split_part(key, ':', 1)::uuid as conversation_id, split_part(key, ':', 2)::uuid as employee_id
      from unnest(${keys}::text[]) as key
    )
    select conversation_id, employee_id, read_sequence_number as sequence_number,
      ${selectMemberIds('eventKeys.conversationId')} as member_ids
    from event_keys left join conversation_members using (conversation_id, employee_id)
  `.execute(database);
  return rows;
}
