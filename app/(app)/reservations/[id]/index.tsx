import { useLocalSearchParams } from 'expo-router';
import { ReservationDetailScreen } from '@/components/reservations/reservation-detail-screen';

export default function ReservationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReservationDetailScreen id={id} />;
}
