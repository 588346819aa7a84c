import { ExportScreen } from '@/components/appointments/export-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function AppointmentExportRoute() {
  return (
    <RoleGuard requiredRole="sales">
      <ExportScreen />
    </RoleGuard>
  );
}
