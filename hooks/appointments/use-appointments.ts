import { useQuery } from '@tanstack/react-query';
import type { RequestBody, RequestQuery, Schemas } from '@/lib/api/types';
import { APPOINTMENT_KINDS } from '@/lib/appointments/labels';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';
import { useSaveRecord } from '../api/use-save-record';
import { findScheduledAppointment } from '../schedule/use-schedule';

type Appointment = Schemas['Appointment'];

export function useAppointments(filter: Omit<RequestQuery<'listAppointments'>, 'cursor'>) {
  return usePagedQuery({
    queryKey: ['appointments', 'list', filter],
    fetchPage: (cursor) => api.get('/appointments', { query: { ...filter, cursor } }),
    keepsPreviousData: Boolean(filter.q),
  });
}

/** Starts from the copy in a loaded schedule, so that whatever the schedule shows also opens offline. */
export function useAppointment(id: string) {
  return useQuery({
    queryKey: ['appointments', 'detail', id],
    queryFn: () => api.get('/appointments/{id}', { path: { id } }),
    initialData: () => findScheduledAppointment(id)?.appointment,
    initialDataUpdatedAt: () => findScheduledAppointment(id)?.updatedAt,
    staleTime: 0,
  });
}

export function useSaveAppointment(existingId: string | undefined) {
  return useSaveRecord({
    resource: 'appointments',
    existingId,
    create: (id, body: RequestBody<'createAppointment'>) => api.post('/appointments', { body: { ...body, id } }),
    update: (id, body) => api.patch('/appointments/{id}', { path: { id }, body }),
    successMessage: 'Saved to the schedule',
  });
}

export function useDeleteAppointment({ id, kind }: Appointment, onDeleted: () => void) {
  return useActionMutation({
    resource: 'appointments',
    mutationFn: () => api.delete('/appointments/{id}', { path: { id } }).then(onDeleted),
    successMessage: `${APPOINTMENT_KINDS[kind].label} deleted`,
  });
}
