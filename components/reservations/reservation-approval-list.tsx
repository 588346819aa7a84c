import { router } from 'expo-router';
import { useOpenReservations } from '@/hooks/reservations/use-reservations';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { groupRequestsByEquipment } from '@/lib/reservations/grouping';
import { joinDetails } from '@/lib/text';
import { CardBody } from '../equipment/card-body';
import { EquipmentListItem, openEquipment } from '../equipment/equipment-list-item';
import { QueryContent } from '../screens/query-content';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { EmptyView } from '../ui/empty-view';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { OfflineBanner } from '../ui/offline-banner';
import { Column } from '../ui/stack';
import { ReservationActions } from './reservation-actions';
import { ReviewNotice } from './review-notice';

/** The requests that the manager may review, on one card for each item. It does not scroll by itself. */
export function ReservationApprovalList() {
  const query = useOpenReservations({ reviewable: 'true' });
  return (
    <QueryContent query={query}>
      {(requests) => (
        <Column gap="md">
          <OfflineBanner query={query} />
          {requests.length === 0 && (
            <EmptyView
              icon="task-alt"
              tone="success"
              title="No reservations to review"
              message="You will be notified when your team asks for equipment."
            />
          )}
          {groupRequestsByEquipment(requests).map((group) => (
            <ListSection key={group.equipment.id}>
              <EquipmentListItem equipment={group.equipment} onPress={() => openEquipment(group.equipment.id)} />
              {group.requests.map((request) => (
                <RequestRow key={request.id} request={request} />
              ))}
            </ListSection>
          ))}
        </Column>
      )}
    </QueryContent>
  );
}

function RequestRow({ request }: { request: Schemas['Reservation'] }) {
  const { formatDateRange } = useFormatters();
  return (
    <>
      <ListItem
        leading={<EmployeeAvatar employee={request.requester} />}
        label={request.requester.name}
        description={joinDetails(formatDateRange(request), request.jobTitle)}
        onPress={() => router.push(`/reservations/${request.id}`)}
      />
      <CardBody>
        <ReviewNotice reservation={request} />
        <ReservationActions reservation={request} isCompact />
      </CardBody>
    </>
  );
}
