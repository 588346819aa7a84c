import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import type { Context, RequestContext } from '../../context.ts';
import type { CreateResult } from '../../db/idempotent-create.ts';
import { createConflictError } from '../../http/errors.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { parseInput } from '../../http/validation.ts';
import { getNow } from '../../time/calendar.ts';
import { IMAGE_CONTENT_TYPES, processImage } from './images.ts';
import { fileNameSchema, type UploadFields } from './schemas.ts';
import { getStorageKey, runStorageOperation } from './storage.ts';
import { selectMediaUrl } from './urls.ts';

type Media = NonNullable<Awaited<ReturnType<typeof findOwnUpload>>>;

/** Stores the bytes before the row, and outside a transaction, so a slow upload holds no database connection. */
export async function uploadMedia(
  context: RequestContext,
  file: UploadedFile,
  fields: UploadFields,
): Promise<CreateResult<Media>> {
  const id = fields.id ?? randomUUID();
  const fileName = fields.fileName ?? parseInput(fileNameSchema, file.name);
  const existingMedia = await findOwnUpload(context, id);
  if (existingMedia) return { record: existingMedia, isReplay: true };

  // Each attempt has its own storageId, so a concurrent replay never overwrites an acknowledged file.
  const storageId = randomUUID();
  const properties = await storeFile(context, storageId, file);
  const now = getNow(context);
  const insertedRow = await context.database
    .insertInto('media')
    .values({
      ...properties,
      id,
      storageId,
      fileName,
      uploaderId: context.actor.id,
      takenAt: fields.takenAt ?? now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) await deleteStoredFiles(context, storageId);

  const media = await findOwnUpload(context, id);
  if (!media) throw new Error(`Media row ${id} is missing after its insert`);
  return { record: media, isReplay: !insertedRow };
}

export async function deleteStoredFiles({ fileStorage }: Context, storageId: string): Promise<void> {
  await fileStorage.delete(getStorageKey(storageId, 'original'));
  await fileStorage.delete(getStorageKey(storageId, 'thumbnail'));
}

async function findOwnUpload({ database, actor }: RequestContext, id: string) {
  const media = await database
    .selectFrom('media')
    .selectAll()
    .select(selectMediaUrl<string>('id').as('url'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (media && media.uploaderId !== actor.id)
    throw createConflictError('id_conflict', 'Someone else already sent this file.');
  return media;
}

async function storeFile(context: Context, storageId: string, file: UploadedFile) {
  const originalKey = getStorageKey(storageId, 'original');
  const contentType = (await fileTypeFromFile(file.path))?.mime ?? 'application/octet-stream';

  if (!IMAGE_CONTENT_TYPES.includes(contentType)) {
    await copyToStorage(context, file.path, originalKey);
    return { kind: 'file' as const, contentType, byteSize: file.byteSize };
  }

  const outputPaths = { original: `${file.path}-original`, thumbnail: `${file.path}-thumbnail` };
  try {
    const properties = await processImage(file.path, outputPaths);
    await copyToStorage(context, outputPaths.original, originalKey);
    await copyToStorage(context, outputPaths.thumbnail, getStorageKey(storageId, 'thumbnail'));
    return { kind: 'image' as const, contentType, ...properties };
  } finally {
    for (const outputPath of Object.values(outputPaths)) await rm(outputPath, { force: true });
  }
}

async function copyToStorage(context: Context, filePath: string, storageKey: string): Promise<void> {
  const { size } = await stat(filePath);
  const stream = createReadStream(filePath);
  try {
    await runStorageOperation(context, () =>
      context.fileStorage.putStream(storageKey, stream, { contentLength: size }),
    );
  } finally {
    // A failed write leaves the stream unread, which would hold its file descriptor.
    stream.destroy();
  }
}
