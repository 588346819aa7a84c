import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** True where `normalizedText` contains `query`, ignoring case and accents. `%` and `_` are literal. */
export function containsSearchText(normalizedText: Expression<string>, query: string): RawBuilder<SqlBool> {
  return sql`${normalizedText} like '%' || ${toLikeLiteral(query)} || '%'`;
}

/** Like `containsSearchText`, at the start of `normalizedText` only. */
export function startsWithSearchText(normalizedText: Expression<string>, query: string): RawBuilder<SqlBool> {
  return sql`${normalizedText} like ${toLikeLiteral(query)} || '%'`;
}

/** Escaping follows normalization, because unaccent maps full-width characters to `%`, `_` and `\`. */
function toLikeLiteral(query: string): RawBuilder<string> {
  return sql`regexp_replace(normalize_search_text(${query}), '([%_\\\\])', '\\\\\\1', 'g')`;
}
