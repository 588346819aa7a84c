import { z } from 'zod';
import { createIdSchema, createRequiredTextSchema, instantSchema } from '../../http/fields.ts';

const mediaUrlSchema = z.string().describe('A path on this server. Add `?size=thumbnail` for an image of 480 px.');

export const mediaSchema = z
  .object({
    id: z.string(),
    url: mediaUrlSchema,
    kind: z.enum(['image', 'file']),
    fileName: z.string(),
    byteSize: z.number(),
    width: z.number().nullable(),
    height: z.number().nullable(),
  })
  .meta({ id: 'Media' });

export const photoSchema = z
  .object({
    id: z.string(),
    ownerType: z.string(),
    ownerId: z.string(),
    url: mediaUrlSchema,
    width: z.number(),
    height: z.number(),
    takenAt: instantSchema,
    caption: z.string(),
    tag: z.enum(['before', 'after']).nullable(),
  })
  .meta({ id: 'Photo' });

export const fileNameSchema = createRequiredTextSchema(255, 'This file has no name.');

export const uploadFieldsSchema = z.object({
  id: createIdSchema,
  fileName: fileNameSchema.optional().describe('Overrides the name of the file part, which Android limits to ASCII.'),
  takenAt: instantSchema.optional(),
});

export const downloadQuerySchema = z.object({
  size: z
    .enum(['original', 'print', 'thumbnail'])
    .default('original')
    .describe('`print` is a JPEG of 1000 px and `thumbnail` has 480 px. A non-image has only its original.'),
});

export type Photo = z.output<typeof photoSchema>;
export type UploadFields = z.output<typeof uploadFieldsSchema>;
export type MediaSize = z.output<typeof downloadQuerySchema>['size'];
