import { useQuery } from '@tanstack/react-query';
import type { RequestBody, RequestQuery } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';
import { useSaveRecord } from '../api/use-save-record';

export function useCallLogs(filter: Omit<RequestQuery<'listCallLogs'>, 'cursor'>) {
  return usePagedQuery({
    queryKey: ['callLogs', 'list', filter],
    fetchPage: (cursor) => api.get('/call-logs', { query: { ...filter, cursor } }),
    keepsPreviousData: Boolean(filter.q),
  });
}

export function useCallLog(id: string) {
  return useQuery({
    queryKey: ['callLogs', 'detail', id],
    queryFn: () => api.get('/call-logs/{id}', { path: { id } }),
  });
}

export function useSaveCallLog(existingId: string | undefined) {
  return useSaveRecord({
    resource: 'callLogs',
    existingId,
    create: (id, body: RequestBody<'createCallLog'>) => api.post('/call-logs', { body: { ...body, id } }),
    update: (id, body) => api.patch('/call-logs/{id}', { path: { id }, body }),
    successMessage: 'Call saved',
  });
}

export function useClearFollowUp(id: string) {
  return useActionMutation({
    resource: 'callLogs',
    mutationFn: () => api.patch('/call-logs/{id}', { path: { id }, body: { followUpDate: null } }),
    successMessage: 'Follow-up done',
  });
}

export function useDeleteCallLog(id: string, onDeleted: () => void) {
  return useActionMutation({
    resource: 'callLogs',
    mutationFn: () => api.delete('/call-logs/{id}', { path: { id } }).then(onDeleted),
    successMessage: 'Call deleted',
  });
}
