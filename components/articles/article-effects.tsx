export function ArticleEffects() {
  return null;
}
