import { getCalendars, getLocales } from 'expo-localization';
import { createFormatters, type Formatters } from '@/lib/dates/formatters';
import { toLocalDate } from '@/lib/dates/time-zone';
import { useClockStore } from '@/stores/clock-store';
import { useAccount } from './auth/use-account';

export function useTimeZone(): string {
  return useAccount().company.timeZone;
}

/** Epoch milliseconds, updated twice a minute and on foreground. */
export function useNow(): number {
  return useClockStore((state) => state.now);
}

/** Today's date in the company time zone. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useClockStore((state) => toLocalDate(state.now, timeZone));
}

export function useUses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

export function useFormatters(): Formatters {
  const [timeZone, today, uses24HourClock] = [useTimeZone(), useToday(), useUses24HourClock()];
  return createFormatters({ locale: getLocales()[0].languageTag, uses24HourClock, timeZone, today });
}
