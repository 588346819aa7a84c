import { z } from 'zod';
import { addDaysToDate } from '../dates/calendar';
import { computeWorkedMinutes, type Shift } from './shift';

const draftSchema = z.object({
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  /** "Start now" or "End now" recorded one of the times. */
  isClocked: z.boolean(),
  /** Set by the first attempt to save, so that a retry is a replay even after a restart. */
  entryId: z.string().optional(),
});

export const draftsSchema = z.record(z.iso.date(), draftSchema);

export type HoursDraft = z.output<typeof draftSchema>;

/** One employee's unsaved shifts, by date. */
export type HoursDrafts = Record<string, HoursDraft>;

export function isRunning(draft: HoursDraft | undefined): boolean {
  return draft?.end === '';
}

/** True for a shift that is still running after its day, or whose end precedes its start. */
export function hasCrossedMidnight(date: string, draft: HoursDraft | undefined, today: string): boolean {
  return draft !== undefined && date < today && (isRunning(draft) || draft.end < draft.start);
}

export function startShift(shift: Shift, time: string): HoursDraft {
  return { ...shift, start: time, end: '', isClocked: true };
}

export function endShift(shift: Shift, time: string): HoursDraft {
  return { ...shift, end: time, isClocked: true };
}

/** Ends the shift of `date` at midnight and continues it until `endTime`. A break that does not fit before midnight moves too. */
export function splitAtMidnight(date: string, shift: Shift, endTime: string): HoursDrafts {
  const firstDraft = endShift(shift, '24:00');
  if (endTime === '00:00') return { [date]: firstDraft };

  const movedBreakMinutes = computeWorkedMinutes(firstDraft) === null ? shift.breakMinutes : 0;
  return {
    [date]: { ...firstDraft, breakMinutes: shift.breakMinutes - movedBreakMinutes },
    [addDaysToDate(date, 1)]: { start: '00:00', end: endTime, breakMinutes: movedBreakMinutes, isClocked: true },
  };
}

/** The dates before `today` that have a draft, oldest first. */
export function listPastDraftDates(drafts: HoursDrafts, today: string): string[] {
  return Object.keys(drafts)
    .filter((date) => date < today)
    .sort();
}

/** The day that Hours opens on: the oldest one with clocked times or a failed save, or else today. */
export function getInitialDate(drafts: HoursDrafts, today: string): string {
  return listPastDraftDates(drafts, today).find((date) => drafts[date]?.isClocked || drafts[date]?.entryId) ?? today;
}
