import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from './errors.ts';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export interface UploadedFile {
  /** A temporary file, deleted when the handler ends. */
  path: string;
  name: string;
  byteSize: number;
}

// Uploads stream to disk, so concurrent uploads hold no file in memory.
const parseMultipart = promisify(
  multer({
    dest: tmpdir(),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  }).single('file'),
);

/** Reads the multipart field `file`, puts the text fields in `request.body`, and runs `callback`. */
export async function runWithUploadedFile<Result>(
  request: Request,
  response: Response,
  callback: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    throw toUploadError(error);
  }
  if (!request.file) throw createFieldError('file', 'Choose a file.');

  const { path, originalname, size } = request.file;
  try {
    if (size === 0) throw createFieldError('file', 'This file is empty.');
    return await callback({ path, name: originalname, byteSize: size });
  } finally {
    await rm(path, { force: true });
  }
}

function toUploadError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFieldError('file', 'This file is larger than the 10 MB limit.', 'file_too_large');
  }
  const isDiskError = error instanceof Error && 'syscall' in error;
  return isDiskError ? error : new ApiError(422, { code: 'invalid_request', message: 'The upload could not be read.' });
}
