import { z } from 'zod';
import { flagSchema } from '../../http/fields.ts';

const collectionSchema = z
  .enum(['employees', 'legal-entities', 'clients', 'properties', 'equipment'])
  .meta({ id: 'ImportCollection' });

export const importParamsSchema = z.object({ collection: collectionSchema });

export const importQuerySchema = z.object({
  dryRun: flagSchema.optional().describe('Reports what the file would change, and saves nothing.'),
});

export const importFormatSchema = z
  .object({
    columns: z.array(
      z.object({
        header: z.string(),
        hint: z.string(),
        isKey: z.boolean().describe('Rows match stored records on the key columns.'),
        isRequired: z.boolean().describe('A new record needs a value.'),
      }),
    ),
  })
  .meta({ id: 'ImportFormat' });

const rowShape = { row: z.number(), title: z.string(), subtitle: z.string() };

export const importReportSchema = z
  .object({
    createdCount: z.number(),
    updatedCount: z.number(),
    unchangedCount: z.number(),
    errorCount: z.number(),
    created: z.array(z.object(rowShape)),
    updated: z.array(
      z.object({
        ...rowShape,
        changes: z.array(z.object({ column: z.string(), previousValue: z.string().nullable(), value: z.string() })),
      }),
    ),
    errors: z.array(
      z.object({
        row: z.number(),
        column: z.string().nullable(),
        value: z.string().describe('The start of the cell.'),
        message: z.string(),
      }),
    ),
    warnings: z.array(z.string()),
  })
  .meta({ id: 'ImportReport', description: '`created`, `updated` and `errors` hold their first 200 entries.' });

export type ImportCollection = z.output<typeof collectionSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
