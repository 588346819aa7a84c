import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';

/** The open incidents of one item, or without `equipmentId` of the whole catalog. */
export function useOpenIncidents(equipmentId?: string) {
  return useQuery({
    queryKey: ['incidents', 'open', { equipmentId }],
    queryFn: () =>
      fetchAllPages((page) => api.get('/incidents', { query: { ...page, equipmentId, resolved: 'false' } })),
    staleTime: 0,
  });
}

export function useResolveIncident(id: string) {
  return useActionMutation({
    resource: 'incidents',
    mutationFn: () => api.post('/incidents/{id}/resolve', { path: { id } }),
    successMessage: 'Incident resolved',
  });
}
