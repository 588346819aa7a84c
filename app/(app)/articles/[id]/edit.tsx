import { useLocalSearchParams } from 'expo-router';
import { EditArticleScreen } from '@/components/articles/article-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <EditArticleScreen id={id} />
    </RoleGuard>
  );
}
