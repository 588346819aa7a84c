import { useLocalSearchParams } from 'expo-router';
import { NewClientPropertyScreen, PropertyFormScreen } from '@/components/properties/property-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewPropertyRoute() {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return (
    <RoleGuard requiredRole="admin">
      {clientId ? <NewClientPropertyScreen clientId={clientId} /> : <PropertyFormScreen />}
    </RoleGuard>
  );
}
