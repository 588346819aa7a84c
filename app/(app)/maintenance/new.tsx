import { useLocalSearchParams } from 'expo-router';
import { NewMaintenanceRecordScreen } from '@/components/maintenance/maintenance-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewMaintenanceRecordRoute() {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <NewMaintenanceRecordScreen equipmentId={equipmentId} />
    </RoleGuard>
  );
}
