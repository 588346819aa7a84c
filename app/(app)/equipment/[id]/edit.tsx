import { useLocalSearchParams } from 'expo-router';
import { EditEquipmentScreen } from '@/components/equipment/equipment-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditEquipmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <EditEquipmentScreen id={id} />
    </RoleGuard>
  );
}
