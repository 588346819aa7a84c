import { z } from 'zod';
import { createTextSchema, flagSchema, idSchema, phoneSchema, searchQuerySchema } from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

// What clients, properties and legal entities have in common.

export type DirectoryTable = 'clients' | 'properties' | 'legalEntities';

export const citySchema = createTextSchema(100);
export const optionalPhoneSchema = phoneSchema.transform((phone) => phone || null).nullish();

export const locationShape = {
  address: z.string(),
  city: z.string(),
  fullAddress: z.string().describe('The address, followed by the city unless it already names it.'),
};

const matchTierSchema = z.enum(['prefix', 'substring', 'typo']);
const searchCursorSchema = z.tuple([matchTierSchema, createTextSchema(2000), idSchema]);

export const directoryQuerySchema = createPageQuerySchema(searchCursorSchema).extend({
  q: searchQuerySchema.optional(),
  archived: flagSchema.optional().describe('Lists the archived records instead of the current ones.'),
});

export type MatchTier = z.output<typeof matchTierSchema>;
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;
