import { useMemo } from 'react';
import { createSearch } from '@/lib/search';
import { useDebouncedValue } from './use-debounced-value';

/** Filters a list that is loaded whole, after typing pauses. `getTexts` must be a module-level function. */
export function useLocalSearch<Item>(
  items: readonly Item[] | undefined,
  getTexts: (item: Item) => (string | null)[],
  query: string,
): Item[] | undefined {
  const debouncedQuery = useDebouncedValue(query);
  const searchItems = useMemo(() => items && createSearch(items, getTexts), [items, getTexts]);
  return useMemo(() => searchItems?.(debouncedQuery), [searchItems, debouncedQuery]);
}
