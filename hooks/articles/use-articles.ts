import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/lib/api/types';
import type { ArticleSummary } from '@/lib/articles/library-files';
import { sortArticles } from '@/lib/articles/sections';
import { api } from '@/stores/api';
import { readArticleBody, syncArticles, useArticleStore } from '@/stores/article-store';
import { usePagedQuery } from '../api/use-paged-query';
import { useAccount } from '../auth/use-account';

const SYNC_INTERVAL_MS = 15 * 60_000;
const SYNC_RETRY_INTERVAL_MS = 60_000;
const CONFIRMATION_PAGE_SIZE = 50;

/** Keeps the offline copy current: on start, foreground and reconnect, and whenever `articles` is invalidated. */
export function useArticleSync() {
  const { role } = useAccount().profile;
  return useQuery({
    queryKey: ['articles', 'sync', role],
    queryFn: ({ signal }) => syncArticles(role, signal).then(() => null),
    // An invalidation restarts a running fetch only if the query has data, and the first sync can take minutes.
    initialData: null,
    initialDataUpdatedAt: 0,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.error ? SYNC_RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
  });
}

/** Every article of the offline copy, sorted, in the shape of a query result. */
export function useArticles() {
  const { error, refetch } = useArticleSync();
  const index = useArticleStore((state) => state.index);
  const hasContent = index !== null && (index.syncedAt > 0 || index.articles.length > 0);
  return {
    data: hasContent ? sortArticles(index.articles) : undefined,
    dataUpdatedAt: index?.syncedAt ?? 0,
    error,
    refetch,
  };
}

/** Reads the offline copy, and asks the server only for an article that the copy lacks. */
export function useArticle(id: string) {
  const sync = useArticleSync();
  const index = useArticleStore((state) => state.index);
  const summary = index?.articles.find((article) => article.id === id);
  const query = useQuery({
    queryKey: ['articles', 'detail', id, summary],
    queryFn: () => (summary ? readStoredArticle(summary) : fetchArticle(id)),
    enabled: index !== null,
    placeholderData: keepPreviousData,
  });
  if (!index || !summary || query.error) return query;
  return { data: query.data, dataUpdatedAt: index.syncedAt, error: sync.error, refetch: sync.refetch };
}

/** The server's current version, so that an edit never starts from an outdated copy. */
export function useEditableArticle(id: string) {
  return useQuery({ queryKey: ['articles', 'editable', id], queryFn: () => fetchArticle(id), gcTime: 0 });
}

/** The active employees, those who have not confirmed first, and their counts. Every visit reloads both. */
export function useArticleConfirmations(id: string) {
  const list = usePagedQuery({
    queryKey: ['articles', 'confirmations', id],
    fetchPage: (cursor) =>
      api.get('/articles/{id}/confirmations', {
        path: { id },
        query: { unconfirmedFirst: 'true', limit: CONFIRMATION_PAGE_SIZE, cursor },
      }),
    staleTime: 0,
  });
  const summary = useQuery({
    queryKey: ['articles', 'confirmation-summary', id],
    queryFn: () => api.get('/articles/{id}/confirmation-summary', { path: { id } }),
    staleTime: 0,
  });
  return {
    query: {
      ...list,
      data: list.data && omitOutdatedRows(list.data),
      refetch: () => Promise.all([list.refetch(), summary.refetch()]),
    },
    summary: summary.data,
  };
}

/** An employee who confirms between two page requests is on both pages. The later row is current. */
function omitOutdatedRows(rows: Schemas['ArticleConfirmation'][]) {
  const lastRowsById = new Map(rows.map((row) => [row.id, row]));
  return rows.filter((row) => lastRowsById.get(row.id) === row);
}

export function useStoredImageUri(mediaUrl: string | undefined): string | undefined {
  return useArticleStore((state) => mediaUrl && state.imageUris[mediaUrl]);
}

function fetchArticle(id: string) {
  return api.get('/articles/{id}', { path: { id } });
}

function readStoredArticle(summary: ArticleSummary) {
  return readArticleBody(summary).then(
    (body) => ({ ...summary, body }),
    () => fetchArticle(summary.id),
  );
}
