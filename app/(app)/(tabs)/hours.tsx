import { useLocalSearchParams } from 'expo-router';
import { HoursScreen } from '@/components/hours/hours-screen';
import { parseDateParam } from '@/lib/hours/date-param';

export default function HoursRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <HoursScreen requestedDate={parseDateParam(date)} />;
}
