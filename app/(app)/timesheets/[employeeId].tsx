import { useLocalSearchParams } from 'expo-router';
import { TimesheetDetailScreen } from '@/components/timesheets/timesheet-detail-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { parseDateParam } from '@/lib/hours/date-param';

export default function TimesheetRoute() {
  const { employeeId, date } = useLocalSearchParams<{ employeeId: string; date?: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <TimesheetDetailScreen requestedDate={parseDateParam(date)} employeeId={employeeId} />
    </RoleGuard>
  );
}
