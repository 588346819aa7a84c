import { addDaysToDate, getWeekRange, type DateRange } from '../dates/calendar';

export type ScheduleView = 'day' | 'week' | 'list';

/** How many days each view shows, and so how far one swipe moves. */
const VIEW_DAY_COUNTS: Record<ScheduleView, number> = { day: 1, week: 7, list: 14 };

/** Four weeks keep this week, the next and today's list on a phone that is offline when a new week starts. */
const OFFLINE_DAY_COUNT = 28;

/** The dates that `view` loads. The day view loads its week, for the dots of the week selector. */
export function getViewRange(view: ScheduleView, date: string): DateRange {
  return view === 'list' ? { from: date, to: addDaysToDate(date, VIEW_DAY_COUNTS.list - 1) } : getWeekRange(date);
}

export function getOfflineRange(today: string): DateRange {
  const { from } = getWeekRange(today);
  return { from, to: addDaysToDate(from, OFFLINE_DAY_COUNT - 1) };
}

export function stepDate(view: ScheduleView, date: string, direction: -1 | 1): string {
  return addDaysToDate(date, direction * VIEW_DAY_COUNTS[view]);
}
