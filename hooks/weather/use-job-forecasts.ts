import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import { MAX_FORECAST_AGE_MS } from '@/lib/weather/outlook';
import { api } from '@/stores/api';
import { useNow } from '../use-calendar';

const MAX_JOB_COUNT = 100;

type ForecastJob = Pick<Schemas['Job'], 'id' | 'status' | 'end'>;

/** The site forecast for each remaining day of the first 100 unfinished `jobs`, in one request. */
export function useJobForecasts(jobs: ForecastJob[]) {
  const now = useNow();
  const unfinishedJobs = jobs.filter(
    ({ status, end }) => (status === 'planned' || status === 'in_progress') && Date.parse(end) > now,
  );
  const jobIds = [...new Set(unfinishedJobs.map(({ id }) => id))].slice(0, MAX_JOB_COUNT).join();
  const { data, dataUpdatedAt, isLoading } = useQuery({
    queryKey: ['jobForecasts', jobIds],
    queryFn: () => api.get('/weather/job-forecasts', { query: { jobIds } }),
    enabled: jobIds !== '',
  });
  const forecasts = now - dataUpdatedAt > MAX_FORECAST_AGE_MS ? undefined : data?.items;

  return {
    /** Undefined while loading, after a failure, and once they are too old. */
    forecasts: jobIds === '' ? [] : forecasts,
    isLoading,
    getForecast: (jobId: string, date: string) =>
      forecasts?.find((forecast) => forecast.jobId === jobId && forecast.date === date),
  };
}
