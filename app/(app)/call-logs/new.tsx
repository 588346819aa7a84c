import { useLocalSearchParams } from 'expo-router';
import { NewCallLogScreen } from '@/components/call-logs/call-log-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { callLogPrefillSchema } from '@/lib/call-logs/call-log-form';

export default function NewCallLogRoute() {
  const prefill = callLogPrefillSchema.parse(useLocalSearchParams());
  return (
    <RoleGuard requiredRole="sales">
      <NewCallLogScreen {...prefill} />
    </RoleGuard>
  );
}
