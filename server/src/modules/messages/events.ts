import { z } from 'zod';
import type { EventChannel } from '../../realtime/events.ts';
import { selectMemberIds } from '../conversations/membership.ts';
import { selectMessages } from './queries.ts';
import { messageSchema } from './schemas.ts';

const eventSchema = z.object({ type: z.literal('message.new'), message: messageSchema });

export const messageChannel: EventChannel<typeof eventSchema> = {
  name: 'message_new',
  eventSchema,
  async loadDeliveries(context, messageIds) {
    const rows = await selectMessages(context)
      .select(selectMemberIds('messages.conversationId').as('memberIds'))
      .where('messages.id', 'in', messageIds)
      .orderBy('messages.sequenceNumber')
      .execute();
    return rows.map(({ memberIds, ...message }) => ({
      employeeIds: memberIds,
      event: { type: 'message.new', message },
    }));
  },
};
