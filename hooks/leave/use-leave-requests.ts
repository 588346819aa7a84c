import { useQuery } from '@tanstack/react-query';
import type { LeaveRequestDetail, LeaveValues } from '@/lib/leave/leave';
import { api } from '@/stores/api';
import { queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';
import { useSaveRecord } from '../api/use-save-record';
import { useAccount } from '../auth/use-account';

const resource = 'leaveRequests';

export function useOwnLeaveRequests() {
  const employeeId = useAccount().profile.id;
  return usePagedQuery({
    queryKey: [resource, 'own'],
    fetchPage: (cursor) => api.get('/leave-requests', { query: { employeeId, cursor } }),
  });
}

export function useLeaveRequest(id: string) {
  return useQuery({
    queryKey: [resource, 'detail', id],
    queryFn: () => api.get('/leave-requests/{id}', { path: { id } }),
  });
}

export function useSaveLeaveRequest() {
  return useSaveRecord({
    resource,
    create: (id, values: LeaveValues) => api.post('/leave-requests', { body: { ...values, id } }),
    update: (id, values) => api.patch('/leave-requests/{id}', { path: { id }, body: values }),
    successMessage: 'Leave request sent',
  });
}

export function useLeaveActions(id: string) {
  const path = { id };
  return {
    approve: useActionMutation({
      resource,
      mutationFn: () => api.post('/leave-requests/{id}/approve', { path }).then(cacheRequest),
      successMessage: 'Leave approved',
    }),
    reject: useActionMutation({
      resource,
      mutationFn: (reason: string) =>
        api.post('/leave-requests/{id}/reject', { path, body: { reason } }).then(cacheRequest),
      successMessage: 'Leave rejected',
    }),
    cancel: useActionMutation({
      resource,
      mutationFn: (reason: string | undefined) =>
        api.post('/leave-requests/{id}/cancel', { path, body: { reason } }).then(cacheRequest),
      successMessage: 'Leave cancelled',
    }),
  };
}

function cacheRequest(request: LeaveRequestDetail): void {
  queryClient.setQueryData([resource, 'detail', request.id], request);
}
