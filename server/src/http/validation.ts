import type { z } from 'zod';
import { ApiError } from './errors.ts';

/** Parses request input, or throws a 422 with the first message of each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => 'This value is not valid.' });
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path[0] !== undefined) fieldErrors[String(path[0])] ??= message;
  }
  const message = result.error.issues[0]?.message ?? 'This value is not valid.';
  throw new ApiError(422, { code: 'invalid_input', message, fieldErrors });
}
