import { router } from 'expo-router';
import { useEquipment } from '@/hooks/equipment/use-equipment';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { OpenIncidentsSection } from '../incidents/open-incidents-section';
import { MaintenanceSection } from '../maintenance/maintenance-section';
import { BookingCalendar } from '../reservations/booking-calendar';
import { EquipmentReservationsSection } from '../reservations/equipment-reservations-section';
import { DetailScreen } from '../screens/detail-screen';
import { AppButton } from '../ui/app-button';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Column, Row } from '../ui/stack';
import { EquipmentMenu } from './equipment-menu';
import { EquipmentPhoto } from './equipment-photo';
import { EquipmentTags } from './equipment-tags';
import { UnavailabilityNotice } from './unavailability-notice';

type EquipmentDetail = Schemas['EquipmentDetail'];

export function EquipmentDetailScreen({ id, jobId }: { id: string; jobId?: string }) {
  return (
    <DetailScreen
      query={useEquipment(id)}
      relatedResources={['reservations', 'incidents', 'maintenanceRecords']}
      getChrome={(equipment) => ({
        title: equipment.name,
        subtitle: joinDetails(equipment.reference, equipment.category),
        headerRight: <EquipmentMenu equipment={equipment} />,
      })}
    >
      {(equipment) => (
        <>
          <Row gap="xs" canWrap>
            <EquipmentTags equipment={equipment} />
          </Row>
          {equipment.photoUrl !== null && <EquipmentPhoto url={equipment.photoUrl} />}
          <UnavailabilityNotice equipment={equipment} />
          <MainActions equipment={equipment} jobId={jobId} />
          <CurrentHolder equipment={equipment} />
          <EquipmentReservationsSection equipment={equipment} />
          {equipment.openIncidentCount > 0 && <OpenIncidentsSection equipmentId={id} />}
          {!equipment.archived && (
            <Column gap="sm">
              <SectionLabel>Booked dates</SectionLabel>
              <BookingCalendar bookings={equipment.bookings} />
            </Column>
          )}
          <MaintenanceSection equipment={equipment} />
        </>
      )}
    </DetailScreen>
  );
}

function MainActions({ equipment: { id, allowedActions }, jobId }: { equipment: EquipmentDetail; jobId?: string }) {
  const params = { equipmentId: id };
  return (
    <Row canWrap>
      <AppButton
        label="Reserve"
        icon="event-available"
        isFlexible
        isDisabled={!allowedActions.includes('reserve')}
        onPress={() => router.push({ pathname: '/reservations/new', params: { ...params, ...(jobId && { jobId }) } })}
      />
      {allowedActions.includes('report_incident') && (
        <AppButton
          label="Report incident"
          icon="report-problem"
          variant="secondary"
          isFlexible
          onPress={() => router.push({ pathname: '/incidents/new', params })}
        />
      )}
    </Row>
  );
}

/** The server names the holder only to them, their managers and administrators. */
function CurrentHolder({ equipment: { reservedUntil, bookings } }: { equipment: EquipmentDetail }) {
  const [today, { formatDate }] = [useToday(), useFormatters()];
  if (!reservedUntil) return null;
  const { requester, reservationId } = bookings.find(({ to }) => to === reservedUntil) ?? {};
  const endText = formatDate(reservedUntil, 'long');
  const isOverdue = reservedUntil < today;
  return (
    <ListSection>
      {requester ? (
        <ListItem
          leading={<EmployeeAvatar employee={requester} />}
          label={`With ${requester.name}`}
          description={isOverdue ? `Was due back on ${endText}` : `Until ${endText}`}
          onPress={() => router.push(`/reservations/${reservationId}`)}
        />
      ) : (
        <ListItem icon="event" label={isOverdue ? `Was due back on ${endText}` : `Reserved until ${endText}`} />
      )}
    </ListSection>
  );
}
