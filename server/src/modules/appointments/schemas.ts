import { z } from 'zod';
import {
  createIdListSchema,
  createIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  endTimeSchema,
  idSchema,
  notesSchema,
  searchQuerySchema,
  timeSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';

const MAX_ATTENDEE_COUNT = 200;

const appointmentKindSchema = z.enum(['meeting', 'appointment'], { error: 'Choose meeting or appointment.' });

export const appointmentSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    ownerName: z.string(),
    ownerPhotoUrl: z.string().nullable(),
    title: z.string(),
    kind: appointmentKindSchema,
    clientId: z.string().nullable(),
    clientName: z.string().nullable(),
    clientPhone: z.string().nullable(),
    date: z.string(),
    start: z.string(),
    end: z.string().describe('`24:00` is the midnight that ends `date`.'),
    location: z.string(),
    notes: z.string(),
    attendeeIds: z.array(z.string()).describe('Never includes the owner.'),
    attendees: z.array(employeeSummarySchema),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .meta({ id: 'Appointment' });

export const createAppointmentSchema = z.object({
  id: createIdSchema,
  title: createRequiredTextSchema(200, 'Enter a title.'),
  kind: appointmentKindSchema.optional().describe('Default: `appointment`.'),
  clientId: idSchema.nullish(),
  date: dateSchema,
  start: timeSchema,
  end: endTimeSchema,
  location: createTextSchema(300).optional(),
  notes: notesSchema.optional(),
  attendeeIds: createIdListSchema(MAX_ATTENDEE_COUNT).optional().describe('Only a meeting has attendees.'),
});

export const updateAppointmentSchema = createAppointmentSchema.omit({ id: true }).partial();

export const listAppointmentsQuerySchema = createPageQuerySchema(z.tuple([dateSchema, timeSchema, idSchema])).extend({
  q: searchQuerySchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  clientId: idSchema.optional(),
  employeeId: idSchema.optional().describe('The owner or an attendee.'),
  order: z.enum(['asc', 'desc']).default('asc'),
});

export type Appointment = z.output<typeof appointmentSchema>;
export type CreateAppointmentInput = z.output<typeof createAppointmentSchema>;
export type UpdateAppointmentInput = z.output<typeof updateAppointmentSchema>;
export type ListAppointmentsQuery = z.output<typeof listAppointmentsQuerySchema>;
