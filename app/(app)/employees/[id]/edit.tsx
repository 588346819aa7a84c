import { useLocalSearchParams } from 'expo-router';
import { EditEmployeeScreen } from '@/components/employees/employee-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditEmployeeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <EditEmployeeScreen id={id} />
    </RoleGuard>
  );
}
