import { useLocalSearchParams } from 'expo-router';
import { ArticleScreen } from '@/components/articles/article-screen';

export default function ArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArticleScreen key={id} id={id} />;
}
