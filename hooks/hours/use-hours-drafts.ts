import { useEffect } from 'react';
import type { HoursDrafts } from '@/lib/hours/drafts';
import type { TimeEntryValues } from '@/lib/hours/shift';
import type { OwnTimesheet } from '@/lib/hours/timesheet';
import { requestConfirmation } from '@/stores/feedback-store';
import {
  deleteHoursDraft,
  deleteSavedHoursDraft,
  restoreHoursDrafts,
  saveHoursDrafts,
  useHoursDraftStore,
} from '@/stores/hours-draft-store';
import { useAccount } from '../auth/use-account';

const NO_DRAFTS: HoursDrafts = {};

/** The signed-in employee's unsaved shifts. */
export function useHoursDrafts() {
  const employeeId = useAccount().profile.id;
  const drafts = useHoursDraftStore((state) => state[employeeId]);
  useEffect(() => void restoreHoursDrafts(employeeId), [employeeId]);

  async function discardDraft(date: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its times are only on this phone and will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep draft',
      isDestructive: true,
    });
    if (isConfirmed) deleteHoursDraft(employeeId, date);
  }

  return {
    drafts: drafts ?? NO_DRAFTS,
    isRestored: drafts !== undefined,
    saveDrafts: (changedDrafts: HoursDrafts) => saveHoursDrafts(employeeId, changedDrafts),
    deleteDraft: (date: string) => deleteHoursDraft(employeeId, date),
    deleteSavedDraft: (savedEntry: TimeEntryValues) => deleteSavedHoursDraft(employeeId, savedEntry),
    discardDraft,
  };
}

/** Deletes each draft that equals its day's entry, which remains when the response to a save was lost. */
export function useSavedDraftCleanup(timesheet: OwnTimesheet | undefined): void {
  const employeeId = useAccount().profile.id;
  const { drafts } = useHoursDrafts();
  useEffect(() => {
    for (const { date, entry } of timesheet?.days ?? []) {
      if (entry && date in drafts) deleteSavedHoursDraft(employeeId, entry);
    }
  }, [employeeId, drafts, timesheet]);
}
