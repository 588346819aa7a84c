import type { DateRange } from '../../time/calendar.ts';
import { isEquipmentUsable } from '../equipment/availability.ts';
import type { Plan, PlannedEquipment, PlannedJob, PlannedReservation } from './plan.ts';
import type { EquipmentConflict } from './schemas.ts';

/** An equipment conflict before `addReplacements`. */
export interface DetectedEquipmentConflict extends Omit<EquipmentConflict, 'replacement'> {
  equipment: PlannedEquipment;
  reservation: PlannedReservation;
}

/** `jobReservations` replaces the stored reservations of `job`, so that a move can be checked before it is made. */
export function findEquipmentConflicts(
  plan: Plan,
  job: PlannedJob,
  jobReservations: PlannedReservation[],
): DetectedEquipmentConflict[] {
  return jobReservations.flatMap((reservation) => {
    const equipment = plan.equipmentById.get(reservation.equipmentId);
    if (!equipment || reservation.to < plan.today) return [];
    const problem = findProblem(
      plan.today,
      equipment,
      reservation,
      listOtherReservations(plan, reservation, jobReservations),
    );
    if (!problem) return [];
    return {
      id: `equipment:${reservation.id}`,
      kind: 'equipment',
      jobId: job.id,
      job,
      reservationId: reservation.id,
      equipment,
      problem,
      reservation,
    };
  });
}

/** Whether each item could be approved for `jobReservations` without blocking any other request. */
export function isEquipmentFree(plan: Plan, jobReservations: PlannedReservation[]): boolean {
  return jobReservations.every((reservation) => {
    const equipment = plan.equipmentById.get(reservation.equipmentId);
    if (!equipment || reservation.to < plan.today) return true;
    return isItemFree(plan.today, equipment, reservation, listOtherReservations(plan, reservation, jobReservations));
  });
}

function listOtherReservations(plan: Plan, reservation: PlannedReservation, jobReservations: PlannedReservation[]) {
  const { id, equipmentId, jobId } = reservation;
  return [
    ...(plan.reservationsByEquipmentId.get(equipmentId) ?? []).filter((other) => other.jobId !== jobId),
    ...jobReservations.filter((other) => other.equipmentId === equipmentId && other.id !== id),
  ];
}

function findProblem(
  today: string,
  equipment: PlannedEquipment,
  reservation: PlannedReservation,
  otherReservations: PlannedReservation[],
): EquipmentConflict['problem'] | null {
  if (!isEquipmentUsable(equipment)) return equipment.condition === 'in_service' ? 'archived' : equipment.condition;
  const bookings = otherReservations.filter(({ status }) => status === 'approved');
  if (bookings.some((booking) => areDatesOverlapping(booking, reservation))) return 'booked';
  if (bookings.some(({ to, jobId }) => to < today && jobId !== reservation.jobId)) return 'overdue';
  return null;
}

export function isItemFree(
  today: string,
  equipment: PlannedEquipment,
  reservation: PlannedReservation,
  otherReservations: PlannedReservation[],
): boolean {
  return (
    !otherReservations.some((other) => areDatesOverlapping(other, reservation)) &&
    findProblem(today, equipment, reservation, otherReservations) === null
  );
}

function areDatesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}
