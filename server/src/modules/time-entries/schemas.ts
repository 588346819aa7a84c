import { z } from 'zod';
import { createIdSchema, dateSchema, endTimeSchema, idSchema, timeSchema } from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const BREAK_MESSAGE = 'Enter the break in whole minutes.';

export const timeEntrySummarySchema = z
  .object({
    id: z.string(),
    date: z.string(),
    start: z.string(),
    end: z.string().describe('`24:00` is midnight at the end of the day.'),
    breakMinutes: z.number(),
    minutes: z.number().describe('Worked minutes, after the break.'),
    hours: z.number(),
  })
  .meta({ id: 'TimeEntrySummary' });

export const timeEntrySchema = z
  .object({
    ...timeEntrySummarySchema.shape,
    employeeId: z.string(),
    employeeName: z.string(),
    allowedActions: z.array(z.enum(['edit', 'delete'])),
  })
  .meta({ id: 'TimeEntry' });

export const hoursSummarySchema = z
  .object({
    date: z.string().describe('Today in the company time zone.'),
    todayHours: z.number().nullable().describe('Null while today has no entry.'),
    weekHours: z.number(),
  })
  .meta({ id: 'HoursSummary' });

const timeEntryFieldsSchema = z.object({
  date: dateSchema,
  start: timeSchema,
  end: endTimeSchema,
  breakMinutes: z
    .int({ error: BREAK_MESSAGE })
    .min(0, 'The break cannot be negative.')
    .max(24 * 60, 'The break must be shorter than the shift.'),
});

export const createTimeEntrySchema = timeEntryFieldsSchema.extend({ id: createIdSchema });
export const updateTimeEntrySchema = timeEntryFieldsSchema.partial();

export const listTimeEntriesQuerySchema = createPageQuerySchema(z.tuple([dateSchema, idSchema])).extend({
  employeeId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type TimeEntry = z.output<typeof timeEntrySchema>;
export type TimeEntrySummary = z.output<typeof timeEntrySummarySchema>;
export type HoursSummary = z.output<typeof hoursSummarySchema>;
export type TimeEntryFields = z.output<typeof timeEntryFieldsSchema>;
export type CreateTimeEntryInput = z.output<typeof createTimeEntrySchema>;
export type UpdateTimeEntryInput = z.output<typeof updateTimeEntrySchema>;
export type ListTimeEntriesQuery = z.output<typeof listTimeEntriesQuerySchema>;
