import { z } from 'zod';
import {
  createIdSchema,
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  notesSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const MAX_DURATION_MINUTES = 1440;
const DURATION_MESSAGE = `Enter whole minutes, from 0 to ${MAX_DURATION_MINUTES}.`;

const directionSchema = z.enum(['in', 'out'], { error: 'Choose incoming or outgoing.' });
const outcomeSchema = z.enum(['reached', 'voicemail', 'no_answer'], { error: 'Choose an outcome.' });

export const callLogSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    ownerName: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    clientPhone: z.string().nullable(),
    at: instantSchema,
    direction: directionSchema,
    durationMin: z.number(),
    outcome: outcomeSchema,
    notes: z.string(),
    followUpDate: z.string().nullable(),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .meta({ id: 'CallLog' });

export const createCallLogSchema = z.object({
  id: createIdSchema,
  clientId: z.string({ error: 'Choose a client.' }).pipe(idSchema),
  at: instantSchema,
  direction: directionSchema,
  durationMin: z.int(DURATION_MESSAGE).min(0, DURATION_MESSAGE).max(MAX_DURATION_MINUTES, DURATION_MESSAGE),
  outcome: outcomeSchema,
  notes: notesSchema.optional(),
  followUpDate: dateSchema.nullish().describe('The day on which the call appears on Home.'),
});

export const updateCallLogSchema = createCallLogSchema.omit({ id: true }).partial();

export const listCallLogsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema])).extend({
  q: searchQuerySchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  clientId: idSchema.optional(),
  ownerId: idSchema.optional(),
  hasFollowUp: flagSchema.optional().describe('True for only the calls with a follow-up date, past ones included.'),
});

export type CallLog = z.output<typeof callLogSchema>;
export type CreateCallLogInput = z.output<typeof createCallLogSchema>;
export type UpdateCallLogInput = z.output<typeof updateCallLogSchema>;
export type ListCallLogsQuery = z.output<typeof listCallLogsQuerySchema>;
