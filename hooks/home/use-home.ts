import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schemas } from '@/lib/api/types';
import { addHomeCallout, buildDayPlan } from '@/lib/home/day-plan';
import { api } from '@/stores/api';
import { calloutSyncs } from '@/stores/callout-store';
import { invalidateResources, persistQuery, queryClient } from '@/stores/query-client';
import { primeCallout } from '../callouts/use-callouts';
import { primeJobs } from '../jobs/use-jobs';
import { useTimeZone, useToday } from '../use-calendar';

/** Picks up what no notification announces, such as a colleague finishing a job. */
const REFRESH_INTERVAL_MS = 5 * 60_000;
const QUERY_KEY = ['home'] as const;

export function useHome() {
  const [today, timeZone] = [useToday(), useTimeZone()];
  const query = useQuery({
    queryKey: QUERY_KEY,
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

  // The refetch after a sync may fail on the same weak signal, and the callout has already left "Not sent yet".
  useEffect(
    () =>
      calloutSyncs.subscribe((callout) => {
        const { data: home, dataUpdatedAt: updatedAt } = queryClient.getQueryState<Schemas['Home']>(QUERY_KEY) ?? {};
        if (home) queryClient.setQueryData(QUERY_KEY, addHomeCallout(home, callout, timeZone), { updatedAt });
      }),
    [timeZone],
  );

  return { query, dayPlan };
}

/** Resolves once Home itself has loaded; a slow forecast or position keeps no spinner turning. */
export function refreshHome(): Promise<void> {
  void invalidateResources('weather', 'notifications');
  return invalidateResources('home');
}
