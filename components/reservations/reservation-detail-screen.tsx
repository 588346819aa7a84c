import { router } from 'expo-router';
import { useReservation } from '@/hooks/reservations/use-reservations';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { formatDayCount } from '@/lib/reservations/dates';
import { EquipmentListItem, openEquipment } from '../equipment/equipment-list-item';
import { UnavailabilityNotice } from '../equipment/unavailability-notice';
import { DetailScreen } from '../screens/detail-screen';
import { AppButton } from '../ui/app-button';
import { TextCard } from '../ui/card';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { ReservationActions } from './reservation-actions';
import { ReservationTags } from './reservation-list-item';
import { ReviewNotice } from './review-notice';

const REVIEWER_LABELS: Record<Schemas['ReservationStatus'], string> = {
  pending: 'Reviewed by',
  approved: 'Approved by',
  returned: 'Approved by',
  rejected: 'Rejected by',
  cancelled: 'Cancelled by',
};

export function ReservationDetailScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useReservation(id)}
      getChrome={({ allowedActions }) => ({
        title: 'Reservation',
        headerRight: allowedActions.includes('edit') && (
          <AppButton variant="text" label="Edit" onPress={() => router.push(`/reservations/${id}/edit`)} />
        ),
      })}
    >
      {(reservation) => <ReservationContent reservation={reservation} />}
    </DetailScreen>
  );
}

function ReservationContent({ reservation }: { reservation: Schemas['Reservation'] }) {
  const { formatDate, formatInstant } = useFormatters();
  const { equipment, status, jobId, jobTitle, reviewerName, reason } = reservation;
  return (
    <>
      <Row gap="xs" canWrap>
        <ReservationTags reservation={reservation} />
      </Row>
      <ListSection>
        <EquipmentListItem equipment={equipment} onPress={() => openEquipment(equipment.id)} />
      </ListSection>
      {reservation.isOverdue && (
        <Notice tone="danger">{`It was due back on ${formatDate(reservation.to, 'long')}.`}</Notice>
      )}
      {status === 'approved' && <UnavailabilityNotice equipment={equipment} />}
      <ReviewNotice reservation={reservation} />
      {reason !== null && <TextCard label="Reason" text={reason} />}
      <ListSection>
        <ListItem icon="event" label="From" value={formatDate(reservation.from)} />
        <ListItem
          icon="event-available"
          label="To"
          value={`${formatDate(reservation.to)} · ${formatDayCount(reservation)}`}
        />
        {jobTitle !== null && (
          <ListItem icon="roofing" label="Job" value={jobTitle} onPress={() => router.push(`/jobs/${jobId}`)} />
        )}
      </ListSection>
      <ListSection>
        <ListItem icon="person" label="Requested by" value={reservation.requester.name} />
        <ListItem icon="schedule" label="Sent" value={formatInstant(reservation.createdAt)} />
        {reviewerName !== null && <ListItem icon="how-to-reg" label={REVIEWER_LABELS[status]} value={reviewerName} />}
      </ListSection>
      <ReservationActions reservation={reservation} />
    </>
  );
}
