import { sql, type RawBuilder } from 'kysely';

/** The download path of the media that `mediaIdColumn` refers to; null where the column is null. */
export function selectMediaUrl<Url extends string | null = string | null>(mediaIdColumn: string): RawBuilder<Url> {
  return sql`'/media/' || ${sql.ref(mediaIdColumn)}`;
}
