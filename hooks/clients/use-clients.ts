import { useQuery } from '@tanstack/react-query';
import { isConnectionError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { persistQuery } from '@/stores/query-client';
import { usePagedQuery } from '../api/use-paged-query';
import { useDebouncedValue } from '../use-debounced-value';
import { useLocalSearch } from '../use-local-search';

const CACHED_CLIENT_COUNT = 200;

function getClientTexts({ name, city, address, phone }: Schemas['Client']) {
  return [name, city, address, phone];
}

/** Searches on the server. Without a connection, it searches the clients cached on the phone. */
export function useClientSearch(searchText: string) {
  const q = useDebouncedValue(searchText.trim());
  const serverQuery = usePagedQuery({
    queryKey: ['clients', 'list', q],
    fetchPage: (cursor) => api.get('/clients', { query: { q, cursor } }),
    keepsPreviousData: true,
  });
  const cachedQuery = useCachedClients();
  const cachedMatches = useLocalSearch(cachedQuery.data?.items, getClientTexts, searchText);

  const usesCache = !serverQuery.data && isConnectionError(serverQuery.error);
  return usesCache ? { ...serverQuery, data: cachedMatches, dataUpdatedAt: cachedQuery.dataUpdatedAt } : serverQuery;
}

export function useCachedClients() {
  return useQuery({
    queryKey: ['clients', 'cached'],
    queryFn: () => api.get('/clients', { query: { limit: CACHED_CLIENT_COUNT } }),
    persister: persistQuery,
    staleTime: 60 * 60_000,
  });
}
