import type { Context } from '../../context.ts';
import { createUnavailableError } from '../../http/errors.ts';
import type { MediaSize } from './schemas.ts';

/** The two-character prefix keeps directories small on disk. */
export function getStorageKey(storageId: string, size: Exclude<MediaSize, 'print'>): string {
  return `${storageId.slice(0, 2)}/${storageId}-${size}`;
}

/** Runs a file storage call and turns its failure into a 503. */
export async function runStorageOperation<Result>(
  { logger }: Context,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    logger.error({ err: error }, 'File storage failed');
    throw createUnavailableError('storage_unavailable', 'Files are unavailable right now. Try again in a moment.');
  }
}
