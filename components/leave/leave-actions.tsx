import { useState } from 'react';
import { useLeaveActions } from '@/hooks/leave/use-leave-requests';
import { useFormatters } from '@/hooks/use-calendar';
import { formatLeaveDates, type LeaveRequestDetail } from '@/lib/leave/leave';
import { requestConfirmation } from '@/stores/feedback-store';
import { ReasonSheet } from '../fields/reason-sheet';
import { AppButton } from '../ui/app-button';
import { Row } from '../ui/stack';
import { ApprovedWeeksNotice } from './leave-impact';

/** The buttons for a request's `allowedActions`. */
export function LeaveActions({ request, isCompact }: { request: LeaveRequestDetail; isCompact?: boolean }) {
  const { id, status, employeeName, allowedActions } = request;
  const dates = formatLeaveDates(request, useFormatters());
  const { approve, reject, cancel } = useLeaveActions(id);
  const [openSheet, setOpenSheet] = useState<'reject' | 'cancel' | null>(null);
  const sheetProps = {
    message: `${employeeName} will see your reason for ${dates}.`,
    onClose: () => setOpenSheet(null),
  };

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this request?',
      message: `Your manager will be told that you no longer need ${dates}.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancel.run(undefined);
  }

  return (
    <>
      <ApprovedWeeksNotice request={request} />
      {allowedActions.includes('approve') && (
        <Row canWrap>
          <AppButton
            variant="secondary"
            isFlexible
            isCompact={isCompact}
            label="Reject"
            onPress={() => setOpenSheet('reject')}
          />
          <AppButton
            isFlexible
            isCompact={isCompact}
            icon="check"
            label="Approve"
            isLoading={approve.isPending}
            onPress={approve.run}
          />
        </Row>
      )}
      {allowedActions.includes('cancel') && (
        <AppButton
          variant="danger"
          label={status === 'pending' ? 'Cancel request' : 'Cancel leave'}
          isLoading={cancel.isPending}
          onPress={() => (status === 'pending' ? void confirmCancellation() : setOpenSheet('cancel'))}
        />
      )}
      <ReasonSheet
        {...sheetProps}
        isVisible={openSheet === 'reject'}
        title="Reject this request"
        submitLabel="Reject request"
        onSubmit={reject.mutateAsync}
      />
      <ReasonSheet
        {...sheetProps}
        isVisible={openSheet === 'cancel'}
        title="Cancel approved leave"
        submitLabel="Cancel this leave"
        onSubmit={cancel.mutateAsync}
      />
    </>
  );
}
