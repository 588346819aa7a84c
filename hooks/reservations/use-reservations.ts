import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import type { RequestQuery } from '@/lib/api/types';
import { api } from '@/stores/api';
import { queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';

type ReservationFilter = Pick<RequestQuery<'listReservations'>, 'requesterId' | 'equipmentId' | 'reviewable'>;

type Transition =
  { action: 'approve' | 'return' } | { action: 'cancel'; reason?: string } | { action: 'reject'; reason: string };

const TRANSITION_MESSAGES = {
  approve: 'Reservation approved',
  reject: 'Reservation rejected',
  cancel: 'Reservation cancelled',
  return: 'Return recorded',
};

function getDetailKey(id: string) {
  return ['reservations', 'detail', id] as const;
}

/** Pending and approved reservations stay few, so they are loaded whole. */
export function useOpenReservations(filter: ReservationFilter) {
  return useQuery({
    queryKey: ['reservations', 'open', filter],
    queryFn: () => fetchAllPages((page) => api.get('/reservations', { query: { ...filter, ...page, open: 'true' } })),
  });
}

export function useClosedReservations(requesterId: string) {
  return usePagedQuery({
    queryKey: ['reservations', 'closed', requesterId],
    fetchPage: (cursor) => api.get('/reservations', { query: { requesterId, open: 'false', cursor } }),
  });
}

export function useReservation(id: string) {
  return useQuery({ queryKey: getDetailKey(id), queryFn: () => api.get('/reservations/{id}', { path: { id } }) });
}

export function useJobEquipment(jobId: string) {
  return useQuery({
    queryKey: ['reservations', 'job', jobId],
    queryFn: async () => (await api.get('/jobs/{id}/equipment', { path: { id: jobId } })).items,
  });
}

export function useReservationTransition(id: string) {
  return useActionMutation({
    resource: 'reservations',
    async mutationFn(transition: Transition) {
      queryClient.setQueryData(getDetailKey(id), await sendTransition(id, transition));
    },
    successMessage: (_result, { action }) => TRANSITION_MESSAGES[action],
  });
}

function sendTransition(id: string, transition: Transition) {
  const path = { id };
  switch (transition.action) {
    case 'reject':
      return api.post('/reservations/{id}/reject', { path, body: { reason: transition.reason } });
    case 'cancel':
      return api.post('/reservations/{id}/cancel', { path, body: { reason: transition.reason } });
    default:
      return api.post(`/reservations/{id}/${transition.action}`, { path });
  }
}
