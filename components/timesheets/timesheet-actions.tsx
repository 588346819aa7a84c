import { useState } from 'react';
import { useApproveTimesheets, useReopenTimesheet } from '@/hooks/timesheets/use-timesheets';
import type { Timesheet } from '@/lib/hours/timesheet';
import { requestConfirmation } from '@/stores/feedback-store';
import { ReasonSheet } from '../fields/reason-sheet';
import { AppButton } from '../ui/app-button';

export function TimesheetActions({ timesheet }: { timesheet: Timesheet }) {
  const { employee, weekStart, days, isComplete, allowedActions } = timesheet;
  const approve = useApproveTimesheets(weekStart);
  const reopen = useReopenTimesheet(timesheet);
  const [isReasonSheetOpen, setIsReasonSheetOpen] = useState(false);
  const expiryNote = days.some(({ lockReason }) => lockReason === 'expired')
    ? ' Days older than 31 days stay locked.'
    : '';

  async function confirmApproval() {
    const isConfirmed =
      isComplete ||
      (await requestConfirmation({
        title: 'Approve an incomplete week?',
        message: `Some working days have no hours. ${employee.name} cannot add them until you reopen the week.`,
        confirmLabel: 'Approve and lock',
      }));
    if (isConfirmed) approve.run([timesheet]);
  }

  return (
    <>
      {allowedActions.includes('approve') && (
        <AppButton
          icon="check"
          label="Approve week"
          isLoading={approve.isPending}
          onPress={() => void confirmApproval()}
        />
      )}
      {allowedActions.includes('reopen') && (
        <AppButton
          variant="secondary"
          icon="lock-open"
          label="Reopen week"
          onPress={() => setIsReasonSheetOpen(true)}
        />
      )}
      <ReasonSheet
        isVisible={isReasonSheetOpen}
        title="Reopen this week"
        message={`${employee.name} will see your reason and can change their hours again.${expiryNote}`}
        submitLabel="Reopen"
        onSubmit={reopen.mutateAsync}
        onClose={() => setIsReasonSheetOpen(false)}
      />
    </>
  );
}
