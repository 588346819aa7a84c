import { z } from 'zod';
import {
  createIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const leaveTypeSchema = z
  .enum(['paid', 'unpaid', 'sick', 'other'], { error: 'Choose a type of leave.' })
  .meta({ id: 'LeaveType' });
const leaveStatusSchema = z.enum(['pending', 'approved', 'rejected', 'cancelled']).meta({ id: 'LeaveStatus' });

export const leavePeriodSchema = z
  .object({
    id: z.string(),
    type: leaveTypeSchema,
    startDate: z.string(),
    endDate: z.string(),
    halfDay: z.boolean(),
    status: leaveStatusSchema,
  })
  .meta({ id: 'LeavePeriod' });

export const leaveRequestSchema = z
  .object({
    ...leavePeriodSchema.shape,
    employeeId: z.string(),
    employeeName: z.string(),
    employeePhotoUrl: z.string().nullable(),
    workingDayCount: z.number().describe("The company's working days within the dates. A half day counts 0.5."),
    comment: z.string(),
    reviewerId: z.string().nullable(),
    reviewerName: z.string().nullable(),
    reviewedAt: instantSchema.nullable(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
    allowedActions: z.array(z.enum(['edit', 'approve', 'reject', 'cancel'])),
  })
  .meta({ id: 'LeaveRequest' });

const leaveImpactSchema = z
  .object({
    absences: z
      .array(z.object({ ...leavePeriodSchema.shape, employeeName: z.string() }))
      .describe("The team's other pending or approved leave on these dates."),
    jobs: z
      .array(z.object({ id: z.string(), title: z.string(), start: instantSchema, end: instantSchema }))
      .describe("The requester's planned or started jobs on these dates."),
    approvedWeekCount: z.number().describe('The approved timesheets that approving or cancelling this leave reopens.'),
  })
  .meta({ id: 'LeaveImpact' });

export const leaveRequestDetailSchema = z
  .object({
    ...leaveRequestSchema.shape,
    impact: leaveImpactSchema.nullable().describe('Null unless the caller manages the requester.'),
  })
  .meta({ id: 'LeaveRequestDetail' });

const leaveFieldsSchema = z.object({
  type: leaveTypeSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  halfDay: z.boolean().optional(),
  comment: createTextSchema(1000).optional(),
});

export const createLeaveRequestSchema = leaveFieldsSchema.extend({ id: createIdSchema });
export const updateLeaveRequestSchema = leaveFieldsSchema.partial();
export const rejectLeaveRequestSchema = z.object({ reason: reasonSchema });
export const cancelLeaveRequestSchema = z.object({
  reason: reasonSchema.optional().describe('Required to cancel approved leave.'),
});

export const leavePageQuerySchema = createPageQuerySchema(z.tuple([dateSchema, idSchema]));
export const listLeaveRequestsQuerySchema = leavePageQuerySchema.extend({
  employeeId: idSchema.optional(),
  status: leaveStatusSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type LeaveType = z.output<typeof leaveTypeSchema>;
export type LeavePeriod = z.output<typeof leavePeriodSchema>;
export type LeaveAction = z.output<typeof leaveRequestSchema>['allowedActions'][number];
export type LeaveFields = z.output<typeof leaveFieldsSchema>;
export type CreateLeaveRequestInput = z.output<typeof createLeaveRequestSchema>;
export type UpdateLeaveRequestInput = z.output<typeof updateLeaveRequestSchema>;
export type LeavePageQuery = z.output<typeof leavePageQuerySchema>;
export type ListLeaveRequestsQuery = z.output<typeof listLeaveRequestsQuerySchema>;
