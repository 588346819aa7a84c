import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/text';
import { Notice } from '../ui/notice';

/** What stands between a pending request and its approval. */
export function ReviewNotice({ reservation }: { reservation: Schemas['Reservation'] }) {
  const { approvalBlockedReason, competingRequestCount } = reservation;
  if (approvalBlockedReason)
    return (
      <Notice tone="danger" icon="block">
        {approvalBlockedReason}
      </Notice>
    );
  if (competingRequestCount === 0) return null;
  return (
    <Notice tone="warning" icon="compare-arrows">
      {`Competes with ${formatCount(competingRequestCount, 'other request')}`}
    </Notice>
  );
}
