import { useLocalSearchParams } from 'expo-router';
import { EditReservationScreen } from '@/components/reservations/reservation-form-screen';

export default function EditReservationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditReservationScreen id={id} />;
}
