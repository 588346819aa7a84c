import { PlanningScreen } from '@/components/planning/planning-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function PlanningRoute() {
  return (
    <RoleGuard requiredRole="manager">
      <PlanningScreen />
    </RoleGuard>
  );
}
