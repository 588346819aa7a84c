import { useEffect } from 'react';
import { toLocalTime } from '@/lib/dates/time-zone';
import { endShift, splitAtMidnight, startShift } from '@/lib/hours/drafts';
import { timeEntryFormSchema, toShift, type Shift } from '@/lib/hours/shift';
import { useAppForm } from '../forms/use-app-form';
import { useTimeZone } from '../use-calendar';
import { useHoursDrafts } from './use-hours-drafts';
import { useSaveTimeEntry } from './use-time-entries';

/** The form of one day. Every change is written to the day's draft, and the form shows the draft or else `defaultShift`. */
export function useDayForm(date: string, defaultShift: Shift) {
  const timeZone = useTimeZone();
  const { drafts, saveDrafts, deleteDraft } = useHoursDrafts();
  const saveEntry = useSaveTimeEntry();
  const draft = drafts[date];
  const shift = toShift(draft ?? defaultShift);

  function changeShift(changes: Partial<Shift>): void {
    saveDrafts({ [date]: { ...shift, ...changes, isClocked: draft?.isClocked ?? false } });
  }

  const form = useAppForm({
    schema: timeEntryFormSchema,
    defaultValues: { date, ...shift },
    async onSubmit(values) {
      // Default values become a draft too, so that a failed save is not forgotten.
      changeShift(toShift(values));
      await saveEntry(values);
      deleteDraft(date);
    },
  });

  const { reset } = form;
  const { start, end, breakMinutes } = shift;
  useEffect(() => reset({ date, start, end, breakMinutes }), [reset, date, start, end, breakMinutes]);

  const getCurrentTime = () => toLocalTime(Date.now(), timeZone);
  return {
    form,
    draft,
    changeShift,
    startNow: () => saveDrafts({ [date]: startShift(shift, getCurrentTime()) }),
    endNow: () => saveDrafts({ [date]: endShift(shift, getCurrentTime()) }),
    endAfterMidnight: () => saveDrafts(splitAtMidnight(date, shift, getCurrentTime())),
  };
}
