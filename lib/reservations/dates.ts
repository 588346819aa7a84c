import type { Schemas } from '../api/types';
import { countDaysBetween, isDateInRange, type DateRange } from '../dates/calendar';
import { toLocalDate } from '../dates/time-zone';
import { formatCount } from '../text';

export function areRangesOverlapping(left: DateRange, right: DateRange): boolean {
  return left.from <= right.to && right.from <= left.to;
}

export function isDateBooked(date: string, bookings: readonly DateRange[]): boolean {
  return bookings.some((booking) => isDateInRange(date, booking));
}

/** The job's remaining days, or null when it has ended. A job that ends at midnight does not reach the next day. */
export function getRemainingJobDates(
  { start, end }: Pick<Schemas['Job'], 'start' | 'end'>,
  today: string,
  timeZone: string,
): DateRange | null {
  const from = toLocalDate(start, timeZone);
  const to = toLocalDate(Date.parse(end) - 1, timeZone);
  return to < today ? null : { from: from < today ? today : from, to };
}

/**
 * The selection after a press on `date`. `anchorDate` is the first day while the last is still to choose:
 * a later date completes the range, and any other date starts a new one.
 */
export function selectRangeDate(
  anchorDate: string | null,
  date: string,
): { range: DateRange; anchorDate: string | null } {
  return anchorDate !== null && date > anchorDate
    ? { range: { from: anchorDate, to: date }, anchorDate: null }
    : { range: { from: date, to: date }, anchorDate: date };
}

/** `3 days`, with both ends included. */
export function formatDayCount({ from, to }: DateRange): string {
  return formatCount(countDaysBetween(from, to) + 1, 'day');
}
