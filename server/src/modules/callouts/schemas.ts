import { z } from 'zod';
import {
  addressSchema,
  createIdListSchema,
  createIdSchema,
  createTextSchema,
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  notesSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { photoSchema } from '../media/schemas.ts';
import { photoLabelSchema } from '../photos/schemas.ts';
import { CALLOUT_ACTIONS } from './actions.ts';

const MAX_PHOTO_COUNT = 20;

export const calloutSchema = z
  .object({
    id: z.string(),
    jobId: z.string().nullable(),
    jobTitle: z.string().nullable(),
    clientId: z.string().nullable(),
    clientName: z.string(),
    address: z.string(),
    comments: z.string(),
    urgent: z.boolean(),
    photoIds: z.array(z.string()),
    photos: z.array(photoSchema),
    authorId: z.string(),
    authorName: z.string(),
    createdAt: instantSchema,
    syncState: z.literal('synced').describe('`draft`, `pending` and `failed` exist only on the phone.'),
    allowedActions: z.array(z.enum(CALLOUT_ACTIONS)),
  })
  .meta({ id: 'Callout' });

export const createCalloutSchema = z.object({
  id: createIdSchema,
  jobId: idSchema.nullish(),
  clientId: idSchema.nullish(),
  clientName: createTextSchema(200)
    .optional()
    .describe("Required without `clientId`, which supplies the client's name."),
  address: addressSchema,
  comments: notesSchema.optional(),
  urgent: z.boolean().optional(),
  photoIds: createIdListSchema(MAX_PHOTO_COUNT).optional().describe('Ids from `POST /media`, in display order.'),
  photoLabels: z
    .array(photoLabelSchema.extend({ id: idSchema }))
    .max(MAX_PHOTO_COUNT, `Choose at most ${MAX_PHOTO_COUNT}.`)
    .optional()
    .describe("Replaces the caption and tag of each listed photo. Ids of other records' photos are ignored."),
  createdAt: instantSchema.optional().describe("When it was submitted on the phone. Capped at the server's clock."),
});

export const updateCalloutSchema = createCalloutSchema.omit({ id: true, createdAt: true }).partial();

export const listCalloutsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema])).extend({
  q: searchQuerySchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  jobId: idSchema.optional(),
  clientId: idSchema.optional(),
  propertyId: idSchema.optional().describe('Callouts of the jobs at this property.'),
  authorId: idSchema.optional(),
  hasJob: flagSchema.optional(),
  urgent: flagSchema.optional(),
});

export type Callout = z.output<typeof calloutSchema>;
export type CreateCalloutInput = z.output<typeof createCalloutSchema>;
export type UpdateCalloutInput = z.output<typeof updateCalloutSchema>;
export type ListCalloutsQuery = z.output<typeof listCalloutsQuerySchema>;
