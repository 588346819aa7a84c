import type { RequestContext } from '../../context.ts';
import { formatDateRange } from '../../time/format.ts';
import { formatEquipmentName } from '../equipment/availability.ts';
import { sendNotifications } from '../notifications/send.ts';
import { selectReservationSummaries } from './queries.ts';

/** Tells the requester what the actor did. The body names the item and the dates as they are now stored. */
export async function notifyRequester(
  context: RequestContext,
  { id, requesterId }: { id: string; requesterId: string },
  title: string,
  detail = '',
): Promise<void> {
  const reservation = await selectReservationSummaries(context).where('id', '=', id).executeTakeFirstOrThrow();
  await sendNotifications(context, {
    employeeIds: [requesterId],
    category: 'decision',
    title,
    body: `${formatEquipmentName(reservation.equipment)}, ${formatDateRange(reservation)}. ${detail}`.trim(),
    target: `/reservations/${id}`,
  });
}
