import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { startsWithSearchText } from '../../db/search.ts';
import { buildPage, isAfterCursor, type Page } from '../../http/pagination.ts';
import { buildTypoCondition, containsQuery, parseSearchTerms } from './match-conditions.ts';
import type { DirectoryQuery, DirectoryTable, MatchTier } from './schemas.ts';

/** The least number of rows that are read in name order before a search turns to the trigram index. */
const MIN_ORDERED_SCAN_ROW_COUNT = 1500;
/** The share of a table from which the number of matches is estimated. */
const SAMPLE_PERCENTAGE = 0.25;

type Condition = RawBuilder<SqlBool>;

interface DirectorySearch extends DirectoryQuery {
  table: DirectoryTable;
  clientId?: string;
  legalEntityId?: string;
}

interface Match {
  tier: MatchTier;
  sortName: string;
  id: string;
}

/**
 * One page of records: names that start with `q`, then records that contain its words, each group by name.
 * Records at one typo from `q` are returned only when nothing matches exactly.
 */
export async function searchDirectory<Row extends { id: string }>(
  context: Context,
  search: DirectorySearch,
  loadRows: (ids: string[]) => Promise<Row[]>,
): Promise<Page<Row>> {
  const matches = await listMatches(context, search);
  const { items, nextCursor } = buildPage(matches, search.limit, ({ tier, sortName, id }) => [tier, sortName, id]);
  const ids = items.map(({ id }) => id);
  const rows = ids.length > 0 ? await loadRows(ids) : [];
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return { items: ids.flatMap((id) => rowsById.get(id) ?? []), nextCursor };
}

async function listMatches(context: Context, search: DirectorySearch): Promise<Match[]> {
  if (!search.q) return listPrefixMatches(context, search, sql`true`);

  const startsWithQuery = startsWithSearchText(sql`sort_name`, search.q);
  const firstTier = search.cursor?.[0] ?? 'prefix';
  const matches = firstTier === 'prefix' ? await listPrefixMatches(context, search, startsWithQuery) : [];
  if (matches.length > search.limit) return matches;

  const terms = await parseSearchTerms(context, search.q);
  if (firstTier !== 'typo') {
    const condition: Condition = sql`${containsQuery(terms)} and not ${startsWithQuery}`;
    matches.push(...(await listTextMatches(context, search, 'substring', condition)));
  }
  const needsTypoTier = search.cursor ? firstTier === 'typo' : matches.length === 0;
  const typoCondition = needsTypoTier && (await buildTypoCondition(context, terms));
  return typoCondition ? listTextMatches(context, search, 'typo', typoCondition) : matches;
}

function listPrefixMatches(context: Context, search: DirectorySearch, condition: Condition) {
  return readMatches(context, search, 'prefix', sql`${selectCandidates(search, 'prefix')} and ${condition}`);
}

/**
 * Frequent text fills a page within the first rows in name order; rare text is cheap through the trigram index.
 * The planner cannot choose between the two, because matches cluster by name. So the ordered scan comes first, and
 * stops after as many rows as the trigram index would return.
 */
async function listTextMatches(context: Context, search: DirectorySearch, tier: MatchTier, condition: Condition) {
  const candidates = selectCandidates(search, tier);
  const scanRowCount = sql`
    select greatest(${MIN_ORDERED_SCAN_ROW_COUNT}, count(*) * ${100 / SAMPLE_PERCENTAGE})
    from ${sql.table(search.table)} tablesample system (${SAMPLE_PERCENTAGE}) where ${condition}`;
  const firstRows = sql`${candidates} order by sort_name, id limit (${scanRowCount})`;
  const matches = await readMatches(context, search, tier, sql`select * from (${firstRows}) rows where ${condition}`);
  if (matches.length > search.limit) return matches;

  const allMatches = sql`
    with matches as materialized (select id, sort_name from (${candidates}) rows where ${condition})
    select * from matches`;
  return readMatches(context, search, tier, allMatches);
}

function selectCandidates(
  { table, archived = false, clientId, legalEntityId, cursor }: DirectorySearch,
  tier: MatchTier,
) {
  const conditions = [sql`archived = ${archived}`];
  if (clientId) conditions.push(sql`client_id = ${clientId}`);
  if (legalEntityId) conditions.push(sql`legal_entity_id = ${legalEntityId}`);
  if (cursor?.[0] === tier) conditions.push(isAfterCursor(['sortName', 'id'], 'asc', cursor.slice(1)));
  return sql`
    select id, sort_name, search_text, phone_search_text from ${sql.table(table)}
    where ${sql.join(conditions, sql` and `)}`;
}

async function readMatches(
  { database }: Context,
  { limit }: DirectorySearch,
  tier: MatchTier,
  source: RawBuilder<unknown>,
): Promise<Match[]> {
  const { rows } = await sql<Omit<Match, 'tier'>>`
    select id, sort_name from (${source}) source order by sort_name, id limit ${limit + 1}
  `.execute(database);
  return rows.map((row) => ({ ...row, tier }));
}
