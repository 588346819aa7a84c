import { useLocalSearchParams } from 'expo-router';
import { EditCallLogScreen } from '@/components/call-logs/call-log-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditCallLogRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="sales">
      <EditCallLogScreen id={id} />
    </RoleGuard>
  );
}
