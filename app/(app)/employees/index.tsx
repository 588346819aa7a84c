import { EmployeesScreen } from '@/components/employees/employees-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EmployeesRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <EmployeesScreen />
    </RoleGuard>
  );
}
