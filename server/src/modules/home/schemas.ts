import { z } from 'zod';
import { appointmentSchema } from '../appointments/schemas.ts';
import { approvalCountsSchema } from '../approvals/schemas.ts';
import { articlePreviewSchema } from '../articles/schemas.ts';
import { callLogSchema } from '../call-logs/schemas.ts';
import { calloutSchema } from '../callouts/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { roofCheckSchema } from '../open-roofs/schemas.ts';
import { hoursSummarySchema } from '../time-entries/schemas.ts';

export const homeSchema = z
  .object({
    date: z.string().describe('Today in the company time zone.'),
    jobs: z.array(jobSchema).describe("The caller's jobs that overlap `date` and are not cancelled, by start."),
    upcomingJobs: z.array(jobSchema).describe("The caller's next jobs that start after `date`."),
    callouts: z.array(calloutSchema).describe("Today's callouts by the caller or on the caller's jobs."),
    appointments: z.array(appointmentSchema),
    followUps: z.array(callLogSchema).describe('Calls to follow up today.'),
    roofChecks: z.array(roofCheckSchema),
    hours: hoursSummarySchema,
    approvals: approvalCountsSchema,
    news: z.array(articlePreviewSchema),
    processesToConfirm: z.array(articlePreviewSchema),
  })
  .meta({ id: 'Home' });
