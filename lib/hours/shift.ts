import { z } from 'zod';
import type { Schemas } from '../api/types';
import { toMinutes } from '../dates/calendar';

const DEFAULT_BREAK_MINUTES = 60;

/** `end` is empty while a shift started with "Start now" is running. */
export interface Shift {
  start: string;
  end: string;
  breakMinutes: number;
}

export const timeEntryFormSchema = z.object({
  date: z.string(),
  start: z.string().min(1, 'Choose a start time.'),
  end: z.string().min(1, 'Choose an end time.'),
  breakMinutes: z.number(),
});

export type TimeEntryValues = z.output<typeof timeEntryFormSchema>;

/** Wall-clock minutes after the break; null when the shift has no end or no worked time. */
export function computeWorkedMinutes({ start, end, breakMinutes }: Shift): number | null {
  if (end === '') return null;
  const minutes = toMinutes(end) - toMinutes(start) - breakMinutes;
  return minutes > 0 ? minutes : null;
}

export function toHours(minutes: number): number {
  return Math.round((minutes * 100) / 60) / 100;
}

export function toShift({ start, end, breakMinutes }: Shift): Shift {
  return { start, end, breakMinutes };
}

export function isSameShift(left: Shift, right: Shift): boolean {
  return left.start === right.start && left.end === right.end && left.breakMinutes === right.breakMinutes;
}

/** The last entry, or the company's working hours before there is one. */
export function getDefaultShift(lastEntry: Shift | null | undefined, company: Schemas['Company']): Shift {
  if (lastEntry) return toShift(lastEntry);
  return { start: company.workdayStart, end: company.workdayEnd, breakMinutes: DEFAULT_BREAK_MINUTES };
}
