import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { RequestBody, RequestQuery, Schemas } from '@/lib/api/types';
import { addDaysToDate } from '@/lib/dates/calendar';
import type { Period } from '@/lib/jobs/form-values';
import { api } from '@/stores/api';
import { queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { useHasRole } from '../auth/use-account';
import { storeJob } from '../jobs/use-job-actions';
import { useToday } from '../use-calendar';

export const DEFAULT_DAY_COUNT = 7;

const CONFLICTS_KEY = ['planning', 'conflicts'] as const;

export function useConflicts(dayCount: number) {
  const from = useToday();
  const query = { from, to: addDaysToDate(from, dayCount - 1) };
  return useQuery({
    queryKey: [...CONFLICTS_KEY, query],
    queryFn: () => api.get('/planning/conflicts', { query }),
    enabled: useHasRole('manager'),
  });
}

/** 0 below the manager role. */
export function useConflictCount(): number {
  return useConflicts(DEFAULT_DAY_COUNT).data?.items.length ?? 0;
}

export function useConflictPreview(body: RequestBody<'previewConflicts'>) {
  return useQuery({
    queryKey: ['planning', 'preview', body],
    queryFn: () => api.post('/planning/preview', { body }),
    enabled: body.end > body.start,
    placeholderData: keepPreviousData,
  });
}

export function useCrewAvailability(query: RequestQuery<'listCrewAvailability'>) {
  return useQuery({
    queryKey: ['planning', 'availability', query],
    queryFn: () => api.get('/planning/availability', { query }),
    enabled: query.end > query.start,
    select: indexUnavailability,
  });
}

function indexUnavailability({ items }: { items: Schemas['CrewCandidate'][] }) {
  return new Map(items.map(({ id, unavailability }) => [id, unavailability]));
}

export function useReschedule({ id, jobId }: Schemas['WeatherConflict']) {
  return useActionMutation({
    resource: 'jobs',
    async mutationFn({ start, end }: Period) {
      await storeJob(api.post('/jobs/{id}/reschedule', { path: { id: jobId }, body: { start, end } }));
      removeConflict(id);
    },
    successMessage: 'Job moved',
  });
}

export function useEquipmentSwap({ id, reservationId }: Schemas['EquipmentConflict']) {
  return useActionMutation({
    resource: 'reservations',
    async mutationFn(equipmentId: string) {
      await api.post('/reservations/{id}/swap', { path: { id: reservationId }, body: { equipmentId } });
      removeConflict(id);
    },
    successMessage: 'Equipment swapped',
  });
}

/** Hides a resolved conflict while the list reloads, so that its button cannot be pressed twice. */
function removeConflict(conflictId: string): void {
  queryClient.setQueriesData<Schemas['ConflictList']>(
    { queryKey: CONFLICTS_KEY },
    (list) => list && { ...list, items: list.items.filter(({ id }) => id !== conflictId) },
  );
}
