import { z } from 'zod';
import {
  createDateRangeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  reasonSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { getIsoWeekday } from '../../time/calendar.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';
import { leavePeriodSchema } from '../leave-requests/schemas.ts';
import { timeEntrySummarySchema } from '../time-entries/schemas.ts';

const MAX_LIST_DAY_COUNT = 42;
const MAX_EXPORT_DAY_COUNT = 366;
const MAX_APPROVAL_COUNT = 2000;

const timesheetDaySchema = z
  .object({
    date: z.string(),
    isWorkingDay: z.boolean(),
    entry: timeEntrySummarySchema.nullable(),
    leave: leavePeriodSchema.nullable().describe('The pending or approved leave that covers this date.'),
    isMissing: z.boolean().describe('A past working day with neither an entry nor a full day of approved leave.'),
    lockReason: z.enum(['approved', 'expired']).nullable().describe('Why the owner cannot change this day.'),
  })
  .meta({ id: 'TimesheetDay' });

const timesheetEventSchema = z
  .object({
    action: z.enum(['approved', 'reopened']),
    reviewerId: z.string(),
    reviewerName: z.string(),
    at: instantSchema,
    reason: z.string().nullable(),
  })
  .meta({ id: 'TimesheetEvent' });

export const timesheetSchema = z
  .object({
    employee: employeeSummarySchema,
    team: z.string(),
    weekStart: z.string(),
    days: z.array(timesheetDaySchema).describe('Monday to Sunday.'),
    minutes: z.number(),
    hours: z.number(),
    missingDayCount: z.number(),
    isComplete: z.boolean().describe('Every working day has an entry or a full day of approved leave.'),
    status: z.enum(['open', 'approved', 'reopened']),
    history: z.array(timesheetEventSchema).describe('Oldest first.'),
    version: z.string().describe('Changes whenever an entry or the approved leave of the week changes.'),
    allowedActions: z.array(z.enum(['approve', 'reopen'])),
  })
  .meta({ id: 'Timesheet' });

export const ownTimesheetSchema = z
  .object({
    ...timesheetSchema.shape,
    lastEntry: timeEntrySummarySchema.nullable().describe("The caller's latest entry, of any week."),
  })
  .meta({ id: 'OwnTimesheet' });

export const ownTimesheetQuerySchema = z.object({ date: dateSchema.describe('Any date of the week.') });

export const listTimesheetsQuerySchema = createDateRangeSchema(MAX_LIST_DAY_COUNT).safeExtend(
  createPageQuerySchema(z.tuple([nameSchema, idSchema])).shape,
);

export const exportTimesheetsQuerySchema = createDateRangeSchema(MAX_EXPORT_DAY_COUNT).safeExtend({
  delimiter: z
    .enum(['comma', 'semicolon'])
    .default('comma')
    .describe('`semicolon` also writes decimal commas, as Excel expects in French or German.'),
});

const weekStartSchema = dateSchema.refine((date) => getIsoWeekday(date) === 1, 'A week starts on Monday.');

export const approveTimesheetsSchema = z.object({
  weekStart: weekStartSchema,
  timesheets: z
    .array(
      z.object({
        employeeId: idSchema,
        version: createTextSchema(100).optional().describe('The version that the reviewer saw. Another one is 409.'),
      }),
    )
    .min(1, 'Choose at least one timesheet.')
    .max(MAX_APPROVAL_COUNT, `Approve at most ${MAX_APPROVAL_COUNT} timesheets at a time.`),
});

export const approvalResultSchema = z.object({ approvedCount: z.number() });

export const reopenTimesheetSchema = z.object({
  employeeId: idSchema,
  weekStart: weekStartSchema,
  reason: reasonSchema,
});

export type Timesheet = z.output<typeof timesheetSchema>;
export type TimesheetDay = z.output<typeof timesheetDaySchema>;
export type TimesheetEvent = z.output<typeof timesheetEventSchema>;
export type ListTimesheetsQuery = z.output<typeof listTimesheetsQuerySchema>;
export type ExportTimesheetsQuery = z.output<typeof exportTimesheetsQuerySchema>;
export type ApproveTimesheetsInput = z.output<typeof approveTimesheetsSchema>;
export type ReopenTimesheetInput = z.output<typeof reopenTimesheetSchema>;
