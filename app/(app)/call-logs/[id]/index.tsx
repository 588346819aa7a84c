import { useLocalSearchParams } from 'expo-router';
import { CallLogScreen } from '@/components/call-logs/call-log-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function CallLogRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="sales">
      <CallLogScreen id={id} />
    </RoleGuard>
  );
}
