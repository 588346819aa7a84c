import { z } from 'zod';
import { addressSchema, createIdSchema, createRequiredTextSchema, nameSchema } from '../../http/fields.ts';
import { citySchema, locationShape, optionalPhoneSchema } from '../directory/schemas.ts';

export const legalEntitySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    registrationNumber: z.string(),
    ...locationShape,
    phone: z.string().nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'LegalEntity' });

const REGISTRATION_NUMBER_MESSAGE = 'Enter the registration number.';

export const createLegalEntitySchema = z.object({
  id: createIdSchema,
  name: nameSchema,
  registrationNumber: createRequiredTextSchema(50, REGISTRATION_NUMBER_MESSAGE).refine(
    (text) => /[\p{L}\p{N}]/u.test(text),
    REGISTRATION_NUMBER_MESSAGE,
  ),
  address: addressSchema,
  city: citySchema.optional(),
  phone: optionalPhoneSchema,
});

export const updateLegalEntitySchema = createLegalEntitySchema.omit({ id: true }).partial();

export type CreateLegalEntityInput = z.output<typeof createLegalEntitySchema>;
export type UpdateLegalEntityInput = z.output<typeof updateLegalEntitySchema>;
