import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { listSpellings } from './typos.ts';

const PHONE_QUERY_PATTERN = /^[\d\s+()./-]*\d[\d\s+()./-]*$/;
/** A short query that starts with 00 is more likely the end of a number than a country code. */
const INTERNATIONAL_PHONE_PATTERN = /^(\+\d{3}|00\d{7})/;
const INDEXED_PHONE_DIGIT_COUNT = 6;

export interface SearchTerms {
  /** The whole query, without case and accents. */
  text: string;
  words: string[];
  /** Null unless the query looks like a phone number. */
  phoneDigits: string | null;
}

export async function parseSearchTerms({ database }: Context, query: string): Promise<SearchTerms> {
  const { text, nationalPhone } = await database
    .selectNoFrom([
      sql<string>`normalize_search_text(${query})`.as('text'),
      sql<string>`to_national_phone(${query})`.as('nationalPhone'),
    ])
    .executeTakeFirstOrThrow();
  const words = text.match(/[^\s,-]+/g) ?? [text];
  if (!PHONE_QUERY_PATTERN.test(text)) return { text, words, phoneDigits: null };

  const phone = text.replaceAll(/[^\d+]/g, '');
  return { text, words, phoneDigits: INTERNATIONAL_PHONE_PATTERN.test(phone) ? nationalPhone : phone.replace('+', '') };
}

export function containsQuery({ text, words, phoneDigits }: SearchTerms): RawBuilder<SqlBool> {
  if (phoneDigits === null) return containsEachWord(words.map((word) => [word]));
  // Pairs of digits occur in most addresses, so a number matches only as a whole.
  return sql`(${containsEachWord([[text, phoneDigits]])} or ${containsPhoneDigits(phoneDigits)})`;
}

/** Most numbers share their first digits, so the trigram index is searched for the last ones only. */
function containsPhoneDigits(digits: string): RawBuilder<SqlBool> {
  const indexPattern = toSubstringPattern(digits.slice(-INDEXED_PHONE_DIGIT_COUNT));
  return sql`(phone_search_text like ${indexPattern} and strpos(phone_search_text, ${digits}) > 0)`;
}

/** Null when no word of the query has a correction. */
export async function buildTypoCondition(
  context: Context,
  { words }: SearchTerms,
): Promise<RawBuilder<SqlBool> | null> {
  const spellingsByWord = await listSpellings(context, words);
  return spellingsByWord.some((spellings) => spellings.length > 1) ? containsEachWord(spellingsByWord) : null;
}

function containsEachWord(spellingsByWord: string[][]): RawBuilder<SqlBool> {
  const conditions = spellingsByWord.map(
    (spellings) => sql`search_text like any(${omitSubsumed(spellings).map(toSubstringPattern)})`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** A text that contains `rossi` also contains `ross`, so only `ross` needs a pattern. */
function omitSubsumed(spellings: string[]): string[] {
  return spellings.filter((spelling) => !spellings.some((other) => other !== spelling && spelling.includes(other)));
}

function toSubstringPattern(text: string): string {
  return `%${escapeLikePattern(text)}%`;
}

function escapeLikePattern(text: string): string {
  return text.replaceAll(/[%_\\]/g, '\\$&');
}
