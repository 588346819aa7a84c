import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/text';
import { Notice } from '../ui/notice';

/** What blocks the approval of a pending request, or else what its reviewer should know. */
export function ReviewNotice({ reservation }: { reservation: Schemas['Reservation'] }) {
  const { status, approvalBlockedReason, isEquipmentOverdue, competingRequestCount } = reservation;
  if (status !== 'pending') return null;
  if (approvalBlockedReason) {
    return (
      <Notice tone="danger" icon="block">
        {approvalBlockedReason}
      </Notice>
    );
  }
  return (
    <>
      {isEquipmentOverdue && <Notice tone="warning">This item is overdue: it has not been returned yet.</Notice>}
      {competingRequestCount > 0 && (
        <Notice tone="warning" icon="compare-arrows">
          {`Competes with ${formatCount(competingRequestCount, 'other request')}`}
        </Notice>
      )}
    </>
  );
}
