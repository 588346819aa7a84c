import { useLocalSearchParams } from 'expo-router';
import { EditJobScreen } from '@/components/jobs/edit-job-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditJobRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <EditJobScreen id={id} />
    </RoleGuard>
  );
}
