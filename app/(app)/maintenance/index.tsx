import { MaintenanceScreen } from '@/components/maintenance/maintenance-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function MaintenanceRoute() {
  return (
    <RoleGuard requiredRole="manager">
      <MaintenanceScreen />
    </RoleGuard>
  );
}
