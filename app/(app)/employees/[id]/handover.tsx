import { useLocalSearchParams } from 'expo-router';
import { HandoverScreen } from '@/components/employees/handover-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function HandoverRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <HandoverScreen employeeId={id} />
    </RoleGuard>
  );
}
