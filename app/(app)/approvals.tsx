import { ApprovalsScreen } from '@/components/approvals/approvals-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function ApprovalsRoute() {
  return (
    <RoleGuard requiredRole="manager">
      <ApprovalsScreen />
    </RoleGuard>
  );
}
