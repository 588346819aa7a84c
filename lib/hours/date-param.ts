import { z } from 'zod';

const dateParamSchema = z.iso.date().optional().catch(undefined);

/** A link may hold anything, so a value that is not a `YYYY-MM-DD` date is ignored. */
export function parseDateParam(value: unknown): string | undefined {
  return dateParamSchema.parse(value);
}
