import { useLocalSearchParams } from 'expo-router';
import { EditMaintenanceRecordScreen } from '@/components/maintenance/maintenance-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditMaintenanceRecordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <EditMaintenanceRecordScreen id={id} />
    </RoleGuard>
  );
}
