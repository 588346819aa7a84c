import type { Schemas } from '../api/types';
import { toHours } from './shift';

export type Timesheet = Schemas['Timesheet'];
export type OwnTimesheet = Schemas['OwnTimesheet'];
export type TimesheetDay = Schemas['TimesheetDay'];
export type TimeEntry = Schemas['TimeEntrySummary'];

export type TimesheetState = 'approved' | 'complete' | 'missing' | 'inProgress';

export function findDay(timesheet: Timesheet | undefined, date: string): TimesheetDay | undefined {
  return timesheet?.days.find((day) => day.date === date);
}

export function getTimesheetState({ status, isComplete, missingDayCount }: Timesheet): TimesheetState {
  if (status === 'approved') return 'approved';
  if (isComplete) return 'complete';
  return missingDayCount > 0 ? 'missing' : 'inProgress';
}

export function isReadyToApprove({ isComplete, allowedActions }: Timesheet): boolean {
  return isComplete && allowedActions.includes('approve');
}

/** Applies a confirmed write to a cached week. `entry` is null for a deletion, and may belong to another week. */
export function replaceEntry(timesheet: OwnTimesheet, entryId: string, entry: TimeEntry | null): OwnTimesheet {
  const days = timesheet.days.map((day) => {
    if (day.date === entry?.date) return { ...day, entry, isMissing: false };
    return day.entry?.id === entryId ? { ...day, entry: null } : day;
  });
  const minutes = days.reduce((total, day) => total + (day.entry?.minutes ?? 0), 0);
  return { ...timesheet, days, minutes, hours: toHours(minutes) };
}
