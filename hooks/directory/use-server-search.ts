import type { Resource } from '@/lib/api/resources';
import type { Page, RequestQuery } from '@/lib/api/types';
import { usePagedQuery } from '../api/use-paged-query';
import { useDebouncedValue } from '../use-debounced-value';

export interface SearchOptions {
  enabled?: boolean;
  /** Searches the archived records, or the deactivated employees, instead of the current ones. */
  isArchived?: boolean;
}

/** A paginated search that runs after typing pauses, and shows the previous results meanwhile. */
export function useServerSearch<Item>(
  resource: Resource,
  fetchPage: (query: RequestQuery<'listLegalEntities'>) => Promise<Page<Item>>,
  searchText: string,
  { enabled, isArchived = false }: SearchOptions,
) {
  const q = useDebouncedValue(searchText.trim());
  const query = usePagedQuery({
    queryKey: [resource, 'search', q, isArchived],
    fetchPage: (cursor) => fetchPage({ q, cursor, archived: `${isArchived}` }),
    enabled,
    keepsPreviousData: true,
  });
  // Under a cleared search, the previous search's empty result would read as an empty directory.
  const hasEmptyPlaceholder = q === '' && query.isPlaceholderData && query.data.length === 0;
  return { ...query, data: hasEmptyPlaceholder ? undefined : query.data };
}
