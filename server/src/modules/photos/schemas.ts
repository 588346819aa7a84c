import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

export const photoLabelSchema = z.object({
  caption: createTextSchema(200).optional(),
  tag: z.enum(['before', 'after'], { error: 'Choose before or after.' }).nullish(),
});

export const listPhotosQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema, z.int32()])).extend({
  calloutId: idSchema.optional(),
  jobId: idSchema.optional(),
});

export type PhotoLabel = z.output<typeof photoLabelSchema>;
export type ListPhotosQuery = z.output<typeof listPhotosQuerySchema>;
