import { useLocalSearchParams } from 'expo-router';
import { NewArticleScreen } from '@/components/articles/article-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function NewArticleRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return (
    <RoleGuard requiredRole="manager">
      <NewArticleScreen section={section} />
    </RoleGuard>
  );
}
