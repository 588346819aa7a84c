import { z } from 'zod';
import {
  createIdListSchema,
  createIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';
import { messageSchema, sequenceNumberSchema } from '../messages/schemas.ts';

export const MAX_MEMBER_COUNT = 250;
export const MAX_UNREAD_COUNT = 1000;
/** A job title fits, because a crew's group takes it. */
const MAX_TITLE_LENGTH = 200;

const memberSchema = z
  .object({
    ...employeeSummarySchema.shape,
    active: z.boolean(),
    joinedSequenceNumber: z.number().describe('Messages up to this number predate the membership.'),
    readSequenceNumber: z.number(),
  })
  .meta({ id: 'ConversationMember' });

export const conversationSchema = z
  .object({
    id: z.string(),
    isGroup: z.boolean(),
    title: z.string().nullable(),
    memberIds: z.array(z.string()),
    members: z.array(memberSchema),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: instantSchema.describe('The creation time until there is a message.'),
    unreadCount: z.number().describe(`Stops at ${MAX_UNREAD_COUNT}.`),
    allowedActions: z.array(z.enum(['send', 'rename', 'addMembers', 'leave'])),
  })
  .meta({ id: 'Conversation' });

const memberIdsSchema = createIdListSchema(MAX_MEMBER_COUNT).min(1, 'Choose at least one colleague.');

export const createConversationSchema = z.object({
  id: createIdSchema,
  memberIds: memberIdsSchema.describe('The caller is always a member.'),
  title: createTextSchema(MAX_TITLE_LENGTH).nullish().describe('A title makes a group, even of two.'),
});

export const renameConversationSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name for the group.'),
});

export const addMembersSchema = z.object({ memberIds: memberIdsSchema });

export const markReadSchema = z.object({
  sequenceNumber: sequenceNumberSchema.optional().describe('The newest message that was shown. Default: all of them.'),
});

export const listConversationsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema])).extend({
  q: searchQuerySchema.optional().describe("Matches the title or another member's name."),
});

export type Conversation = z.input<typeof conversationSchema>;
export type CreateConversationInput = z.output<typeof createConversationSchema>;
export type ListConversationsQuery = z.output<typeof listConversationsQuerySchema>;
