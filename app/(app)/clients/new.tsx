import { ClientFormScreen } from '@/components/clients/client-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewClientRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <ClientFormScreen />
    </RoleGuard>
  );
}
