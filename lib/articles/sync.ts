import type { ApiClient } from '../api/client';
import { ApiError, hasErrorStatus } from '../api/errors';
import { fetchAllPages } from '../api/pagination';
import type { Schemas } from '../api/types';
import type { FileStorage } from '../storage/types';
import {
  BODY_DIRECTORY,
  getBodyName,
  getImageName,
  IMAGE_DIRECTORY,
  writeBody,
  writeIndex,
  type ArticleSummary,
  type LibraryIndex,
} from './library-files';

/** Small enough to arrive within the request timeout on a weak signal. */
const BATCH_SIZE = 10;
const MANIFEST_PAGE_SIZE = 500;

export interface SyncOptions {
  api: Pick<ApiClient, 'get' | 'download'>;
  fileStorage: FileStorage;
  variant: string;
  /** Once it is aborted the sync writes nothing more, so nothing outlives a sign-out. */
  signal: AbortSignal;
  getNow(): number;
  onIndex(index: LibraryIndex): void;
  onImage(mediaUrl: string, uri: string): void;
}

/** Brings the offline copy up to date: texts first, then images. Each batch is kept, so an interrupted sync resumes. */
export async function syncLibrary(storedIndex: LibraryIndex, options: SyncOptions): Promise<void> {
  const articles = await syncTexts(storedIndex, options);
  await deleteOtherFiles(BODY_DIRECTORY, articles.map(getBodyName), options);

  const mediaUrls = articles.flatMap((article) => article.mediaUrls);
  await deleteOtherFiles(IMAGE_DIRECTORY, mediaUrls.map(getImageName), options);
  await downloadMissingImages(mediaUrls, options);
}

async function syncTexts(storedIndex: LibraryIndex, options: SyncOptions): Promise<ArticleSummary[]> {
  const { api, fileStorage, variant, signal, getNow, onIndex } = options;
  const manifest = await fetchAllPages(({ cursor }) =>
    api.get('/articles/manifest', { query: { cursor, limit: MANIFEST_PAGE_SIZE } }),
  );
  const articlesById = new Map(storedIndex.articles.map((article) => [article.id, article]));
  const bodyNames = new Set(await fileStorage.listFiles(BODY_DIRECTORY));

  function isCurrent({ id, revision, confirmedAt }: Schemas['ArticleManifest']['items'][number]): boolean {
    const article = articlesById.get(id);
    const isUnchanged = article?.revision === revision && article.confirmedAt === confirmedAt;
    return isUnchanged && storedIndex.variant === variant && bodyNames.has(getBodyName(article));
  }

  async function saveIndex(state: Omit<LibraryIndex, 'articles'>): Promise<ArticleSummary[]> {
    const index = { ...state, articles: manifest.flatMap(({ id }) => articlesById.get(id) ?? []) };
    assertNotAborted(signal);
    onIndex(index);
    await writeIndex(fileStorage, index);
    return index.articles;
  }

  const outdatedIds = manifest.filter((entry) => !isCurrent(entry)).map(({ id }) => id);
  // Until the last batch, older entries of another variant may remain.
  const partialState = storedIndex.articles.length === 0 ? { ...storedIndex, variant } : storedIndex;
  for (let offset = 0; offset < outdatedIds.length; offset += BATCH_SIZE) {
    const ids = outdatedIds.slice(offset, offset + BATCH_SIZE).join();
    for (const article of (await api.get('/articles', { query: { ids } })).items) {
      assertNotAborted(signal);
      articlesById.set(article.id, await writeBody(fileStorage, article));
    }
    await saveIndex(partialState);
  }
  return saveIndex({ syncedAt: getNow(), variant });
}

async function downloadMissingImages(mediaUrls: string[], { api, fileStorage, signal, onImage }: SyncOptions) {
  const storedNames = new Set(await fileStorage.listFiles(IMAGE_DIRECTORY));
  let responseError: ApiError | undefined;

  for (const mediaUrl of mediaUrls.filter((url) => !storedNames.has(getImageName(url)))) {
    try {
      const content = await api.download(mediaUrl);
      assertNotAborted(signal);
      await fileStorage.writeFile(getImageName(mediaUrl), content);
      onImage(mediaUrl, await fileStorage.getUri(getImageName(mediaUrl)));
    } catch (error) {
      // One image that the server cannot send must not hold back the others. A 404 follows an edit that removed it.
      if (!(error instanceof ApiError) || error.kind !== 'response') throw error;
      if (!hasErrorStatus(error, 404)) responseError = error;
    }
  }
  if (responseError) throw responseError;
}

async function deleteOtherFiles(directory: string, usedNames: string[], { fileStorage, signal }: SyncOptions) {
  const usedNameSet = new Set(usedNames);
  for (const name of await fileStorage.listFiles(directory)) {
    assertNotAborted(signal);
    if (!usedNameSet.has(name)) await fileStorage.deleteFile(name);
  }
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The article sync was aborted');
}
