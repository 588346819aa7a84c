import { useLocalSearchParams } from 'expo-router';
import { EditClientScreen } from '@/components/clients/client-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <EditClientScreen id={id} />
    </RoleGuard>
  );
}
