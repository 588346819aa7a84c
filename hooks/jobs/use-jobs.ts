import { useQuery } from '@tanstack/react-query';
import { isConnectionError } from '@/lib/api/errors';
import type { RequestQuery, Schemas } from '@/lib/api/types';
import { addDaysToDate } from '@/lib/dates/calendar';
import { api } from '@/stores/api';
import { persistQuery, primePersistedQuery, queryClient } from '@/stores/query-client';
import { usePagedQuery } from '../api/use-paged-query';
import { useAccount, useHasRole } from '../auth/use-account';
import { useToday } from '../use-calendar';
import { useDebouncedValue } from '../use-debounced-value';
import { useLocalSearch } from '../use-local-search';

type Job = Schemas['Job'];

export type JobFilter = Omit<RequestQuery<'listJobs'>, 'cursor'>;

function getJobKey(id: string) {
  return ['jobs', 'detail', id] as const;
}

function getJobTexts({ title, address, clientName }: Job) {
  return [title, address, clientName];
}

export function useJobs(filter: JobFilter, options: { enabled?: boolean; keepsPreviousData?: boolean } = {}) {
  return usePagedQuery({
    ...options,
    queryKey: ['jobs', 'list', filter],
    fetchPage: (cursor) => api.get('/jobs', { query: { ...filter, cursor } }),
  });
}

/** Loads nothing while `id` is undefined. */
export function useJob(id: string | undefined) {
  return useQuery({
    queryKey: getJobKey(id ?? ''),
    queryFn: () => api.get('/jobs/{id}', { path: { id: id ?? '' } }),
    enabled: id !== undefined,
    persister: persistQuery,
  });
}

/** Stores jobs from another response, received at `updatedAt`, so that Job detail opens at once and offline. */
export async function primeJobs(jobs: readonly Job[], updatedAt = Date.now()): Promise<void> {
  const newerJobs = jobs.filter(
    ({ id }) => (queryClient.getQueryState(getJobKey(id))?.dataUpdatedAt ?? 0) <= updatedAt,
  );
  // A full storage costs only the offline copy.
  await Promise.allSettled(newerJobs.map((job) => primePersistedQuery(getJobKey(job.id), job, updatedAt)));
}

/** The jobs from yesterday on: the employee's own, or everyone's for a manager. */
function useCurrentJobs() {
  const [today, employeeId, isManager] = [useToday(), useAccount().profile.id, useHasRole('manager')];
  const query = { from: addDaysToDate(today, -1), assigneeId: isManager ? undefined : employeeId };
  // The key has no date, so that yesterday's list is still found offline.
  return useQuery({
    queryKey: ['jobs', 'current'],
    queryFn: () => api.get('/jobs', { query }),
    persister: persistQuery,
  });
}

/** Lists the current jobs, and searches all jobs on the server. Without a connection, it searches the current jobs. */
export function useJobSearch(searchText: string) {
  const q = useDebouncedValue(searchText.trim());
  const serverQuery = useJobs({ q }, { enabled: q !== '', keepsPreviousData: true });
  const currentQuery = useCurrentJobs();
  const currentMatches = useLocalSearch(currentQuery.data?.items, getJobTexts, searchText);

  const usesCurrentJobs = q === '' || (!serverQuery.data && isConnectionError(serverQuery.error));
  return usesCurrentJobs ? { ...currentQuery, data: currentMatches } : serverQuery;
}
