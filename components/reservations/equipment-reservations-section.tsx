import { router } from 'expo-router';
import { useOpenReservations } from '@/hooks/reservations/use-reservations';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { sortOpenReservations } from '@/lib/reservations/grouping';
import { joinDetails } from '@/lib/text';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { StatusTag } from '../ui/status-tag';

/** The item's open reservations that the employee may see, except the one of its current holder. */
export function EquipmentReservationsSection({ equipment }: { equipment: Schemas['Equipment'] }) {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const { data = [] } = useOpenReservations({ equipmentId: equipment.id });
  const reservations = data.filter(({ status, to }) => status === 'pending' || to !== equipment.reservedUntil);
  return (
    <ListSection title="Reservations">
      {sortOpenReservations(reservations, today).map((reservation) => (
        <ListItem
          key={reservation.id}
          label={formatDateRange(reservation)}
          description={joinDetails(reservation.requester.name, reservation.jobTitle)}
          trailing={<StatusTag status={reservation.isOverdue ? 'overdue' : reservation.status} />}
          onPress={() => router.push(`/reservations/${reservation.id}`)}
        />
      ))}
    </ListSection>
  );
}
