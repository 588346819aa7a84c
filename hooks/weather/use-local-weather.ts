import { skipToken, useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import { buildOutlook } from '@/lib/weather/outlook';
import { selectWeatherSite } from '@/lib/weather/site';
import { findApproximatePosition } from '@/services/location';
import { api } from '@/stores/api';
import { persistQuery } from '@/stores/query-client';
import { useAccount } from '../auth/use-account';
import { useNow } from '../use-calendar';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** `jobs` are today's, and undefined while they load. A slow position or an open permission prompt delays nothing. */
export function useLocalWeather(jobs: Schemas['Job'][] | undefined) {
  const [{ company }, now] = [useAccount(), useNow()];
  const { data: devicePosition = null } = useQuery({
    queryKey: ['weather', 'device-position'],
    queryFn: findApproximatePosition,
    persister: persistQuery,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isSiteKnown = devicePosition !== null || jobs !== undefined;
  const site = isSiteKnown ? selectWeatherSite(devicePosition, jobs ?? [], company) : null;
  const coordinates = site && { lat: String(site.lat), lng: String(site.lng) };

  const { data, dataUpdatedAt, isFetching } = useQuery({
    queryKey: ['weather', 'forecast', coordinates],
    queryFn: coordinates ? () => api.get('/weather/forecast', { query: coordinates }) : skipToken,
    persister: persistQuery,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const outlook = data && buildOutlook(data, { fetchedAt: dataUpdatedAt, now, timeZone: company.timeZone });
  return { site, outlook, isLoading: !outlook && (isFetching || !isSiteKnown) };
}
