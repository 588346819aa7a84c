import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { toLocalDate, toLocalTime } from '@/lib/dates/time-zone';
import { endShift, splitAtMidnight, startShift, type HoursDraft } from '@/lib/hours/drafts';
import { getDefaultShift, timeEntryFormSchema } from '@/lib/hours/shift';
import { useAccount } from '../auth/use-account';
import { useAppForm } from '../forms/use-app-form';
import { useHoursDrafts } from './use-hours-drafts';
import { useLastEntry, useSaveDraftEntry } from './use-time-entries';

export type DayFormState = ReturnType<typeof useDayForm>;

/** The form of `date`. Every change is written to the day's draft, and the form shows that draft or else `lastEntry`. */
export function useDayForm(date: string) {
  const { company } = useAccount();
  const { drafts, saveDrafts, deleteSavedDraft } = useHoursDrafts();
  const [lastEntry, saveEntry] = [useLastEntry(date), useSaveDraftEntry()];
  const draft = drafts[date];
  const shift = draft ?? { ...getDefaultShift(lastEntry, company), isClocked: false };
  const { start, end, breakMinutes } = shift;

  function changeDraft(changes: Partial<HoursDraft>): void {
    saveDrafts({ [date]: { ...shift, ...changes } });
  }

  const form = useAppForm({
    schema: timeEntryFormSchema,
    defaultValues: { date, start, end, breakMinutes },
    async onSubmit(values) {
      const entryId = draft?.entryId ?? randomUUID();
      // This also turns untouched default values into a draft, so that a failed save is not forgotten.
      changeDraft({ entryId });
      await saveEntry({ ...values, id: entryId });
      deleteSavedDraft(values);
    },
  });
  const { reset } = form;
  useEffect(() => reset({ date, start, end, breakMinutes }), [reset, date, start, end, breakMinutes]);

  function startNow(): void {
    const now = readClock(company.timeZone);
    saveDrafts({ [now.date]: startShift(shift, now.time) });
  }

  function endNow(): void {
    const now = readClock(company.timeZone);
    saveDrafts(now.date === date ? { [date]: endShift(shift, now.time) } : splitAtMidnight(date, shift, now.time));
  }

  const splitShift = () => saveDrafts(splitAtMidnight(date, shift, end));
  return { date, form, draft, lastEntry, changeDraft, startNow, endNow, splitShift };
}

/** The clock store may lag by 30 seconds, which at midnight would be the wrong date. */
function readClock(timeZone: string): { date: string; time: string } {
  const now = Date.now();
  return { date: toLocalDate(now, timeZone), time: toLocalTime(now, timeZone) };
}
