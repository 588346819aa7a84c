import { z } from 'zod';

const attachmentSchema = z.object({
  /** Also the id of its upload and of its message. */
  id: z.string(),
  /** Valid until the app restarts. */
  uri: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  byteSize: z.number(),
  /** Present for a photo. */
  imageSize: z.object({ width: z.number(), height: z.number() }).optional(),
});

const draftSchema = z.object({ text: z.string(), attachments: z.array(attachmentSchema) });

const outgoingMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  text: z.string().optional(),
  attachment: attachmentSchema.optional(),
  isUploaded: z.boolean().optional(),
  /** Present once sending has failed. */
  errorMessage: z.string().optional(),
});

export const outboxStateSchema = z.object({
  /** By conversation id. */
  drafts: z.record(z.string(), draftSchema),
  /** Oldest first. */
  outgoingMessages: z.array(outgoingMessageSchema),
  /** The conversation whose camera or gallery is open. */
  pickerConversationId: z.string().optional(),
});

export type Attachment = z.output<typeof attachmentSchema>;
export type Draft = z.output<typeof draftSchema>;
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;
export type OutboxState = z.output<typeof outboxStateSchema>;

export const EMPTY_DRAFT: Draft = { text: '', attachments: [] };
export const EMPTY_OUTBOX_STATE: OutboxState = { drafts: {}, outgoingMessages: [] };

export function isDraftEmpty({ text, attachments }: Draft): boolean {
  return text.trim() === '' && attachments.length === 0;
}

export function countUnsentMessages({ drafts, outgoingMessages }: OutboxState): number {
  return outgoingMessages.length + Object.values(drafts).filter((draft) => !isDraftEmpty(draft)).length;
}
