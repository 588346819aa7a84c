import { useArticleSync } from '@/hooks/articles/use-articles';

export function ArticleEffects() {
  useArticleSync();
  return null;
}
