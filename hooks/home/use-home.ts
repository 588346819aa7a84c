import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildDayPlan } from '@/lib/home/day-plan';
import { api } from '@/stores/api';
import { invalidateResources, persistQuery } from '@/stores/query-client';
import { primeCallout } from '../callouts/use-callouts';
import { primeJobs } from '../jobs/use-jobs';
import { useTimeZone, useToday } from '../use-calendar';

/** Picks up what no notification announces, such as a colleague finishing a job. */
const REFRESH_INTERVAL_MS = 5 * 60_000;

export function useHome() {
  const [today, timeZone] = [useToday(), useTimeZone()];
  const query = useQuery({
    queryKey: ['home'],
    queryFn: () => api.get('/home'),
    persister: persistQuery,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { data, dataUpdatedAt, refetch } = query;
  const dayPlan = data && buildDayPlan(data, today, timeZone);

  const isOutdated = dayPlan?.isOutdated;
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  // The jobs and callouts on Home open offline.
  useEffect(() => {
    if (!data) return;
    void primeJobs([...data.jobs, ...data.upcomingJobs], dataUpdatedAt);
    for (const callout of data.callouts) void primeCallout(callout, dataUpdatedAt);
  }, [data, dataUpdatedAt]);

  return { query, dayPlan };
}

/** Resolves once Home itself has loaded; a slow forecast or position keeps no spinner turning. */
export function refreshHome(): Promise<void> {
  void invalidateResources('weather', 'notifications');
  return invalidateResources('home');
}
