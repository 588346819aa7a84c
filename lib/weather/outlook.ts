import type { Schemas } from '../api/types';
import { toLocalDate } from '../dates/time-zone';

type Reading = Schemas['WeatherReading'];

const HOUR_MS = 3_600_000;
const HIGH_WIND_KMH = 40;
export const MAX_FORECAST_AGE_MS = 3 * HOUR_MS;
const NEXT_HOUR_COUNT = 5;
const NEXT_HOUR_STEP = 2;

export interface WindWarning {
  /** Null when it is already that windy. */
  start: string | null;
  peakKmh: number;
  isPeakGust: boolean;
}

export interface Outlook {
  current: Reading;
  nextHours: Reading[];
  windWarning: WindWarning | null;
}

interface OutlookOptions {
  fetchedAt: number;
  now: number;
  timeZone: string;
}

export function isHighWind(speedKmh: number | null): boolean {
  return speedKmh !== null && speedKmh >= HIGH_WIND_KMH;
}

export function hasHighWindOrGusts({ windKmh, gustKmh }: Reading): boolean {
  return isHighWind(windKmh) || isHighWind(gustKmh);
}

/** What the weather card shows at `now`. Null when the forecast is too old or has no current value. */
export function buildOutlook(
  forecast: Schemas['Forecast'],
  { fetchedAt, now, timeZone }: OutlookOptions,
): Outlook | null {
  if (now - fetchedAt > MAX_FORECAST_AGE_MS) return null;

  const remainingHours = forecast.hours.filter(({ time }) => Date.parse(time) + HOUR_MS > now);
  const current = now - fetchedAt < HOUR_MS ? forecast.current : remainingHours[0];
  if (!current || [current.tempC, current.rainChance, current.windKmh].every((value) => value === null)) return null;

  const today = toLocalDate(now, timeZone);
  const laterHours = remainingHours.filter(({ time }) => Date.parse(time) > now);
  return {
    current,
    nextHours: laterHours.filter((_hour, index) => index % NEXT_HOUR_STEP === 0).slice(0, NEXT_HOUR_COUNT),
    windWarning: findWindWarning(
      remainingHours.filter(({ time }) => toLocalDate(time, timeZone) === today),
      now,
    ),
  };
}

function findWindWarning(hours: Reading[], now: number): WindWarning | null {
  const windyHours = hours.filter(hasHighWindOrGusts);
  const [firstHour] = windyHours;
  if (!firstHour) return null;

  const peakWindKmh = Math.max(...windyHours.map(({ windKmh }) => windKmh ?? 0));
  const peakGustKmh = Math.max(...windyHours.map(({ gustKmh }) => gustKmh ?? 0));
  return {
    start: Date.parse(firstHour.time) > now ? firstHour.time : null,
    peakKmh: Math.max(peakWindKmh, peakGustKmh),
    isPeakGust: peakGustKmh > peakWindKmh,
  };
}
