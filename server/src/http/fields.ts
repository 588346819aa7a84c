import { z } from 'zod';

// Field schemas shared by all modules. Users see their error messages.

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2100-01-01';
const DATE_LIMIT_MESSAGE = 'Choose a date between 2000 and 2099.';

export const idSchema = z.uuid({ error: 'This is not a valid reference.' }).toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** The optional client-generated id of a create request. */
export const createIdSchema = idSchema.optional().describe('Client-generated. A replay returns the stored record.');

/** A list of ids, without its duplicates. */
export function createIdListSchema(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount, `Choose at most ${maxCount}.`)
    .overwrite((ids) => [...new Set(ids)]);
}

/** A list of ids in one query parameter. */
export function createIdListParameterSchema(maxCount: number, missingMessage?: string) {
  return z
    .string({ error: missingMessage })
    .describe(`At most ${maxCount} ids, separated by commas.`)
    .transform((text) => text.split(','))
    .pipe(createIdListSchema(maxCount));
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string({ error: 'Fill in this field.' })
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), 'This text has a character that cannot be saved.');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage = 'Fill in this field.') {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export const nameSchema = createRequiredTextSchema(200);
export const addressSchema = createRequiredTextSchema(300, 'Enter an address.');
export const notesSchema = createTextSchema(5000);
export const reasonSchema = createRequiredTextSchema(1000, 'Give a reason.');
export const searchQuerySchema = createTextSchema(100);

export const emailSchema = createTextSchema(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address.');
export const phoneSchema = createTextSchema(40).regex(/^[\d\s+()./-]*$/, 'Enter a valid phone number.');

export const dateSchema = z.iso
  .date({ error: 'Enter a valid date.', abort: true })
  .refine((date) => date >= MIN_DATE && date < MAX_DATE, DATE_LIMIT_MESSAGE);

/** Accepts any offset, as PostgreSQL writes in nested JSON, and yields UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time.', abort: true })
  .overwrite((instant) => new Date(instant).toJSON() ?? instant)
  .refine((instant) => instant >= MIN_DATE && instant < MAX_DATE, { error: DATE_LIMIT_MESSAGE, abort: true });

export const timeSchema = z.string({ error: 'Enter a valid time.' }).regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const endTimeSchema = z.string({ error: 'Enter a valid time.' }).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** A boolean in a query string. */
export const flagSchema = z.enum(['true', 'false']).transform((value) => value === 'true');

/** A required inclusive `from` and `to` that cover at most `maxDayCount` days. Add fields with `safeExtend`. */
export function createDateRangeSchema(maxDayCount: number) {
  const millisecondsPerDay = 86_400_000;
  return z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => to >= from, { path: ['to'], error: 'The end date cannot be before the start date.' })
    .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < maxDayCount * millisecondsPerDay, {
      path: ['to'],
      error: `Choose at most ${maxDayCount} days.`,
    });
}
