import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import type { Coordinates } from '../../integrations/geocoder.ts';
import { getAreaKey, type Forecast } from '../../integrations/weather-provider.ts';

const MAX_CONCURRENT_REQUESTS = 8;
const MAX_FAILURE_COUNT = 8;

/** A place that may not be geocoded yet. */
export interface Site {
  lat: number | null;
  lng: number | null;
}

/** Null where the forecast is unknown: no coordinates, no provider or a failed request. */
export type ForecastLookup = (site: Site) => Forecast | null;

/** Resolves to null when there is no provider or it fails. */
export async function findForecast(
  { weatherProvider, logger }: Context,
  coordinates: Coordinates,
): Promise<Forecast | null> {
  try {
    return (await weatherProvider?.getForecast(coordinates)) ?? null;
  } catch (error) {
    logger.warn({ err: error }, 'Forecast request failed');
    return null;
  }
}

/** Makes one request for each area of `sites`, and never rejects. */
export async function loadSiteForecasts(context: Context, sites: Site[]): Promise<ForecastLookup> {
  const coordinatesByArea = new Map(
    sites.filter(hasCoordinates).map(({ lat, lng }) => [getAreaKey({ lat, lng }), { lat, lng }]),
  );
  const forecastsByArea = new Map<string, Forecast>();
  let failureCount = 0;

  await pLimit(MAX_CONCURRENT_REQUESTS).map(coordinatesByArea, async ([areaKey, coordinates]) => {
    // With the provider down, each further area would add its own timeout.
    if (failureCount >= MAX_FAILURE_COUNT) return;
    const forecast = await findForecast(context, coordinates);
    if (forecast) forecastsByArea.set(areaKey, forecast);
    else failureCount += 1;
  });
  return (site) => (hasCoordinates(site) ? (forecastsByArea.get(getAreaKey(site)) ?? null) : null);
}

function hasCoordinates(site: Site): site is Coordinates {
  return site.lat !== null && site.lng !== null;
}
