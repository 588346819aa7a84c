import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** True where `normalizedText` contains `query`, ignoring case and accents. `%` and `_` are literal. */
export function containsSearchText(normalizedText: Expression<string>, query: string): RawBuilder<SqlBool> {
  // Escaping follows normalization, because unaccent maps full-width characters to `%`, `_` and `\`.
  const escapedQuery = sql`regexp_replace(normalize_search_text(${query}), '([%_\\\\])', '\\\\\\1', 'g')`;
  return sql`${normalizedText} like '%' || ${escapedQuery} || '%'`;
}
