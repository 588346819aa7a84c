import { z } from 'zod';
import type { Schemas } from '../api/types';
import { parseStoredJson } from '../storage/stored-json';
import { CACHE_DIRECTORY, type FileStorage } from '../storage/types';
import { toMediaId, toMediaUrl } from './markdown';

// The offline copy of the general area. It is stored as files, because AsyncStorage on Android holds 6 MB in all.

const INDEX_NAME = `${CACHE_DIRECTORY}/articles/index.json`;
export const BODY_DIRECTORY = `${CACHE_DIRECTORY}/articles/bodies`;
export const IMAGE_DIRECTORY = `${CACHE_DIRECTORY}/articles/images`;

/** Image decoders read the format from the content, whatever the extension. */
const IMAGE_EXTENSION = '.jpg';

export type ArticleSummary = Omit<Schemas['Article'], 'body'>;

export interface LibraryIndex {
  /** Epoch milliseconds of the last sync that received every text; 0 before the first. */
  syncedAt: number;
  /** Changes with what shapes a response besides its revision: the employee's role and the app's version. */
  variant: string;
  articles: ArticleSummary[];
}

const EMPTY_INDEX: LibraryIndex = { syncedAt: 0, variant: '', articles: [] };

const indexSchema = z.object({
  syncedAt: z.number(),
  variant: z.string(),
  articles: z.array(
    z.looseObject({ id: z.string(), title: z.string(), revision: z.number(), mediaUrls: z.array(z.string()) }),
  ),
});

export function getBodyName({ id, revision }: Pick<ArticleSummary, 'id' | 'revision'>): string {
  return `${BODY_DIRECTORY}/${id}.${revision}.md`;
}

export function getImageName(mediaUrl: string): string {
  return `${IMAGE_DIRECTORY}/${toMediaId(mediaUrl)}${IMAGE_EXTENSION}`;
}

/** A missing or damaged index is empty, and the next sync rebuilds it. */
export async function readIndex(fileStorage: FileStorage): Promise<LibraryIndex> {
  const text = await fileStorage.readText(INDEX_NAME).catch(() => null);
  return (parseStoredJson(indexSchema, text) as LibraryIndex | null) ?? EMPTY_INDEX;
}

export function writeIndex(fileStorage: FileStorage, index: LibraryIndex): Promise<void> {
  return fileStorage.writeFile(INDEX_NAME, JSON.stringify(index));
}

/** Writes the article's body and returns the rest, for the index. */
export async function writeBody(
  fileStorage: FileStorage,
  { body, ...summary }: Schemas['Article'],
): Promise<ArticleSummary> {
  await fileStorage.writeFile(getBodyName(summary), body);
  return summary;
}

/** The URI of each stored image, by its media URL. */
export async function readImageUris(fileStorage: FileStorage): Promise<Record<string, string>> {
  const uris: Record<string, string> = {};
  for (const name of await fileStorage.listFiles(IMAGE_DIRECTORY)) {
    const mediaId = name.slice(IMAGE_DIRECTORY.length + 1, -IMAGE_EXTENSION.length);
    uris[toMediaUrl(mediaId)] = await fileStorage.getUri(name);
  }
  return uris;
}
