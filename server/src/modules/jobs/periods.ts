import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { createFieldError } from '../../http/errors.ts';
import { instantSchema } from '../../http/fields.ts';
import {
  toInstant,
  toInstantRange,
  toLocalDate,
  toWallClockMs,
  type DateRange,
  type Period,
} from '../../time/calendar.ts';

const MAX_DURATION_MS = 366 * millisecondsInDay;

export function assertValidPeriod({ start, end }: Period): void {
  if (end <= start) throw createFieldError('end', 'The end must be after the start.');
  // A reschedule computes `end`, so no request schema has checked its range.
  if (!instantSchema.safeParse(end).success) throw createFieldError('end', 'Choose a date between 2000 and 2099.');
  if (Date.parse(end) - Date.parse(start) > MAX_DURATION_MS) {
    throw createFieldError('end', 'A job can last at most a year.');
  }
}

/** The dates that `period` overlaps. A period that ends at midnight does not reach the next day. */
export function toDateRange({ start, end }: Period, timeZone: string): DateRange {
  const lastInstant = new Date(Date.parse(end) - 1).toISOString();
  return { from: toLocalDate(start, timeZone), to: toLocalDate(lastInstant, timeZone) };
}

/** The end of `period` once it begins at `newStart`. It keeps the wall-clock duration across a daylight-saving change. */
export function getMovedEnd(period: Period, newStart: string, timeZone: string): string {
  const wallClockDurationMs = toWallClockMs(period.end, timeZone) - toWallClockMs(period.start, timeZone);
  const wallClockEnd = new Date(toWallClockMs(newStart, timeZone) + wallClockDurationMs);
  const [date = '', time = ''] = wallClockEnd.toISOString().split('T');
  const subMinuteMs = wallClockEnd.getTime() % millisecondsInMinute;
  return new Date(Date.parse(toInstant(date, time, timeZone)) + subMinuteMs).toISOString();
}

/** The SQL condition that a row of `jobs` overlaps the dates. A job that ends at midnight does not reach the next day. */
export function isJobWithinDates(dateRange: DateRange, timeZone: string): RawBuilder<SqlBool> {
  const { start, end } = toInstantRange(dateRange, timeZone);
  return sql`tstzrange(jobs.start_at, jobs.end_at) && tstzrange(${start}, ${end})`;
}
