import { useLocalSearchParams } from 'expo-router';
import { EditPropertyScreen } from '@/components/properties/property-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditPropertyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <EditPropertyScreen id={id} />
    </RoleGuard>
  );
}
