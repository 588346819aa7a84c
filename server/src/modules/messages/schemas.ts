import { z } from 'zod';
import { createIdSchema, createTextSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const MAX_TEXT_LENGTH = 4000;

export const sequenceNumberSchema = z.int().min(0);

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderId: z.string(),
    senderName: z.string(),
    sequenceNumber: z.number().describe('Increases in commit order, across all conversations.'),
    kind: z.enum(['text', 'image', 'file']),
    text: z.string().nullable(),
    fileUrl: z.string().nullable(),
    fileName: z.string().nullable(),
    fileContentType: z.string().nullable(),
    fileByteSize: z.number().nullable(),
    imageWidth: z.number().nullable(),
    imageHeight: z.number().nullable(),
    sentAt: instantSchema,
  })
  .meta({ id: 'Message' });

export const createMessageSchema = z
  .object({
    id: createIdSchema,
    conversationId: idSchema,
    text: createTextSchema(MAX_TEXT_LENGTH).nullish(),
    mediaId: idSchema.nullish().describe('An upload of the sender. Its content decides between `image` and `file`.'),
  })
  .refine(({ text, mediaId }) => text || mediaId, { path: ['text'], error: 'Write a message or attach a file.' });

export const listMessagesQuerySchema = createPageQuerySchema(z.tuple([sequenceNumberSchema])).extend({
  conversationId: idSchema.optional(),
  since: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('Returns the messages after this `sequenceNumber`, oldest first. Without it, the newest come first.'),
});

export type CreateMessageInput = z.output<typeof createMessageSchema>;
export type ListMessagesQuery = z.output<typeof listMessagesQuerySchema>;
