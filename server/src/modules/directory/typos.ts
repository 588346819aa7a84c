import { sql } from 'kysely';
import type { Context } from '../../context.ts';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,30}$/u;
/** A shorter correction would match unrelated words. `search_words` has the same minimum. */
const MIN_CORRECTION_LENGTH = 4;

/** The spellings at one edit from the normalized `word` that begin a word of the directory. */
export async function listCorrections({ database }: Context, word: string): Promise<string[]> {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const spellings = listSingleEdits(word).filter((spelling) => spelling.length >= MIN_CORRECTION_LENGTH);
  const { rows } = await sql<{ spelling: string }>`
    select spelling from unnest(${spellings}::text[]) spelling
    where starts_with((select min(word) from search_words where word >= spelling), spelling)
  `.execute(database);
  return rows.map(({ spelling }) => spelling);
}

/** Every deletion, transposition, substitution and insertion of one letter. */
function listSingleEdits(word: string): string[] {
  const letters = [...word];
  const alphabet = new Set([...LATIN_LETTERS, ...letters]);
  const edits = letters.flatMap((letter, index) => [
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 2, letters[index + 1] ?? '', letter),
    ...[...alphabet].flatMap((newLetter) => [letters.with(index, newLetter), letters.toSpliced(index, 0, newLetter)]),
  ]);
  return [...new Set(edits.map((edit) => edit.join('')))].filter((spelling) => spelling !== word);
}
