import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { ImportTable, KeyPart, StoredRecord, Values } from './definition.ts';

const MAX_CANDIDATE_COUNT = 20;

interface Lookup {
  /** Equal for rows that name the same record. */
  normalizedKey: string;
  records: StoredRecord[];
}

/** One lookup for each of `keys`, in order. A key that lacks a part matches nothing. */
export async function findRecordsByKey(
  { database }: Context,
  table: ImportTable,
  keyParts: KeyPart[],
  keys: Values[],
): Promise<Lookup[]> {
  const parts = keyParts.map((part, index) => {
    const inputValue = applyNormalizer(part, sql`input.key ->> ${sql.lit(index)}`);
    return { inputValue, condition: sql`${applyNormalizer(part, sql.ref(part.field))} = ${inputValue}` };
  });
  const keysJson = JSON.stringify(keys.map((key) => keyParts.map(({ field }) => key[field] ?? null)));
  const { rows } = await sql<Lookup>`
    select json_build_array(${sql.join(parts.map(({ inputValue }) => inputValue))})::text as normalized_key, (
      select coalesce(json_agg(record), '[]') from (
        select * from ${sql.table(table)}
        where ${sql.join(
          parts.map(({ condition }) => condition),
          sql` and `,
        )}
        limit ${MAX_CANDIDATE_COUNT}
      ) record
    ) as records
    from jsonb_array_elements(${keysJson}) with ordinality input(key, position)
    order by position
  `.execute(database);
  return rows;
}

function applyNormalizer({ normalizer }: KeyPart, value: RawBuilder<unknown>): RawBuilder<unknown> {
  return normalizer ? sql`${sql.raw(normalizer)}(${value})` : sql`(${value})`;
}
