import { EquipmentFormScreen } from '@/components/equipment/equipment-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewEquipmentRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <EquipmentFormScreen />
    </RoleGuard>
  );
}
