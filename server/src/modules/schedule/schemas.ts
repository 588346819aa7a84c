import { z } from 'zod';
import { createDateRangeSchema } from '../../http/fields.ts';
import { appointmentSchema } from '../appointments/schemas.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { leavePeriodSchema } from '../leave-requests/schemas.ts';

/** Six weeks: a month calendar with the adjacent days. */
const MAX_DAY_COUNT = 42;

const workPeriodSchema = z.object({ date: z.string(), start: z.string(), end: z.string() }).meta({ id: 'WorkPeriod' });

const scheduleJobSchema = z
  .object({
    ...jobSchema.shape,
    workPeriods: z
      .array(workPeriodSchema)
      .describe('The instants between which the crew is on site, for each requested date on which it is.'),
  })
  .meta({ id: 'ScheduleJob' });

const scheduleLeaveSchema = z
  .object({ ...leavePeriodSchema.shape, employeeId: z.string() })
  .meta({ id: 'ScheduleLeave' });

export const scheduleSchema = z
  .object({
    employees: z.array(employeeSummarySchema).describe('Whose schedule this is.'),
    jobs: z
      .array(scheduleJobSchema)
      .describe('Without cancelled jobs. The team scope adds the jobs that have no crew.'),
    appointments: z.array(appointmentSchema),
    leave: z.array(scheduleLeaveSchema).describe('Approved leave only.'),
  })
  .meta({ id: 'Schedule' });

export const scheduleQuerySchema = createDateRangeSchema(MAX_DAY_COUNT).safeExtend({
  scope: z.enum(['own', 'team']).default('own').describe("`team` needs a manager. An admin's team is everyone."),
});

export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;
