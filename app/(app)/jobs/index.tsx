import { JobsScreen } from '@/components/jobs/jobs-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function JobsRoute() {
  return (
    <RoleGuard requiredRole="manager">
      <JobsScreen />
    </RoleGuard>
  );
}
