import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { usePagedQuery } from '../api/use-paged-query';
import { useHasRole } from '../auth/use-account';

const INBOX_PAGE_SIZE = 20;

/** Undefined until loaded, and for an employee who is not a manager. */
export function useApprovalCounts(): Schemas['ApprovalCounts'] | undefined {
  const isManager = useHasRole('manager');
  const { data } = useQuery({
    queryKey: ['approvals', 'counts'],
    queryFn: () => api.get('/approvals'),
    enabled: isManager,
  });
  return isManager ? data : undefined;
}

export function useLeaveRequestsToReview() {
  return usePagedQuery({
    queryKey: ['approvals', 'leave-requests'],
    fetchPage: (cursor) => api.get('/approvals/leave-requests', { query: { cursor, limit: INBOX_PAGE_SIZE } }),
  });
}
