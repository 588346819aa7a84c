import { useLocalSearchParams } from 'expo-router';
import { TimesheetsScreen } from '@/components/timesheets/timesheets-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { parseDateParam } from '@/lib/hours/date-param';

export default function TimesheetsRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <TimesheetsScreen requestedDate={parseDateParam(date)} />
    </RoleGuard>
  );
}
