import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryPersister,
} from '@tanstack/react-query';
import type { Page } from '@/lib/api/types';
import { persistQuery } from '@/stores/query-client';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the list readable offline after a restart. */
  isPersisted?: boolean;
  /** Shows the previous results while a new search loads. */
  keepsPreviousData?: boolean;
}

/** A keyset-paginated list whose `data` is the items loaded so far. */
export function usePagedQuery<Item>({
  fetchPage,
  isPersisted,
  keepsPreviousData,
  ...queryOptions
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
    // The persister passes its context through, but its type omits the fields of an infinite query.
    persister: isPersisted ? (persistQuery as QueryPersister<Page<Item>, QueryKey, string | null>) : undefined,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function listItems<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}
