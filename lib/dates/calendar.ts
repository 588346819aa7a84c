import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A date is a `YYYY-MM-DD` string, a time is `HH:mm` and an instant is an ISO 8601 string, as in the API.

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return toDateString(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDaysToDate(from, index));
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Monday to Sunday. */
export function getWeekRange(date: string): DateRange {
  const from = toDateString(startOfISOWeek(parseISO(date)));
  return { from, to: addDaysToDate(from, 6) };
}

export function getMonthRange(date: string): DateRange {
  const from = `${date.slice(0, 'YYYY-MM'.length)}-01`;
  return { from, to: addDaysToDate(addMonthsToDate(from, 1), -1) };
}

/** Minutes since midnight; `24:00` is 1440. */
export function toMinutes(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function toTime(minuteCount: number): string {
  return [Math.floor(minuteCount / 60), minuteCount % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The calendar date of `date` on the phone's own clock. */
export function toDateString(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
