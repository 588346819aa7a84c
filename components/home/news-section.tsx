import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { ArticlePreviewItem } from '../articles/article-items';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

export function NewsSection({ news }: { news: Schemas['ArticlePreview'][] }) {
  if (news.length === 0) return null;
  return (
    <ListSection title="Latest news">
      {news.map((article) => (
        <ArticlePreviewItem key={article.id} article={article} section="news" />
      ))}
      <ListItem label="All news and processes" color="accent" onPress={() => router.push('/articles')} />
    </ListSection>
  );
}
