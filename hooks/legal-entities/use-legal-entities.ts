import { useQuery } from '@tanstack/react-query';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useServerSearch, type SearchOptions } from '../directory/use-server-search';

export function useLegalEntitySearch(searchText: string, options: SearchOptions = {}) {
  return useServerSearch('legalEntities', (query) => api.get('/legal-entities', { query }), searchText, options);
}

export function useLegalEntity(id: string) {
  return useQuery({
    queryKey: ['legalEntities', 'detail', id],
    queryFn: () => api.get('/legal-entities/{id}', { path: { id } }),
  });
}

export function useSaveLegalEntity(existingId: string | undefined) {
  return useSaveRecord({
    resource: 'legalEntities',
    existingId,
    create: (id, body: RequestBody<'createLegalEntity'>) => api.post('/legal-entities', { body: { ...body, id } }),
    update: (id, body) => api.patch('/legal-entities/{id}', { path: { id }, body }),
    successMessage: 'Legal entity saved',
  });
}
