import { CallLogsScreen } from '@/components/call-logs/call-logs-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function CallLogsRoute() {
  return (
    <RoleGuard requiredRole="sales">
      <CallLogsScreen />
    </RoleGuard>
  );
}
