import { z } from 'zod';
import { normalizeLabel } from './spreadsheet/table.ts';

/** Maps a cell to the value of its label, whatever its case, accents and spacing. */
export function createChoiceSchema<Value>(valuesByLabel: Record<string, Value>, message: string) {
  const values = new Map(Object.entries(valuesByLabel).map(([label, value]) => [normalizeLabel(label), value]));
  return z
    .string()
    .refine((text) => values.has(normalizeLabel(text)), message)
    .transform((text) => values.get(normalizeLabel(text)));
}

/** Reads `45.76` and `45,76`. It suits only numbers below 1,000, which have no thousands separator. */
export function createDecimalSchema(numberSchema: z.ZodType<unknown, number | null | undefined>) {
  return z
    .string()
    .transform((text): number | null | undefined =>
      Number(text.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°$/, '')),
    )
    .pipe(numberSchema)
    .optional();
}

/** Rejects `9.001E+13`, which a spreadsheet writes in place of a long number. */
export function createIdentifierSchema(textSchema: z.ZodType<unknown, string>) {
  return z
    .string()
    .refine(
      (text) => !/^\d([.,]\d+)?e\+\d+$/i.test(text),
      'The spreadsheet shortened this number. Format the column as Text and enter it again.',
    )
    .pipe(textSchema);
}
