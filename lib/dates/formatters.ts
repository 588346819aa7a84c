import { countDaysBetween, toMinutes, type DateRange } from './calendar';
import { toLocalDate, toLocalTime } from './time-zone';

interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  timeZone: string;
  today: string;
}

const DATE_STYLES = {
  /** Wednesday 13 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 13 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 13 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 13 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl format is slow on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export type Formatters = ReturnType<typeof createFormatters>;

/** Formats values in the phone's locale and the company's time zone. */
export function createFormatters({ locale, uses24HourClock, timeZone, today }: FormatterOptions) {
  function formatUtc(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = locale + JSON.stringify(options);
    const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    dateFormats.set(cacheKey, format);
    return format.format(epochMs);
  }

  function formatDate(date: string, style: keyof typeof DATE_STYLES = 'medium'): string {
    const needsYear = 'day' in DATE_STYLES[style] && date.slice(0, 4) !== today.slice(0, 4);
    return formatUtc(Date.parse(date), { ...DATE_STYLES[style], ...(needsYear && { year: 'numeric' }) });
  }

  /** `Today`, `Yesterday`, `Tomorrow` or `Wed 13 Jan` */
  function formatDay(date: string): string {
    return RELATIVE_DAYS[countDaysBetween(today, date)] ?? formatDate(date);
  }

  /** Takes `HH:mm`. */
  function formatTime(time: string): string {
    return uses24HourClock
      ? time
      : formatUtc(toMinutes(time) * 60_000, { hour: 'numeric', minute: '2-digit', hour12: true });
  }

  function formatInstantTime(instant: string | number): string {
    return formatTime(toLocalTime(instant, timeZone));
  }

  /** `Today, 10:42` */
  function formatInstant(instant: string | number): string {
    return `${formatDay(toLocalDate(instant, timeZone))}, ${formatInstantTime(instant)}`;
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatInstantTime,
    formatInstant,

    /** `Today, 10:00–14:30`, or both days when they differ. */
    formatInstantRange(start: string, end: string): string {
      const endsSameDay = toLocalDate(start, timeZone) === toLocalDate(Date.parse(end) - 1, timeZone);
      return endsSameDay
        ? `${formatInstant(start)}–${formatInstantTime(end)}`
        : `${formatInstant(start)} – ${formatInstant(end)}`;
    },

    /** `11–17 Jan`, `30 Jan – 2 Feb` or `Wed 13 Jan` */
    formatDateRange({ from, to }: DateRange, { omitsYear = false } = {}): string {
      if (from === to) return formatDate(from);
      const formatShortDate = (date: string) =>
        omitsYear ? formatUtc(Date.parse(date), DATE_STYLES.short) : formatDate(date, 'short');
      const endText = formatShortDate(to);
      const canShareMonth = from.slice(0, 7) === to.slice(0, 7) && endText.startsWith(`${Number(to.slice(8))} `);
      return canShareMonth ? `${Number(from.slice(8))}–${endText}` : `${formatShortDate(from)} – ${endText}`;
    },

    formatNumber(value: number, decimalCount = 0): string {
      return value.toLocaleString(locale, { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount });
    },
  };
}
