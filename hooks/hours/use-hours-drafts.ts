import { useEffect } from 'react';
import type { HoursDrafts } from '@/lib/hours/drafts';
import { isSameShift } from '@/lib/hours/shift';
import type { OwnTimesheet } from '@/lib/hours/timesheet';
import { requestConfirmation } from '@/stores/feedback-store';
import { deleteHoursDraft, restoreHoursDrafts, saveHoursDrafts, useHoursDraftStore } from '@/stores/hours-draft-store';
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
    discardDraft,
  };
}

/** Deletes each draft that equals its day's entry, which remains when the response to a save was lost. */
export function useSavedDraftCleanup(timesheet: OwnTimesheet | undefined): void {
  const employeeId = useAccount().profile.id;
  const { drafts } = useHoursDrafts();
  useEffect(() => {
    for (const { date, entry } of timesheet?.days ?? []) {
      const draft = drafts[date];
      if (entry && draft && isSameShift(entry, draft)) deleteHoursDraft(employeeId, date);
    }
  }, [employeeId, drafts, timesheet]);
}
