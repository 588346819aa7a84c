import { toLocalDate, toLocalTime, type DateRange } from './calendar.ts';

// Dates as they appear in notifications and error messages.

const dayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
const rangeFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** `Wednesday 13 January` */
export function formatDate(date: string): string {
  return dayFormat.format(new Date(date));
}

/** `8–12 June`, `30 June – 2 July` or `8 June` */
export function formatDateRange({ from, to }: DateRange): string {
  return rangeFormat
    .formatRange(new Date(from), new Date(to))
    .replace(/\s/g, ' ')
    .replace(/^(\d+) – /, '$1–');
}

/** `Wednesday 13 January at 07:30` */
export function formatInstant(instant: string, timeZone: string): string {
  return `${formatDate(toLocalDate(instant, timeZone))} at ${toLocalTime(instant, timeZone)}`;
}
