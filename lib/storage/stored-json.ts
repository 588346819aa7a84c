import type { z } from 'zod';

/** Returns null for a missing value, malformed JSON or a value that `schema` rejects. */
export function parseStoredJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
