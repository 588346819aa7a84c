import { useQuery } from '@tanstack/react-query';
import { isConnectionError } from '@/lib/api/errors';
import type { RequestBody, Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { persistQuery } from '@/stores/query-client';
import { usePagedQuery } from '../api/use-paged-query';
import { useSaveRecord } from '../api/use-save-record';
import { useServerSearch, type SearchOptions } from '../directory/use-server-search';
import { useLocalSearch } from '../use-local-search';

const CACHED_CLIENT_COUNT = 200;

function getClientTexts({ name, city, address, phone }: Schemas['Client']) {
  return [name, city, address, phone];
}

/** Searches on the server. Without a connection, it searches the clients cached on the phone. */
export function useClientSearch(searchText: string, options: SearchOptions = {}) {
  const serverQuery = useServerSearch('clients', (query) => api.get('/clients', { query }), searchText, options);
  const cachedQuery = useCachedClients();
  const cachedMatches = useLocalSearch(cachedQuery.data?.items, getClientTexts, searchText);

  const usesCache = !options.isArchived && !serverQuery.data && isConnectionError(serverQuery.error);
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

export function useLegalEntityClients(legalEntityId: string) {
  return usePagedQuery({
    queryKey: ['clients', 'list', { legalEntityId }],
    fetchPage: (cursor) => api.get('/clients', { query: { legalEntityId, cursor } }),
  });
}

export function useClient(id: string) {
  return useQuery({ queryKey: ['clients', 'detail', id], queryFn: () => api.get('/clients/{id}', { path: { id } }) });
}

export function useSaveClient(existingId: string | undefined) {
  return useSaveRecord({
    resource: 'clients',
    existingId,
    create: (id, body: RequestBody<'createClient'>) => api.post('/clients', { body: { ...body, id } }),
    update: (id, body) => api.patch('/clients/{id}', { path: { id }, body }),
    successMessage: 'Client saved',
  });
}
