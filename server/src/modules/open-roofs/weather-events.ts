import { millisecondsInHour } from 'date-fns/constants';
import type { HourlyReading } from '../../integrations/weather-provider.ts';
import type { Period } from '../../time/calendar.ts';
import { isHighWind, isRainLikely } from '../weather/conditions.ts';

/** Bad weather that resumes after a shorter break is the same event. Forecasts also shift by a few hours. */
const MIN_EVENT_GAP_MS = 6 * millisecondsInHour;

export function isSameEvent(left: Period, right: Period): boolean {
  return (
    Date.parse(left.start) - Date.parse(right.end) < MIN_EVENT_GAP_MS &&
    Date.parse(right.start) - Date.parse(left.end) < MIN_EVENT_GAP_MS
  );
}

/** Groups the hours with rain or high wind into events, in order. */
export function listWeatherEvents(hours: HourlyReading[]): Period[] {
  const events: Period[] = [];
  for (const { time, windKmh, rainChance } of hours) {
    if (!isHighWind(windKmh) && !isRainLikely(rainChance)) continue;
    const hour = { start: time, end: new Date(Date.parse(time) + millisecondsInHour).toISOString() };
    const lastEvent = events.at(-1);
    if (lastEvent && isSameEvent(lastEvent, hour)) lastEvent.end = hour.end;
    else events.push(hour);
  }
  return events;
}
