import Constants from 'expo-constants';
import { create } from 'zustand';
import type { Schemas } from '@/lib/api/types';
import {
  getBodyName,
  readImageUris,
  readIndex,
  writeBody,
  writeIndex,
  type ArticleSummary,
  type LibraryIndex,
} from '@/lib/articles/library-files';
import { syncLibrary } from '@/lib/articles/sync';
import type { Role } from '@/lib/auth/roles';
import { getAppServices } from '@/services/app-services';
import { api } from './api';
import { sessionEnds } from './session-store';

interface ArticleState {
  /** Null until the stored index has been read. */
  index: LibraryIndex | null;
  /** The stored images, by media URL. */
  imageUris: Record<string, string | undefined>;
}

export const useArticleStore = create<ArticleState>(() => ({ index: null, imageUris: {} }));

sessionEnds.subscribe(() => useArticleStore.setState(useArticleStore.getInitialState()));

/** Loads the offline copy if needed, then updates it from the server. */
export async function syncArticles(role: Role, signal: AbortSignal): Promise<void> {
  const { fileStorage } = getAppServices();
  let { index } = useArticleStore.getState();
  if (!index) {
    index = await readIndex(fileStorage);
    const imageUris = await readImageUris(fileStorage);
    if (signal.aborted) return;
    useArticleStore.setState({ index, imageUris });
  }
  await syncLibrary(index, {
    api,
    fileStorage,
    signal,
    variant: `${role} ${Constants.expoConfig?.version}`,
    getNow: Date.now,
    onIndex: (newIndex) => useArticleStore.setState({ index: newIndex }),
    onImage: (mediaUrl, uri) =>
      useArticleStore.setState(({ imageUris }) => ({ imageUris: { ...imageUris, [mediaUrl]: uri } })),
  });
}

export function readArticleBody(article: ArticleSummary): Promise<string> {
  return getAppServices().fileStorage.readText(getBodyName(article));
}

/** Stores the response of a write, so that screens show it without waiting for the next sync. */
export async function storeArticle(article: Schemas['Article']): Promise<Schemas['Article']> {
  await replaceIndexEntry(article.id, [await writeBody(getAppServices().fileStorage, article)]);
  return article;
}

export function removeArticle(id: string): Promise<void> {
  return replaceIndexEntry(id, []);
}

async function replaceIndexEntry(id: string, replacements: ArticleSummary[]): Promise<void> {
  const { index } = useArticleStore.getState();
  if (!index) return;
  const newIndex = { ...index, articles: [...replacements, ...index.articles.filter((article) => article.id !== id)] };
  useArticleStore.setState({ index: newIndex });
  await writeIndex(getAppServices().fileStorage, newIndex);
}
