import Fuse from 'fuse.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s,.()/-]+/;
/** A number or a shorter word has to be typed exactly. */
const CORRECTABLE_WORD = /^[^\d%_]{3,}$/;
const MAX_CORRECTION_COUNT = 5;

/**
 * Builds a search over a list that is loaded whole. It ignores case and accents, and matches a phone number in its
 * national or international form. A substring scan runs first, because fuse.js is about 100 times slower without a JIT
 * compiler; fuse.js then corrects typos against the list's distinct words, which are far fewer than its items.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | null)[],
): (query: string) => Item[] {
  const entries = items.map((item) => {
    const texts = getTexts(item).map((text) => normalizeText(text ?? ''));
    return { item, text: texts.join(' '), digits: texts.map((text) => text.replace(/\D/g, '')).join(' ') };
  });
  let fuse: Fuse<string> | undefined;

  function listSpellings(word: string): string[] {
    if (!CORRECTABLE_WORD.test(word) || entries.some(({ text }) => text.includes(word))) return [word];
    fuse ??= new Fuse(listDistinctWords(entries), { threshold: 0.34, ignoreLocation: true });
    return fuse.search(word, { limit: MAX_CORRECTION_COUNT }).map((result) => result.item);
  }

  return (rawQuery) => {
    const query = normalizeText(rawQuery).trim();
    const words = query.split(/\s+/);
    const phoneDigits = /^[\d\s+().-]+$/.test(query) ? query.replace(/\D/g, '').replace(/^0+/, '') : '';
    const matches = entries.filter(
      ({ text, digits }) =>
        words.every((word) => text.includes(word)) || (phoneDigits !== '' && digits.includes(phoneDigits)),
    );
    if (matches.length > 0 || !/[^\d\s+().%_-]{3}/.test(query)) return matches.map(({ item }) => item);

    const spellingLists = query.split(WORD_SEPARATORS).map(listSpellings);
    return entries
      .filter(({ text }) => spellingLists.every((spellings) => spellings.some((word) => text.includes(word))))
      .map(({ item }) => item);
  };
}

function listDistinctWords(entries: { text: string }[]): string[] {
  const words = new Set(entries.flatMap(({ text }) => text.split(WORD_SEPARATORS)));
  return [...words].filter((word) => CORRECTABLE_WORD.test(word));
}

export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
