import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';

// A date is a `YYYY-MM-DD` string, a time is `HH:mm` and an instant is an ISO 8601 string.
// Date arithmetic runs in UTC, where every day has 24 hours.

// Constructing a TZDate takes several Intl calls, and most requests convert the same few times.
const instantCache = new LRUCache<string, string>({ max: 5000 });

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** The half-open interval `[start, end)` between two instants. */
export interface Period {
  start: string;
  end: string;
}

export function getNow({ clock }: Pick<Context, 'clock'>): string {
  return clock.now().toISOString();
}

export function getToday(context: Pick<Context, 'clock' | 'timeZone'>): string {
  return toLocalDate(getNow(context), context.timeZone);
}

export function toLocalDate(instant: string, timeZone: string): string {
  return formatUtcDate(toWallClockMs(instant, timeZone));
}

export function toLocalTime(instant: string, timeZone: string): string {
  return new Date(toWallClockMs(instant, timeZone))
    .toISOString()
    .slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

/** Converts a wall-clock time in `timeZone`. `24:00` is the start of the next day. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const cacheKey = `${date} ${time} ${timeZone}`;
  const cachedInstant = instantCache.get(cacheKey);
  if (cachedInstant) return cachedInstant;

  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const instant = new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
  instantCache.set(cacheKey, instant);
  return instant;
}

/** The period that the dates cover in `timeZone`. */
export function toInstantRange({ from, to }: DateRange, timeZone: string): Period {
  return { start: toInstant(from, '00:00', timeZone), end: toInstant(to, '24:00', timeZone) };
}

export function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDaysToDate(from, index));
}

export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getIsoWeekday(date));
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The timestamp whose UTC date and time equal those of `instant` in `timeZone`. */
export function toWallClockMs(instant: string, timeZone: string): number {
  const date = new Date(instant);
  return date.getTime() + tzOffset(timeZone, date) * millisecondsInMinute;
}

function formatUtcDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
