import { z } from 'zod';
import {
  createIdListParameterSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/fields.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';
import { assigneeIdsSchema } from '../jobs/schemas.ts';
import { weatherSummarySchema } from '../weather/schemas.ts';

const MAX_EMPLOYEE_COUNT = 100;

const plannedJobSchema = z
  .object({ id: z.string(), title: z.string(), start: z.string(), end: z.string(), assigneeIds: z.array(z.string()) })
  .meta({ id: 'PlannedJob' });

const equipmentNameSchema = z.object({ id: z.string(), name: z.string(), reference: z.string() });

const unavailabilitySchema = z
  .object({
    reason: z
      .enum(['leave', 'other_job', 'undisclosed'])
      .describe('`undisclosed` when the caller may not see the reason.'),
    date: z.string().describe('The first day of the job that it affects.'),
    otherJobTitle: z.string().nullable(),
  })
  .meta({ id: 'Unavailability' });

const conflictFields = {
  id: z.string().describe('Stable while the conflict lasts.'),
  jobId: z.string(),
  job: plannedJobSchema,
};

const weatherConflictSchema = z
  .object({
    kind: z.literal('weather'),
    ...conflictFields,
    date: z.string().describe('The first day of the job with bad weather.'),
    weather: weatherSummarySchema,
    suggestion: z
      .object({ start: z.string(), end: z.string(), equipmentNames: z.array(z.string()) })
      .nullable()
      .describe('Pass its `start` and `end` to rescheduleJob.'),
  })
  .meta({ id: 'WeatherConflict' });

const crewConflictSchema = z
  .object({
    kind: z.enum(['leave', 'unavailable', 'double_assignment']),
    ...conflictFields,
    employees: z.array(z.object({ id: z.string(), name: z.string(), ...unavailabilitySchema.shape })),
  })
  .meta({ id: 'CrewConflict' });

const equipmentConflictSchema = z
  .object({
    kind: z.literal('equipment'),
    ...conflictFields,
    reservationId: z.string(),
    equipment: equipmentNameSchema,
    problem: z.enum(['out_of_service', 'in_maintenance', 'archived', 'booked', 'overdue']),
    replacement: equipmentNameSchema.nullable().describe('Pass its `id` to swapReservation.'),
  })
  .meta({ id: 'EquipmentConflict' });

const conflictSchema = z
  .union([weatherConflictSchema, crewConflictSchema, equipmentConflictSchema])
  .meta({ id: 'Conflict' });

export const conflictListSchema = z
  .object({
    items: z.array(conflictSchema).describe("By the job's start."),
    jobsWithoutForecast: z.array(plannedJobSchema).describe('Jobs whose weather is unknown.'),
  })
  .meta({ id: 'ConflictList' });

export const conflictPreviewSchema = z
  .object({
    items: z.array(conflictSchema),
    isForecastUnknown: z.boolean(),
    blocksSaving: z.boolean().describe('True when saving these new dates would respond 409.'),
  })
  .meta({ id: 'ConflictPreview' });

const crewCandidateSchema = z
  .object({ ...employeeSummarySchema.shape, team: z.string(), unavailability: unavailabilitySchema.nullable() })
  .meta({ id: 'CrewCandidate' });

export const crewAvailabilitySchema = z.object({ items: z.array(crewCandidateSchema) });

export const listConflictsQuerySchema = z.object({
  from: dateSchema.optional().describe('Default: today.'),
  to: dateSchema.optional().describe('Default: 6 days after `from`.'),
});

const jobPeriodSchema = z.object({
  jobId: idSchema.optional().describe('The job being edited, which makes nobody unavailable.'),
  start: instantSchema,
  end: instantSchema,
});

export const crewAvailabilityQuerySchema = jobPeriodSchema.extend({
  employeeIds: createIdListParameterSchema(MAX_EMPLOYEE_COUNT).optional(),
});

export const previewConflictsSchema = jobPeriodSchema.extend({
  assigneeIds: assigneeIdsSchema,
  propertyId: idSchema.nullish(),
  address: createTextSchema(300).optional(),
});

export type Conflict = z.output<typeof conflictSchema>;
export type WeatherConflict = z.output<typeof weatherConflictSchema>;
export type CrewConflict = z.output<typeof crewConflictSchema>;
export type EquipmentConflict = z.output<typeof equipmentConflictSchema>;
export type Unavailability = z.output<typeof unavailabilitySchema>;
export type ListConflictsQuery = z.output<typeof listConflictsQuerySchema>;
export type CrewAvailabilityQuery = z.output<typeof crewAvailabilityQuerySchema>;
export type PreviewConflictsInput = z.output<typeof previewConflictsSchema>;
