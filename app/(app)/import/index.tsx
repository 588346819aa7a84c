import { ImportMenuScreen } from '@/components/imports/import-menu-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function ImportMenuRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <ImportMenuScreen />
    </RoleGuard>
  );
}
