import { router } from 'expo-router';
import { useOpenReservations } from '@/hooks/reservations/use-reservations';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { groupRequestsByEquipment, type RequestGroup } from '@/lib/reservations/grouping';
import { joinDetails } from '@/lib/text';
import { CardBody } from '../equipment/card-body';
import { EquipmentListItem, openEquipment } from '../equipment/equipment-list-item';
import { QueryList, type QueryListProps } from '../screens/query-list';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ReservationActions } from './reservation-actions';
import { ReviewNotice } from './review-notice';

/** The requests that the manager may review, on one card for each item. */
export function ReservationApprovalList(props: Pick<QueryListProps<RequestGroup>, 'header' | 'bottomPadding'>) {
  const query = useOpenReservations({ reviewable: 'true' });
  return (
    <QueryList
      {...props}
      query={{ ...query, data: query.data && groupRequestsByEquipment(query.data) }}
      layout="cards"
      empty={{
        icon: 'task-alt',
        tone: 'success',
        title: 'No reservations to review',
        message: 'You will be notified when your team asks for equipment.',
      }}
      renderItem={({ id, equipment, requests }) => (
        <ListSection>
          <EquipmentListItem equipment={equipment} onPress={() => openEquipment(id)} />
          {requests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </ListSection>
      )}
    />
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
