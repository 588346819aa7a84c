import { addHours, startOfHour } from 'date-fns';
import { LRUCache } from 'lru-cache';
import type { Geocoder } from '../src/integrations/geocoder.ts';
import {
  FORECAST_DAY_COUNT,
  getAreaKey,
  type Forecast,
  type HourlyReading,
  type WeatherProvider,
} from '../src/integrations/weather-provider.ts';
import { toLocalTime } from '../src/time/calendar.ts';

const FORECAST_HOUR_COUNT = FORECAST_DAY_COUNT * 24;
const CACHE_TTL_MS = 15 * 60_000;

export const OFFICE_COORDINATES = { lat: 45.764, lng: 4.836 };

/** In this area a gale with rain blows for the next `STORM_HOUR_COUNT` hours. */
export const STORM_COORDINATES = { lat: 45.99, lng: 4.72 };
const STORM_HOUR_COUNT = 4 * 24;
const STORM_READING = { windKmh: 58, gustKmh: 74, rainChance: 80, weatherCode: 63 };
const GUSTY_HOUR_COUNT = 20;

/** Mild and dry, with gusts of over 40 km/h in the next early afternoon; see also STORM_COORDINATES. */
export function createSampleWeatherProvider(timeZone: string, getNow = () => new Date()): WeatherProvider {
  // Cached like the real provider, so that the benchmark does not time the building of forecasts.
  const cache = new LRUCache<string, Forecast>({
    max: 500,
    ttl: CACHE_TTL_MS,
    memoMethod: (areaKey) => buildForecast(areaKey, startOfHour(getNow()), timeZone),
  });
  return { getForecast: async (coordinates) => cache.memo(getAreaKey(coordinates)) };
}

function buildForecast(areaKey: string, firstHour: Date, timeZone: string): Forecast {
  const stormHourCount = areaKey === getAreaKey(STORM_COORDINATES) ? STORM_HOUR_COUNT : 0;
  const buildReading = (hourIndex: number) => ({
    ...buildMildReading(addHours(firstHour, hourIndex).toISOString(), timeZone, hourIndex),
    ...(hourIndex < stormHourCount && STORM_READING),
  });
  return {
    current: buildReading(0),
    hours: Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) => buildReading(hourIndex)),
  };
}

function buildMildReading(time: string, timeZone: string, hourIndex: number): HourlyReading {
  const hour = Number.parseInt(toLocalTime(time, timeZone));
  const afternoonFactor = Math.max(0, 1 - Math.abs(hour - 14) / 9);
  const windKmh = Math.round(10 + 21 * afternoonFactor);
  const isGusty = hour >= 13 && hour <= 15 && hourIndex < GUSTY_HOUR_COUNT;
  return {
    time,
    tempC: 5 + 7 * afternoonFactor,
    windKmh,
    gustKmh: windKmh + (isGusty ? 16 : 6),
    rainChance: hour >= 16 ? 35 : 20,
    weatherCode: hour < 11 ? 1 : 3,
  };
}

export const sampleGeocoder: Geocoder = {
  findCoordinates: async (address) => (address.includes('Villefranche') ? STORM_COORDINATES : OFFICE_COORDINATES),
};
