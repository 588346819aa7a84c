import { useQuery } from '@tanstack/react-query';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { usePagedQuery } from '../api/use-paged-query';
import { useSaveRecord } from '../api/use-save-record';
import { useServerSearch, type SearchOptions } from '../directory/use-server-search';

export function usePropertySearch(searchText: string, options: SearchOptions = {}) {
  return useServerSearch('properties', (query) => api.get('/properties', { query }), searchText, options);
}

export function useProperties(filter: { clientId: string } | { legalEntityId: string }) {
  return usePagedQuery({
    queryKey: ['properties', 'list', filter],
    fetchPage: (cursor) => api.get('/properties', { query: { ...filter, cursor } }),
  });
}

export function useProperty(id: string) {
  return useQuery({
    queryKey: ['properties', 'detail', id],
    queryFn: () => api.get('/properties/{id}', { path: { id } }),
  });
}

export function useSaveProperty(existingId: string | undefined) {
  return useSaveRecord({
    resource: 'properties',
    existingId,
    create: (id, body: RequestBody<'createProperty'>) => api.post('/properties', { body: { ...body, id } }),
    update: (id, body) => api.patch('/properties/{id}', { path: { id }, body }),
    successMessage: 'Property saved',
  });
}
