import { z } from 'zod';
import {
  createIdListSchema,
  createIdSchema,
  createRequiredTextSchema,
  flagSchema,
  idSchema,
  instantSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { equipmentSummarySchema } from '../equipment/schemas.ts';
import { photoSchema } from '../media/schemas.ts';

const MAX_PHOTO_COUNT = 20;

const severitySchema = z
  .enum(['low', 'medium', 'high'], { error: 'Choose a severity.' })
  .meta({ id: 'IncidentSeverity' });

export const incidentSchema = z
  .object({
    id: z.string(),
    equipmentId: z.string(),
    equipment: equipmentSummarySchema,
    reporterId: z.string(),
    reporterName: z.string(),
    description: z.string(),
    severity: severitySchema,
    photoIds: z.array(z.string()),
    photos: z.array(photoSchema),
    createdAt: instantSchema,
    resolved: z.boolean(),
    allowedActions: z.array(z.enum(['edit', 'resolve'])),
  })
  .meta({ id: 'Incident' });

export const createIncidentSchema = z.object({
  id: createIdSchema,
  equipmentId: idSchema,
  description: createRequiredTextSchema(5000, 'Describe what happened.'),
  severity: severitySchema,
  photoIds: createIdListSchema(MAX_PHOTO_COUNT).optional(),
});

export const updateIncidentSchema = createIncidentSchema.omit({ id: true, equipmentId: true }).partial();

export const listIncidentsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema])).extend({
  equipmentId: idSchema.optional().describe('Without it, the list omits the incidents of archived items.'),
  resolved: flagSchema.optional(),
});

export type IncidentAction = z.output<typeof incidentSchema>['allowedActions'][number];
export type CreateIncidentInput = z.output<typeof createIncidentSchema>;
export type UpdateIncidentInput = z.output<typeof updateIncidentSchema>;
export type ListIncidentsQuery = z.output<typeof listIncidentsQuerySchema>;
