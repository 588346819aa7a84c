import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

type CursorValues = readonly (string | number | boolean)[];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `cursor` and `limit` parameters of a list whose sort key has the shape of `cursorSchema`. */
export function createPageQuerySchema<Cursor extends CursorValues>(cursorSchema: z.ZodType<Cursor>) {
  return z.object({
    cursor: z
      .string()
      .transform((cursor, context) => {
        const result = cursorSchema.safeParse(decodeCursor(cursor));
        if (result.success) return result.data;
        context.addIssue('This list is out of date. Refresh it.');
        return z.NEVER;
      })
      .optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The keyset condition for rows that follow `cursor` when sorted by `columns`. */
export function isAfterCursor(
  columns: string[],
  direction: 'asc' | 'desc',
  cursor: CursorValues | undefined,
): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${operator} (${sql.join(cursor)})`;
}

/** `rows` must come from a query limited to `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => CursorValues): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    rows.length > limit && lastItem ? Buffer.from(JSON.stringify(getCursor(lastItem))).toString('base64url') : null;
  return { items, nextCursor };
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}
