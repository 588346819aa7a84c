import { EmployeeFormScreen } from '@/components/employees/employee-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewEmployeeRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <EmployeeFormScreen />
    </RoleGuard>
  );
}
