import type { RequestContext } from '../../context.ts';
import { hasRole } from '../employees/access.ts';
import { countLeaveRequestsToReview } from '../leave-requests/queries.ts';
import { countReservationsToReview } from '../reservations/queries.ts';
import type { ApprovalCounts } from './schemas.ts';

/** How many pending requests the actor may approve or reject. */
export async function getApprovalCounts(context: RequestContext): Promise<ApprovalCounts> {
  if (!hasRole(context.actor, 'manager')) return { leaveRequestCount: 0, reservationCount: 0, totalCount: 0 };

  const leaveRequestCount = await countLeaveRequestsToReview(context);
  const reservationCount = await countReservationsToReview(context);
  return { leaveRequestCount, reservationCount, totalCount: leaveRequestCount + reservationCount };
}
