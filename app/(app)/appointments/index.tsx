import { AppointmentsScreen } from '@/components/appointments/appointments-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function AppointmentsRoute() {
  return (
    <RoleGuard requiredRole="sales">
      <AppointmentsScreen />
    </RoleGuard>
  );
}
