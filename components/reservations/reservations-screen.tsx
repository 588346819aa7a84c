import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useHasRole } from '@/hooks/auth/use-account';
import { useClosedReservations, useOpenReservations } from '@/hooks/reservations/use-reservations';
import { useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { getOpenPhase, sortOpenReservations, type OpenPhase } from '@/lib/reservations/grouping';
import { joinDetails } from '@/lib/text';
import { CardBody } from '../equipment/card-body';
import { ListScreen } from '../screens/list-screen';
import { ListSection } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';
import { listButtonActions, ReservationActions } from './reservation-actions';
import { ReservationListItem } from './reservation-list-item';
import { ReviewNotice } from './review-notice';

const SEGMENT_LABELS = { current: 'Current', history: 'History', team: 'Team' };

type Segment = keyof typeof SEGMENT_LABELS;

const PHASE_TITLES: Record<OpenPhase, string> = {
  overdue: 'Overdue',
  current: 'In use',
  pending: 'Waiting for approval',
  upcoming: 'Coming up',
};

const RESERVE_ACTION = { label: 'Browse equipment', onPress: () => router.dismissTo('/equipment') };

export function ReservationsScreen() {
  const [segment, setSegment] = useState<Segment>('current');
  const isManager = useHasRole('manager');
  const employeeId = useAccount().profile.id;
  const options = toOptions(SEGMENT_LABELS).filter(({ value }) => isManager || value !== 'team');
  const header = (
    <SegmentSelector<Segment> label="Reservations" options={options} value={segment} onChange={setSegment} />
  );

  if (segment === 'history') return <ClosedReservations header={header} requesterId={employeeId} />;
  return <OpenReservations header={header} requesterId={segment === 'team' ? undefined : employeeId} />;
}

/** Without `requesterId`, it lists the whole team's. */
function OpenReservations({ header, requesterId }: { header: ReactNode; requesterId?: string }) {
  const today = useToday();
  const query = useOpenReservations({ requesterId });
  return (
    <ListScreen
      title={requesterId ? 'My reservations' : 'Team reservations'}
      header={header}
      query={{ ...query, data: query.data && sortOpenReservations(query.data, today) }}
      layout="cards"
      getSectionTitle={(reservation) => PHASE_TITLES[getOpenPhase(reservation, today)]}
      empty={{
        icon: 'event-available',
        title: 'Nothing reserved',
        message: requesterId
          ? 'Choose an item in the catalog to reserve it.'
          : 'Your team’s reservations show up here.',
        action: RESERVE_ACTION,
      }}
      renderItem={(reservation) => <OpenReservationCard reservation={reservation} showsRequester={!requesterId} />}
    />
  );
}

function OpenReservationCard(props: { reservation: Schemas['Reservation']; showsRequester: boolean }) {
  const { reservation, showsRequester } = props;
  const detail = joinDetails(showsRequester && reservation.requester.name, reservation.jobTitle);
  return (
    <ListSection>
      <>
        <ReservationListItem reservation={reservation} detail={detail} />
        {listButtonActions(reservation).length > 0 && (
          <CardBody>
            <ReviewNotice reservation={reservation} />
            <ReservationActions reservation={reservation} isCompact />
          </CardBody>
        )}
      </>
    </ListSection>
  );
}

function ClosedReservations({ header, requesterId }: { header: ReactNode; requesterId: string }) {
  return (
    <ListScreen
      title="My reservations"
      header={header}
      query={useClosedReservations(requesterId)}
      empty={{
        icon: 'history',
        title: 'No history yet',
        message: 'Returned, rejected and cancelled reservations are kept here.',
        action: RESERVE_ACTION,
      }}
      renderItem={(reservation) => (
        <ReservationListItem
          reservation={reservation}
          detail={reservation.reason ?? reservation.jobTitle ?? undefined}
        />
      )}
    />
  );
}
