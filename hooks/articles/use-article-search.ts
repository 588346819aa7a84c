import { useQuery } from '@tanstack/react-query';
import { getBodyName, type ArticleSummary } from '@/lib/articles/library-files';
import { normalizeText } from '@/lib/search';
import { readArticleBody } from '@/stores/article-store';
import { useDebouncedValue } from '../use-debounced-value';
import { useLocalSearch } from '../use-local-search';

/** Each file read is a round trip to native code, so reads overlap. The limit bounds the open files. */
const READ_BATCH_SIZE = 50;

function getSummaryTexts({ title, phone, email }: ArticleSummary) {
  return [title, phone, email];
}

/** Matches titles and contact details, tolerating a typo, and whole bodies word for word. It keeps the order of `articles`. */
export function useArticleSearch(articles: ArticleSummary[] | undefined, searchText: string) {
  const query = normalizeText(useDebouncedValue(searchText)).trim();
  const isSearching = query !== '';
  const summaryMatches = new Set(useLocalSearch(articles, getSummaryTexts, searchText));
  // Bodies can total megabytes, so they are in memory only during a search. They load from its first key, not after the debounce.
  const needsBodies = searchText !== '';
  const { data: bodiesById, isLoading } = useQuery({
    queryKey: ['articles', 'search-texts', needsBodies && articles?.map(getBodyName).join()],
    queryFn: () => readNormalizedBodies(articles ?? []),
    enabled: needsBodies,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!isSearching) return { isSearching, matches: articles };

  const words = query.split(/\s+/);
  const matches = articles?.filter(
    (article) => summaryMatches.has(article) || words.every((word) => bodiesById?.[article.id]?.includes(word)),
  );
  return { isSearching, matches: isLoading && matches?.length === 0 ? undefined : matches };
}

async function readNormalizedBodies(articles: ArticleSummary[]): Promise<Record<string, string>> {
  const bodiesById: Record<string, string> = {};
  async function readBody(article: ArticleSummary): Promise<void> {
    bodiesById[article.id] = normalizeText(await readArticleBody(article).catch(() => ''));
  }
  for (let offset = 0; offset < articles.length; offset += READ_BATCH_SIZE)
    await Promise.all(articles.slice(offset, offset + READ_BATCH_SIZE).map(readBody));
  return bodiesById;
}
