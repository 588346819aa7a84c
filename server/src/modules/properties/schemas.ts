import { z } from 'zod';
import {
  addressSchema,
  createIdSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  notesSchema,
} from '../../http/fields.ts';
import { citySchema, directoryQuerySchema, locationShape, optionalPhoneSchema } from '../directory/schemas.ts';

export const INCOMPLETE_COORDINATES_MESSAGE = 'Give both the latitude and the longitude, or neither.';

export const propertySchema = z
  .object({
    id: z.string(),
    label: z.string(),
    ...locationShape,
    phone: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    roofType: z.string(),
    accessNotes: z.string(),
    hazards: z.string(),
    clientId: z.string().nullable(),
    clientName: z.string().nullable(),
    legalEntityId: z.string().nullable(),
    legalEntityName: z.string().nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'Property' });

function createCoordinateSchema(maxDegrees: number) {
  const error = `Enter a number between -${maxDegrees} and ${maxDegrees}.`;
  return z.number({ error }).min(-maxDegrees, error).max(maxDegrees, error).nullish();
}

export const createPropertySchema = z.object({
  id: createIdSchema,
  label: nameSchema,
  address: addressSchema,
  city: citySchema.optional(),
  phone: optionalPhoneSchema,
  lat: createCoordinateSchema(90),
  lng: createCoordinateSchema(180),
  roofType: createTextSchema(100).optional(),
  accessNotes: notesSchema.optional(),
  hazards: notesSchema.optional(),
  clientId: idSchema.nullish(),
  legalEntityId: idSchema.nullish(),
});

export const updatePropertySchema = createPropertySchema.omit({ id: true }).partial();

export const listPropertiesQuerySchema = directoryQuerySchema.extend({
  clientId: idSchema.optional(),
  legalEntityId: idSchema.optional(),
});

export type CreatePropertyInput = z.output<typeof createPropertySchema>;
export type UpdatePropertyInput = z.output<typeof updatePropertySchema>;
export type ListPropertiesQuery = z.output<typeof listPropertiesQuerySchema>;
