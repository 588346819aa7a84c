import { useLocalSearchParams } from 'expo-router';
import { AppointmentScreen } from '@/components/appointments/appointment-screen';

/** Open to every role, because a field employee can attend a meeting. */
export default function AppointmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AppointmentScreen id={id} />;
}
