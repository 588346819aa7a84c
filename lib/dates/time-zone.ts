import { toMinutes } from './calendar';

// @date-fns/tz reads offsets from `timeZoneName: 'longOffset'` and needs Intl polyfills on Hermes.
// These functions use only the numeric fields of Intl.DateTimeFormat, which Hermes implements.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function toLocalDate(instant: string | number, timeZone: string): string {
  return toWallClockString(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: string | number, timeZone: string): string {
  return toWallClockString(instant, timeZone).slice(11, 16);
}

/** Converts a wall-clock time in `timeZone`. `24:00` is the start of the next day. A skipped time moves forward. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const wallClockMs = Date.parse(date) + toMinutes(time) * MINUTE_MS;
  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const exactMs = [withEarlierOffset, withLaterOffset].find(
    (epochMs) => epochMs + getOffsetMs(epochMs, timeZone) === wallClockMs,
  );
  return new Date(exactMs ?? withEarlierOffset).toISOString();
}

function toWallClockString(instant: string | number, timeZone: string): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const fields = getFormat(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hours = 0, minutes = 0] = fields.map(Number);
  // With `hour12: false`, en-US may write midnight as 24.
  return Date.UTC(year, month - 1, day, hours % 24, minutes) - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}
