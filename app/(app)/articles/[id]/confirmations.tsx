import { useLocalSearchParams } from 'expo-router';
import { ConfirmationsScreen } from '@/components/articles/confirmations-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function ConfirmationsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <ConfirmationsScreen id={id} />
    </RoleGuard>
  );
}
