import { router } from 'expo-router';
import { useJobEquipment } from '@/hooks/reservations/use-reservations';
import type { Schemas } from '@/lib/api/types';
import { ReservationListItem } from '../reservations/reservation-list-item';
import { QueryContent } from '../screens/query-content';
import { AppButton } from '../ui/app-button';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Column } from '../ui/stack';
import { openEquipment } from './equipment-list-item';

export function JobEquipmentSection({ job }: { job: Pick<Schemas['Job'], 'id' | 'status'> }) {
  const query = useJobEquipment(job.id);
  const isJobOpen = job.status === 'planned' || job.status === 'in_progress';
  if (!isJobOpen && !query.data?.length) return null;

  return (
    <Column gap="sm">
      <SectionLabel>Equipment</SectionLabel>
      <Column gap="md">
        <QueryContent query={query} skeletonRowCount={1}>
          {(reservations) => (
            <ListSection>
              {reservations.map((reservation) => (
                <ReservationListItem
                  key={reservation.id}
                  reservation={reservation}
                  onPress={reservation.isReadable ? undefined : () => openEquipment(reservation.equipmentId)}
                />
              ))}
            </ListSection>
          )}
        </QueryContent>
        {isJobOpen && (
          <AppButton
            label="Reserve equipment"
            icon="add"
            variant="secondary"
            onPress={() => router.push({ pathname: '/equipment', params: { jobId: job.id } })}
          />
        )}
      </Column>
    </Column>
  );
}
