import { z } from 'zod';
import {
  createIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { employeeSummarySchema } from '../employees/schemas.ts';

/** The app loads the catalog whole, so its pages are larger than those of other lists. */
const MAX_CATALOG_PAGE_SIZE = 1000;

const equipmentStatusSchema = z
  .enum(['available', 'reserved', 'in_maintenance', 'out_of_service'])
  .meta({ id: 'EquipmentStatus' });

/** An item as another record names it. */
export const equipmentSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    reference: z.string(),
    category: z.string(),
    photoUrl: z.string().nullable(),
    condition: z.enum(['in_service', 'in_maintenance', 'out_of_service']),
    archived: z.boolean(),
  })
  .meta({ id: 'EquipmentSummary' });

export const equipmentSchema = z
  .object({
    ...equipmentSummarySchema.shape,
    status: equipmentStatusSchema,
    reservedUntil: z.string().nullable().describe('The last day of the current reservation; past when it is overdue.'),
    nextDue: z.string().nullable(),
    isMaintenanceDue: z.boolean().describe('True from 14 days before `nextDue`.'),
    openIncidentCount: z.number(),
  })
  .meta({ id: 'Equipment' });

const bookingSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    reservationId: z.string().nullable().describe('Null unless the caller may see the reservation.'),
    requester: employeeSummarySchema.nullable().describe('Null unless the caller may see the reservation.'),
  })
  .meta({ id: 'EquipmentBooking' });

export const equipmentDetailSchema = z
  .object({
    ...equipmentSchema.shape,
    photoId: z.string().nullable(),
    bookings: z.array(bookingSchema).describe('The approved reservations that are not returned, by start date.'),
    allowedActions: z.array(
      z.enum(['reserve', 'report_incident', 'start_maintenance', 'record_maintenance', 'edit', 'archive', 'restore']),
    ),
  })
  .meta({ id: 'EquipmentDetail' });

export const createEquipmentSchema = z.object({
  id: createIdSchema,
  name: createRequiredTextSchema(200, 'Enter a name.'),
  reference: createRequiredTextSchema(50, 'Enter a reference.'),
  category: createRequiredTextSchema(50, 'Enter a category.'),
  photoId: idSchema.nullish(),
});

export const updateEquipmentSchema = createEquipmentSchema.omit({ id: true }).partial();

export const listEquipmentQuerySchema = createPageQuerySchema(z.tuple([createTextSchema(4000), idSchema])).extend({
  limit: z.coerce.number().int().min(1).max(MAX_CATALOG_PAGE_SIZE).default(50),
  q: searchQuerySchema.optional(),
  category: createTextSchema(50).optional(),
  status: equipmentStatusSchema.optional(),
  archived: flagSchema.optional().describe('Lists the archived items instead of the others.'),
});

export type EquipmentSummary = z.output<typeof equipmentSummarySchema>;
export type EquipmentStatus = z.output<typeof equipmentStatusSchema>;
export type EquipmentAction = z.output<typeof equipmentDetailSchema>['allowedActions'][number];
export type CreateEquipmentInput = z.output<typeof createEquipmentSchema>;
export type UpdateEquipmentInput = z.output<typeof updateEquipmentSchema>;
export type ListEquipmentQuery = z.output<typeof listEquipmentQuerySchema>;
