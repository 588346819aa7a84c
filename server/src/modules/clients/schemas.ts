import { z } from 'zod';
import {
  addressSchema,
  createIdSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  searchQuerySchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

const clientTypeSchema = z.enum(['person', 'company'], { error: 'Choose person or company.' });

export const clientSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: clientTypeSchema,
    address: z.string(),
    city: z.string(),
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
  city: createTextSchema(100).optional(),
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
  legalEntityId: idSchema.nullish(),
});

export const updateClientSchema = createClientSchema.omit({ id: true }).partial();

export const listClientsQuerySchema = createPageQuerySchema(z.tuple([createTextSchema(1000), idSchema])).extend({
  q: searchQuerySchema.optional(),
});

export type CreateClientInput = z.output<typeof createClientSchema>;
export type UpdateClientInput = z.output<typeof updateClientSchema>;
export type ListClientsQuery = z.output<typeof listClientsQuerySchema>;
