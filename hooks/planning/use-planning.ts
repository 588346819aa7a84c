import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { RequestBody, RequestQuery, Schemas } from '@/lib/api/types';
import { addDaysToDate } from '@/lib/dates/calendar';
import type { Period } from '@/lib/jobs/form-values';
import { api } from '@/stores/api';
import { queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { useHasRole } from '../auth/use-account';
import { useEmployeeList } from '../employees/use-employees';
import { storeJob } from '../jobs/use-job-actions';
import { useToday } from '../use-calendar';

export const DEFAULT_DAY_COUNT = 7;

const AVAILABILITY_PAGE_SIZE = 50;
const CONFLICTS_KEY = ['planning', 'conflicts'] as const;

export type AvailabilityPeriod = Omit<RequestQuery<'listCrewAvailability'>, 'employeeIds'>;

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

/** The availability of `employeeId` and of the others on the same page of the employee list, which share the request. */
export function useCrewAvailability(employeeId: string, period: AvailabilityPeriod) {
  // The picker loads the list. An enabled query would refetch it for each row that scrolls into view.
  const listQuery = useEmployeeList({ enabled: false });
  const isListLoading = listQuery.isPending;
  const query = { ...period, employeeIds: listPageIds(listQuery.data ?? [], employeeId).join() };
  const { data, isFetching } = useQuery({
    queryKey: ['planning', 'availability', query],
    queryFn: () => api.get('/planning/availability', { query }),
    enabled: period.end > period.start && !isListLoading,
    select: indexUnavailability,
  });
  return { data, isFetching: isFetching || isListLoading };
}

/** The ids on the page of `employees` that holds `employeeId`, or that id alone if it is not listed. */
function listPageIds(employees: Schemas['Employee'][], employeeId: string): string[] {
  const index = employees.findIndex(({ id }) => id === employeeId);
  if (index === -1) return [employeeId];
  const pageStart = index - (index % AVAILABILITY_PAGE_SIZE);
  return employees.slice(pageStart, pageStart + AVAILABILITY_PAGE_SIZE).map(({ id }) => id);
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
