import type { Page } from './types';

const MAX_PAGE_SIZE = 200;

/** Loads a whole list: `fetchAllPages((page) => api.get('/employees', { query: page }))`. */
export async function fetchAllPages<Item>(
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
