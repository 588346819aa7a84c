import { CompanyScreen } from '@/components/company/company-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function CompanyRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <CompanyScreen />
    </RoleGuard>
  );
}
