import { z } from 'zod';
import {
  createIdListSchema,
  createIdSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const MAX_RESOLVED_INCIDENT_COUNT = 500;

export const maintenanceRecordSchema = z
  .object({
    id: z.string(),
    equipmentId: z.string(),
    date: z.string(),
    description: z.string(),
    nextDue: z.string().nullable(),
    doneBy: z.string(),
    resolvedIncidentIds: z.array(z.string()),
  })
  .meta({ id: 'MaintenanceRecord' });

export const maintenanceSummarySchema = z
  .object({ openIncidentCount: z.number(), dueEquipmentCount: z.number() })
  .meta({ id: 'MaintenanceSummary' });

export const createMaintenanceRecordSchema = z.object({
  id: createIdSchema,
  equipmentId: idSchema,
  date: dateSchema,
  description: createRequiredTextSchema(5000, 'Describe the work done.'),
  nextDue: dateSchema.nullish(),
  doneBy: nameSchema.optional().describe("Default: the caller's name."),
  resolvedIncidentIds: createIdListSchema(MAX_RESOLVED_INCIDENT_COUNT)
    .optional()
    .describe('Default on creation: the open incidents reported up to `date`.'),
});

export const updateMaintenanceRecordSchema = createMaintenanceRecordSchema
  .omit({ id: true, equipmentId: true })
  .partial();

export const listMaintenanceRecordsQuerySchema = createPageQuerySchema(z.tuple([dateSchema, z.int32()])).extend({
  equipmentId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type CreateMaintenanceRecordInput = z.output<typeof createMaintenanceRecordSchema>;
export type UpdateMaintenanceRecordInput = z.output<typeof updateMaintenanceRecordSchema>;
export type ListMaintenanceRecordsQuery = z.output<typeof listMaintenanceRecordsQuerySchema>;
