import { TZDate } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, format, startOfISOWeek } from 'date-fns';
import type { Context } from '../context.ts';

// A date is a `YYYY-MM-DD` string, a time is `HH:mm` and an instant is an ISO 8601 string.

const DATE_FORMAT = 'yyyy-MM-dd';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function getNow({ clock }: Pick<Context, 'clock'>): string {
  return clock.now().toISOString();
}

export function getToday(context: Pick<Context, 'clock' | 'timeZone'>): string {
  return toLocalDate(getNow(context), context.timeZone);
}

export function toLocalDate(instant: string, timeZone: string): string {
  return format(new TZDate(instant, timeZone), DATE_FORMAT);
}

export function toLocalTime(instant: string, timeZone: string): string {
  return format(new TZDate(instant, timeZone), 'HH:mm');
}

/** Converts a wall-clock time in `timeZone`. `24:00` is the start of the next day. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
}

/** The half-open interval `[start, end)` that the dates cover in `timeZone`. */
export function toInstantRange({ from, to }: DateRange, timeZone: string): { start: string; end: string } {
  return { start: toInstant(from, '00:00', timeZone), end: toInstant(to, '24:00', timeZone) };
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseDate(date), dayCount), DATE_FORMAT);
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseDate(laterDate), parseDate(earlierDate));
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDaysToDate(from, index));
}

export function getWeekStart(date: string): string {
  return format(startOfISOWeek(parseDate(date)), DATE_FORMAT);
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

function parseDate(date: string): TZDate {
  return new TZDate(date, 'UTC');
}
