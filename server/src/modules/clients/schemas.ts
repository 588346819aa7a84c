import { z } from 'zod';
import { addressSchema, createIdSchema, emailSchema, idSchema, nameSchema } from '../../http/fields.ts';
import { citySchema, directoryQuerySchema, locationShape, optionalPhoneSchema } from '../directory/schemas.ts';

const clientTypeSchema = z.enum(['person', 'company'], { error: 'Choose person or company.' });

export const clientSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: clientTypeSchema,
    ...locationShape,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    legalEntityId: z.string().nullable(),
    legalEntityName: z.string().nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'Client' });

export const createClientSchema = z.object({
  id: createIdSchema,
  name: nameSchema,
  type: clientTypeSchema,
  address: addressSchema,
  city: citySchema.optional(),
  phone: optionalPhoneSchema,
  email: emailSchema.nullish(),
  legalEntityId: idSchema.nullish(),
});

export const updateClientSchema = createClientSchema.omit({ id: true }).partial();

export const listClientsQuerySchema = directoryQuerySchema.extend({ legalEntityId: idSchema.optional() });

export type CreateClientInput = z.output<typeof createClientSchema>;
export type UpdateClientInput = z.output<typeof updateClientSchema>;
export type ListClientsQuery = z.output<typeof listClientsQuerySchema>;
