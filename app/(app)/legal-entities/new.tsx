import { LegalEntityFormScreen } from '@/components/legal-entities/legal-entity-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewLegalEntityRoute() {
  return (
    <RoleGuard requiredRole="admin">
      <LegalEntityFormScreen />
    </RoleGuard>
  );
}
