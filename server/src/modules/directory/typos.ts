import { sql } from 'kysely';
import type { Context } from '../../context.ts';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,30}$/u;
/** A shorter correction would match unrelated words. */
const MIN_CORRECTION_LENGTH = 4;

/**
 * The spellings to accept for each of the normalized `words`, the word itself first. When some words are unknown to
 * the directory, only those are corrected, which keeps the search narrow.
 */
export async function listSpellings(context: Context, words: string[]): Promise<string[][]> {
  const correctableWords = words.filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  const knownWords = await filterKnownWords(context, correctableWords);
  const unknownWords = correctableWords.filter((word) => !knownWords.includes(word));
  const suspectWords = unknownWords.length > 0 ? unknownWords : correctableWords;

  const spellingsByWord: string[][] = [];
  for (const word of words) {
    const corrections = suspectWords.includes(word) ? await filterKnownWords(context, listSingleEdits(word)) : [];
    spellingsByWord.push([word, ...corrections]);
  }
  return spellingsByWord;
}

/** The candidates that begin a word of the directory. */
async function filterKnownWords({ database }: Context, candidates: string[]): Promise<string[]> {
  const { rows } = await sql<{ candidate: string }>`
    select candidate from unnest(${candidates}::text[]) candidate
    where starts_with((select min(word) from search_words where word >= candidate), candidate)
  `.execute(database);
  return rows.map(({ candidate }) => candidate);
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
  return [...new Set(edits.map((edit) => edit.join('')))].filter(
    (spelling) => spelling !== word && spelling.length >= MIN_CORRECTION_LENGTH,
  );
}
