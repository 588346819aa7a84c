import type { Schemas } from '../api/types';

type Reservation = Schemas['Reservation'];

const OPEN_PHASES = ['overdue', 'current', 'pending', 'upcoming'] as const;

export type OpenPhase = (typeof OPEN_PHASES)[number];

export interface RequestGroup {
  /** The id of the item. */
  id: string;
  equipment: Reservation['equipment'];
  requests: Reservation[];
}

/** For a pending or approved reservation. */
export function getOpenPhase({ status, from, isOverdue }: Reservation, today: string): OpenPhase {
  if (status === 'pending') return 'pending';
  if (isOverdue) return 'overdue';
  return from <= today ? 'current' : 'upcoming';
}

/** Sorts by phase, the most pressing first, and then by start date. */
export function sortOpenReservations(reservations: readonly Reservation[], today: string): Reservation[] {
  const getRank = (reservation: Reservation) => OPEN_PHASES.indexOf(getOpenPhase(reservation, today));
  return [...reservations].sort((left, right) => getRank(left) - getRank(right) || compareStarts(left, right));
}

/** Puts the requests for one item together, so that competing ones are decided side by side. Earliest start first. */
export function groupRequestsByEquipment(requests: readonly Reservation[]): RequestGroup[] {
  const groupsById = new Map<string, RequestGroup>();
  for (const request of [...requests].sort(compareStarts)) {
    const { equipmentId: id, equipment } = request;
    const group = groupsById.get(id) ?? { id, equipment, requests: [] };
    group.requests.push(request);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

function compareStarts(left: Reservation, right: Reservation): number {
  return left.from.localeCompare(right.from) || left.createdAt.localeCompare(right.createdAt);
}
