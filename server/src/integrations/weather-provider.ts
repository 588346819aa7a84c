import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { fetchJson } from './fetch-json.ts';
import type { Coordinates } from './geocoder.ts';

const CACHE_TTL_MS = 15 * 60_000;
export const FORECAST_DAY_COUNT = 16;

/** Speeds are whole numbers, so a displayed speed agrees with its high-wind flag. Null means not reported. */
interface WeatherReading {
  /** For an hourly reading, the start of the hour. */
  time: string;
  tempC: number | null;
  windKmh: number | null;
  gustKmh: number | null;
}

export interface HourlyReading extends WeatherReading {
  rainChance: number | null;
  /** WMO weather interpretation code. */
  weatherCode: number | null;
}

export interface Forecast {
  current: WeatherReading;
  hours: HourlyReading[];
}

export interface WeatherProvider {
  /** Rejects when the server fails. Coordinates with the same area key share one cached request. */
  getForecast(coordinates: Coordinates): Promise<Forecast>;
}

/** Identifies an area of 0.1°, about 10 km. */
export function getAreaKey({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(1)},${lng.toFixed(1)}`;
}

const valueSchema = z.number().nullable();
const seriesSchema = z.array(valueSchema);
const responseSchema = z.object({
  current: z.object({
    time: z.number(),
    temperature_2m: valueSchema,
    wind_speed_10m: valueSchema,
    wind_gusts_10m: valueSchema,
  }),
  hourly: z.object({
    time: z.array(z.number()),
    temperature_2m: seriesSchema,
    wind_speed_10m: seriesSchema,
    wind_gusts_10m: seriesSchema,
    precipitation_probability: seriesSchema,
    weather_code: seriesSchema,
  }),
});

export function createOpenMeteoProvider(baseUrl: string, timeoutMs = 8000): WeatherProvider {
  const cache = new LRUCache<string, Forecast>({
    max: 500,
    ttl: CACHE_TTL_MS,
    async fetchMethod(areaKey) {
      const [latitude = '', longitude = ''] = areaKey.split(',');
      const query = {
        latitude,
        longitude,
        current: 'temperature_2m,wind_speed_10m,wind_gusts_10m',
        hourly: 'temperature_2m,wind_speed_10m,wind_gusts_10m,precipitation_probability,weather_code',
        forecast_days: String(FORECAST_DAY_COUNT),
        wind_speed_unit: 'kmh',
        timeformat: 'unixtime',
      };
      return toForecast(responseSchema.parse(await fetchJson({ baseUrl, path: '/v1/forecast', query, timeoutMs })));
    },
  });
  return { getForecast: (coordinates) => cache.forceFetch(getAreaKey(coordinates)) };
}

function toForecast({ current, hourly }: z.output<typeof responseSchema>): Forecast {
  return {
    current: {
      time: new Date(current.time * 1000).toISOString(),
      tempC: current.temperature_2m,
      windKmh: roundSpeed(current.wind_speed_10m),
      gustKmh: roundSpeed(current.wind_gusts_10m),
    },
    // Open-Meteo reports gusts and rain chance for the preceding hour, hence `index + 1`.
    hours: hourly.time.map((unixTime, index) => ({
      time: new Date(unixTime * 1000).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      windKmh: roundSpeed(hourly.wind_speed_10m[index]),
      gustKmh: roundSpeed(hourly.wind_gusts_10m[index + 1]),
      rainChance: hourly.precipitation_probability[index + 1] ?? null,
      weatherCode: hourly.weather_code[index] ?? null,
    })),
  };
}

function roundSpeed(speed: number | null | undefined): number | null {
  return typeof speed === 'number' ? Math.round(speed) : null;
}
