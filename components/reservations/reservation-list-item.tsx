import { router } from 'expo-router';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { EquipmentListItem } from '../equipment/equipment-list-item';
import { ConditionTag } from '../equipment/equipment-tags';
import { StatusTag } from '../ui/status-tag';

type AnyReservation = Schemas['Reservation'] | Schemas['ReservationSummary'];

interface ReservationListItemProps {
  reservation: AnyReservation;
  /** A line under the reference and dates. */
  detail?: string;
  /** Replaces opening the reservation. */
  onPress?(): void;
}

export function ReservationListItem({ reservation, detail, onPress }: ReservationListItemProps) {
  const { formatDateRange } = useFormatters();
  return (
    <EquipmentListItem
      equipment={reservation.equipment}
      description={joinDetails(formatDateRange(reservation), reservation.equipment.reference)}
      detail={detail}
      tags={<ReservationTags reservation={reservation} />}
      onPress={onPress ?? (() => router.push(`/reservations/${reservation.id}`))}
    />
  );
}

/** An open reservation also shows that its item cannot be used. */
export function ReservationTags({ reservation: { status, isOverdue, equipment } }: { reservation: AnyReservation }) {
  return (
    <>
      <StatusTag status={isOverdue ? 'overdue' : status} />
      {(status === 'pending' || status === 'approved') && <ConditionTag equipment={equipment} />}
    </>
  );
}
