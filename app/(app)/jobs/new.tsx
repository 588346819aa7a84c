import { useLocalSearchParams } from 'expo-router';
import { NewJobScreen, type NewJobParams } from '@/components/jobs/new-job-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewJobRoute() {
  const params = useLocalSearchParams<NewJobParams>();
  return (
    <RoleGuard requiredRole="manager">
      <NewJobScreen {...params} />
    </RoleGuard>
  );
}
