import { millisecondsInHour } from 'date-fns/constants';
import type { Forecast, HourlyReading } from '../../integrations/weather-provider.ts';
import type { Period } from '../../time/calendar.ts';
import type { Sky, WeatherSummary } from './schemas.ts';

const HIGH_WIND_KMH = 40;
const RAIN_CHANCE_PERCENT = 60;

/** The highest WMO weather interpretation code of each sky. Codes rise with severity. */
const SKIES_BY_MAX_CODE: [number, Sky][] = [
  [1, 'clear'],
  [3, 'cloudy'],
  [48, 'fog'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'rain'],
  [86, 'snow'],
  [99, 'thunder'],
];

export function getSky(weatherCode: number | null): Sky | null {
  if (weatherCode === null) return null;
  return SKIES_BY_MAX_CODE.find(([maxCode]) => weatherCode <= maxCode)?.[1] ?? null;
}

export function isHighWind(speedKmh: number | null): boolean {
  return speedKmh !== null && speedKmh >= HIGH_WIND_KMH;
}

export function isRainLikely(rainChance: number | null): boolean {
  return rainChance !== null && rainChance >= RAIN_CHANCE_PERCENT;
}

/** The readings whose hour overlaps `period`. */
export function listHoursWithin(forecast: Forecast | null, { start, end }: Period): HourlyReading[] {
  const firstHourAfter = new Date(Date.parse(start) - millisecondsInHour).toISOString();
  return forecast?.hours.filter(({ time }) => time > firstHourAfter && time < end) ?? [];
}

/** The worst values of `period`. The outlook is `good` only if wind and rain chance are known for all of it. */
export function summarizeWeather(forecast: Forecast | null, period: Period): WeatherSummary {
  const hours = listHoursWithin(forecast, period);
  const windKmh = findMaximum(hours.map((hour) => hour.windKmh));
  const rainChance = findMaximum(hours.map((hour) => hour.rainChance));
  const hasHighWind = isHighWind(windKmh);
  const hasRain = isRainLikely(rainChance);
  const outlookWithoutHazard = isPeriodReported(hours, period) ? 'good' : 'unknown';
  return {
    outlook: hasHighWind || hasRain ? 'bad' : outlookWithoutHazard,
    hasHighWind,
    hasRain,
    windKmh,
    rainChance,
    gustKmh: findMaximum(hours.map((hour) => hour.gustKmh)),
    tempC: findMaximum(hours.map((hour) => hour.tempC)),
    sky: getSky(findMaximum(hours.map((hour) => hour.weatherCode))),
  };
}

function isPeriodReported(hours: HourlyReading[], { start, end }: Period): boolean {
  const [firstHour] = hours;
  return (
    firstHour !== undefined &&
    firstHour.time <= start &&
    Date.parse(firstHour.time) + hours.length * millisecondsInHour >= Date.parse(end) &&
    hours.every(({ windKmh, rainChance }) => windKmh !== null && rainChance !== null)
  );
}

function findMaximum(values: (number | null)[]): number | null {
  const reportedValues = values.filter((value) => value !== null);
  return reportedValues.length > 0 ? Math.max(...reportedValues) : null;
}
