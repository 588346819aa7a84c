import { useCurrentSchedule } from '@/hooks/schedule/use-schedule';

/** Keeps this week and the next on the phone, even if the Schedule tab is never opened. */
export function ScheduleEffects() {
  useCurrentSchedule();
  return null;
}
