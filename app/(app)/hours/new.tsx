import { useLocalSearchParams } from 'expo-router';
import { TimeEntryFormScreen } from '@/components/hours/time-entry-form-screen';
import { parseDateParam } from '@/lib/hours/date-param';

export default function NewTimeEntryRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <TimeEntryFormScreen requestedDate={parseDateParam(date)} />;
}
