import { useLocalSearchParams } from 'expo-router';
import { NewReservationScreen } from '@/components/reservations/reservation-form-screen';

export default function NewReservationRoute() {
  const { equipmentId, jobId } = useLocalSearchParams<{ equipmentId: string; jobId?: string }>();
  return <NewReservationScreen equipmentId={equipmentId} jobId={jobId} />;
}
