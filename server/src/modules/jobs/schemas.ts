import { z } from 'zod';
import {
  addressSchema,
  createIdListSchema,
  createIdSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  notesSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';

const MAX_CREW_SIZE = 50;

const jobStatusSchema = z.enum(['planned', 'in_progress', 'done', 'cancelled']).meta({ id: 'JobStatus' });

const jobActionSchema = z
  .enum(['start', 'complete', 'edit', 'reschedule', 'cancel', 'reopen', 'open_roof', 'cover_roof'])
  .meta({ id: 'JobAction' });

export const jobSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    clientId: z.string().nullable(),
    clientName: z.string().nullable(),
    clientPhone: z.string().nullable(),
    propertyId: z.string().nullable(),
    propertyLabel: z.string().nullable(),
    roofType: z.string().describe('From the property; empty without one.'),
    accessNotes: z.string().describe('From the property; empty without one.'),
    hazards: z.string().describe('From the property; empty without one.'),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    start: instantSchema,
    end: instantSchema,
    assigneeIds: z.array(z.string()),
    assignees: z.array(z.object({ ...employeeSummarySchema.shape, active: z.boolean() })),
    status: jobStatusSchema,
    notes: z.string(),
    roofOpenedAt: instantSchema.nullable().describe('Null while the roof is covered.'),
    allowedActions: z.array(jobActionSchema),
  })
  .meta({ id: 'Job' });

export const assigneeIdsSchema = createIdListSchema(MAX_CREW_SIZE);

export const createJobSchema = z.object({
  id: createIdSchema,
  title: createRequiredTextSchema(200, 'Enter a title.'),
  clientId: idSchema.nullish().describe('Default: the client of the property, else of the callout.'),
  propertyId: idSchema.nullish(),
  calloutId: idSchema.nullish().describe('A callout without a job, to link to this job with its photos.'),
  address: addressSchema.optional().describe('Default: the address of the property, else of the callout.'),
  lat: z.number().min(-90).max(90).nullish().describe('Without `lat` and `lng`, the server geocodes `address`.'),
  lng: z.number().min(-180).max(180).nullish(),
  start: instantSchema,
  end: instantSchema,
  assigneeIds: assigneeIdsSchema.optional(),
  notes: notesSchema.optional(),
});

export const updateJobSchema = createJobSchema.omit({ id: true, calloutId: true }).partial();

export const rescheduleJobSchema = z.object({
  start: instantSchema,
  end: instantSchema.optional().describe('Default: the end that keeps the wall-clock duration.'),
});

export const listJobsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema]))
  .extend({
    q: searchQuerySchema.optional().describe('Matches the title, the address or the client.'),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    assigneeId: idSchema.optional(),
    clientId: idSchema.optional(),
    propertyId: idSchema.optional(),
    status: jobStatusSchema.optional(),
    order: z.enum(['asc', 'desc']).optional().describe('By `start`. Default: `asc` with `from`, else `desc`.'),
  })
  .refine(({ from, to }) => !from || !to || to >= from, {
    path: ['to'],
    error: 'The end date cannot be before the start date.',
  });

export type Job = z.output<typeof jobSchema>;
export type JobAction = z.output<typeof jobActionSchema>;
export type CreateJobInput = z.output<typeof createJobSchema>;
export type UpdateJobInput = z.output<typeof updateJobSchema>;
export type RescheduleJobInput = z.output<typeof rescheduleJobSchema>;
export type ListJobsQuery = z.output<typeof listJobsQuerySchema>;
