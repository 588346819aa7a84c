import type { ReservationStatus } from '../../db/tables.ts';
import { addDaysToDate, countDaysBetween, type DateRange } from '../../time/calendar.ts';
import type { ReservationAction } from './schemas.ts';

export const OPEN_STATUSES: ReservationStatus[] = ['pending', 'approved'];
export const EXPIRED_MESSAGE = 'The dates of this reservation have passed.';

export interface ReservationState extends DateRange {
  status: ReservationStatus;
}

/** A caller who may see the reservation: its requester, or one of the requester's managers. */
interface Caller {
  isRequester: boolean;
  canReview: boolean;
}

/** Why an action is refused, in the user's words. `forbidden` depends on the caller, `conflict` on the reservation. */
interface GuardFailure {
  kind: 'forbidden' | 'conflict';
  message: string;
}

/** The state machine. Returns null when the status, the dates and the caller allow `action`. */
export function findGuardFailure(
  action: ReservationAction,
  { status, from }: ReservationState,
  { isRequester, canReview }: Caller,
  today: string,
): GuardFailure | null {
  const hasStarted = from <= today;
  const statusFailure: GuardFailure = { kind: 'conflict', message: describeStatus(status) };
  switch (action) {
    case 'edit':
      if (!isRequester) return { kind: 'forbidden', message: 'Only the requester can change a request.' };
      return status === 'pending' ? null : statusFailure;
    case 'approve':
    case 'reject':
      if (!canReview) return { kind: 'forbidden', message: 'Another manager has to review your own request.' };
      return status === 'pending' ? null : statusFailure;
    case 'cancel':
      if (!isOpenStatus(status)) return statusFailure;
      if (!hasStarted || (status === 'pending' && isRequester)) return null;
      return status === 'pending'
        ? { kind: 'conflict', message: 'The start date has come. Reject this request instead.' }
        : { kind: 'conflict', message: 'This reservation has started. Record the return instead.' };
    case 'return':
      if (status !== 'approved') return statusFailure;
      return hasStarted ? null : { kind: 'conflict', message: 'This reservation has not started. Cancel it instead.' };
  }
}

export function isOpenStatus(status: ReservationStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function describeStatus(status: ReservationStatus): string {
  return status === 'pending' ? 'This reservation is not approved yet.' : `This reservation is already ${status}.`;
}

/**
 * The dates of `reservation` after its job moves from `previousJobDates` to `nextJobDates`.
 * Both ends shift with the job's start, except that an end on or after the job's last day follows that day.
 */
export function getMovedDates(
  reservation: ReservationState,
  previousJobDates: DateRange,
  nextJobDates: DateRange,
  today: string,
): DateRange {
  const startOffset = countDaysBetween(previousJobDates.from, nextJobDates.from);
  const endOffset = countDaysBetween(previousJobDates.to, nextJobDates.to);
  const shiftedTo = addDaysToDate(reservation.to, reservation.to >= previousJobDates.to ? endOffset : startOffset);
  const isUnaffected = startOffset === 0 && shiftedTo === reservation.to;
  if (isUnaffected || shiftedTo < today) return { from: reservation.from, to: reservation.to };

  // An item that went out before today stays with its holder, so its start does not move.
  const isCheckedOut = reservation.status === 'approved' && reservation.from < today;
  if (isCheckedOut) return { from: reservation.from, to: shiftedTo };

  const from = getLaterDate(addDaysToDate(reservation.from, startOffset), today);
  return { from: from < shiftedTo ? from : shiftedTo, to: shiftedTo };
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}
