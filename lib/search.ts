import Fuse from 'fuse.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Builds a search over a list that is loaded whole. It ignores case and accents, and matches a phone number in its
 * national or international form. A substring scan runs first, because fuse.js is about 100 times slower without a JIT
 * compiler; fuse.js then finds what was typed with a typo.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | null)[],
): (query: string) => Item[] {
  const entries = items.map((item) => {
    const texts = getTexts(item).map((text) => normalizeText(text ?? ''));
    return { item, text: texts.join(' '), digits: texts.map((text) => text.replace(/\D/g, '')).join(' ') };
  });
  let fuse: Fuse<(typeof entries)[number]> | undefined;

  return (rawQuery) => {
    const query = normalizeText(rawQuery).trim();
    const words = query.split(/\s+/);
    const phoneDigits = /^[\d\s+().-]+$/.test(query) ? query.replace(/\D/g, '').replace(/^0+/, '') : '';
    const matches = entries.filter(
      ({ text, digits }) =>
        words.every((word) => text.includes(word)) || (phoneDigits !== '' && digits.includes(phoneDigits)),
    );
    if (matches.length > 0 || !/[^\d\s+().%_-]{3}/.test(query)) return matches.map(({ item }) => item);

    fuse ??= new Fuse(entries, { keys: ['text'], threshold: 0.34, ignoreLocation: true });
    return fuse.search(query).map((result) => result.item.item);
  };
}

export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
