import { z } from 'zod';
import {
  createDateRangeSchema,
  createIdSchema,
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';
import { equipmentSummarySchema } from '../equipment/schemas.ts';

const MAX_RESERVATION_DAYS = 366;

const reservationStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'cancelled', 'returned'])
  .meta({ id: 'ReservationStatus' });

const publicFields = {
  id: z.string(),
  equipmentId: z.string(),
  equipment: equipmentSummarySchema,
  jobId: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  status: reservationStatusSchema,
  isOverdue: z.boolean(),
};

/** What all staff may know of a job's reservation. */
export const reservationSummarySchema = z
  .object({ ...publicFields, isReadable: z.boolean().describe('Whether the caller may get the whole reservation.') })
  .meta({ id: 'ReservationSummary' });

export const reservationSchema = z
  .object({
    ...publicFields,
    requesterId: z.string(),
    requester: employeeSummarySchema,
    jobTitle: z.string().nullable(),
    reviewerId: z.string().nullable(),
    reviewerName: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
    isEquipmentOverdue: z.boolean().describe('Whether any reservation of the item is overdue.'),
    competingRequestCount: z.number().describe('Other pending requests, of any team, that overlap a pending one.'),
    approvalBlockedReason: z.string().nullable().describe('Why a pending request cannot be approved now.'),
    allowedActions: z.array(z.enum(['edit', 'approve', 'reject', 'cancel', 'return'])),
  })
  .meta({ id: 'Reservation' });

export const reservationDatesSchema = createDateRangeSchema(MAX_RESERVATION_DAYS);

export const createReservationSchema = reservationDatesSchema.safeExtend({
  id: createIdSchema,
  equipmentId: idSchema,
  jobId: idSchema.nullish(),
});

export const updateReservationSchema = z
  .object({ from: dateSchema, to: dateSchema, jobId: idSchema.nullable() })
  .partial();

export const rejectReservationSchema = z.object({ reason: reasonSchema });

export const cancelReservationSchema = z.object({
  reason: reasonSchema.optional().describe('Required from anyone but the requester.'),
});

export const swapReservationSchema = z.object({ equipmentId: idSchema });

export const listReservationsQuerySchema = createPageQuerySchema(z.tuple([dateSchema, idSchema])).extend({
  requesterId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  jobId: idSchema.optional(),
  status: reservationStatusSchema.optional(),
  open: flagSchema.optional().describe('True for pending and approved reservations, false for the others.'),
  reviewable: flagSchema.optional().describe('True for only the pending requests that the caller may review.'),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type ReservationAction = z.output<typeof reservationSchema>['allowedActions'][number];
export type CreateReservationInput = z.output<typeof createReservationSchema>;
export type UpdateReservationInput = z.output<typeof updateReservationSchema>;
export type ListReservationsQuery = z.output<typeof listReservationsQuerySchema>;
