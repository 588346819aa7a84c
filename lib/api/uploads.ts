import { MAX_FILE_BYTES } from '@/constants/limits';
import type { FileStorage } from '../storage/types';
import type { ApiClient } from './client';
import { ApiError } from './errors';

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface MediaUpload extends LocalFile {
  /** Client-generated, so that a retry stores nothing twice. */
  id: string;
  takenAt?: string;
  onProgress?(fraction: number): void;
}

/** Throws the error that the server would respond with. */
export async function assertFileWithinLimit(fileStorage: FileStorage, uri: string): Promise<void> {
  if ((await fileStorage.getByteSize(uri)) > MAX_FILE_BYTES) {
    throw new ApiError('response', 422, {
      code: 'file_too_large',
      message: 'This file is larger than the 10 MB limit.',
    });
  }
}

/** Builds a multipart body with `fields`, `fileName` and `file`. */
export async function buildUploadForm(
  fileStorage: FileStorage,
  { uri, fileName, mimeType }: LocalFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  await assertFileWithinLimit(fileStorage, uri);
  const formData = new FormData();
  // Android strips non-ASCII characters from the name of a file part, so the name is a text field.
  for (const [name, value] of Object.entries({ ...fields, fileName })) formData.append(name, value);
  formData.append('file', await fileStorage.createFormPart(uri, mimeType));
  return formData;
}

export async function uploadMedia(
  api: ApiClient,
  fileStorage: FileStorage,
  { id, takenAt, onProgress, ...file }: MediaUpload,
) {
  const formData = await buildUploadForm(fileStorage, file, { id, ...(takenAt && { takenAt }) });
  return api.upload('/media', { formData, onProgress });
}
