import { useLocalSearchParams } from 'expo-router';
import { PayrollExportScreen } from '@/components/timesheets/payroll-export-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { parseDateParam } from '@/lib/hours/date-param';

export default function PayrollExportRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <PayrollExportScreen requestedDate={parseDateParam(date)} />
    </RoleGuard>
  );
}
