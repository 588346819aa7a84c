import { useLocalSearchParams } from 'expo-router';
import { EditLegalEntityScreen } from '@/components/legal-entities/legal-entity-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditLegalEntityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="admin">
      <EditLegalEntityScreen id={id} />
    </RoleGuard>
  );
}
