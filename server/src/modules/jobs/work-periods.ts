import {
  arePeriodsOverlapping,
  getIsoWeekday,
  listDates,
  toInstant,
  type DateRange,
  type Period,
} from '../../time/calendar.ts';
import type { Company } from '../company/schemas.ts';
import { MAX_WORKED_MINUTES } from '../time-entries/arithmetic.ts';

/** A job that lasts at most a working day is one shift, whatever its hours. */
const MAX_SHIFT_MS = MAX_WORKED_MINUTES * 60_000;

export interface CalendarDay {
  date: string;
  isWorkingDay: boolean;
  wholeDay: Period;
  workingHours: Period;
}

export interface WorkPeriod extends Period {
  date: string;
}

/** Converts the company's hours once, because a time-zone conversion for each job is slow. */
export function listCalendarDays(
  {
    timeZone,
    workingDays,
    workdayStart,
    workdayEnd,
  }: Pick<Company, 'timeZone' | 'workingDays' | 'workdayStart' | 'workdayEnd'>,
  dateRange: DateRange,
): CalendarDay[] {
  return listDates(dateRange).map((date) => ({
    date,
    isWorkingDay: workingDays.includes(getIsoWeekday(date)),
    wholeDay: { start: toInstant(date, '00:00', timeZone), end: toInstant(date, '24:00', timeZone) },
    workingHours: { start: toInstant(date, workdayStart, timeZone), end: toInstant(date, workdayEnd, timeZone) },
  }));
}

/** When the crew is on site on each of `days`. A job of several days pauses outside the company's working hours. */
export function listWorkPeriods(job: Period, days: CalendarDay[]): WorkPeriod[] {
  const isOneShift = Date.parse(job.end) - Date.parse(job.start) <= MAX_SHIFT_MS;
  const jobDays = days.filter(({ wholeDay }) => arePeriodsOverlapping(job, wholeDay));
  return jobDays.flatMap(({ date, isWorkingDay, wholeDay, workingHours }) => {
    const isFirstDay = job.start >= wholeDay.start;
    const isLastDay = job.end <= wholeDay.end;
    if (!isWorkingDay && !isFirstDay && !isLastDay) return [];

    // A night job starts after the working hours or ends before them, and runs through midnight.
    const resumeTime = !isOneShift && job.end > workingHours.start ? workingHours.start : wholeDay.start;
    const pauseTime = !isOneShift && job.start < workingHours.end ? workingHours.end : wholeDay.end;
    return [{ date, start: isFirstDay ? job.start : resumeTime, end: isLastDay ? job.end : pauseTime }];
  });
}
