import { Readable } from 'node:stream';
import type { Selectable } from 'kysely';
import type { RequestContext } from '../../context.ts';
import type { Media } from '../../db/tables.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { hasRole } from '../employees/access.ts';
import { buildPrintImage } from './images.ts';
import type { MediaSize } from './schemas.ts';
import { getStorageKey, runStorageOperation } from './storage.ts';

export async function downloadMedia(context: RequestContext, id: string, size: MediaSize): Promise<FileResponse> {
  const media = await context.database.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
  if (!media || !(await canReadMedia(context, media))) throw createNotFoundError('file');

  const isImage = media.kind === 'image';
  const storageKey = getStorageKey(media.storageId, isImage && size === 'thumbnail' ? size : 'original');
  if (isImage && size === 'print') {
    const original = await runStorageOperation(context, () => context.fileStorage.getBytes(storageKey));
    return { stream: Readable.from(await buildPrintImage(original)), contentType: 'image/jpeg', isImmutable: true };
  }

  const stream = await runStorageOperation(context, async () => {
    // The disk driver opens its stream lazily, after the response headers would have been sent.
    await context.fileStorage.getMetaData(storageKey);
    return context.fileStorage.getStream(storageKey);
  });
  return {
    stream,
    contentType: media.contentType,
    isImmutable: true,
    ...(!isImage && { downloadName: media.fileName }),
  };
}

/** A file is readable by whoever may read the record it is attached to, and before that only by its uploader. */
async function canReadMedia(
  { database, actor }: RequestContext,
  { ownerType, ownerId, uploaderId }: Selectable<Media>,
): Promise<boolean> {
  switch (ownerType) {
    case null:
      return uploaderId === actor.id;
    case 'callout':
    case 'incident':
    case 'equipment':
    case 'employee':
      return true;
    case 'article': {
      if (hasRole(actor, 'manager')) return true;
      const article = await database
        .selectFrom('articles')
        .select('id')
        .where('id', '=', ownerId)
        .where('publishedAt', 'is not', null)
        .executeTakeFirst();
      return article !== undefined;
    }
    case 'message': {
      const membership = await database
        .selectFrom('messages')
        .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'messages.conversationId')
        .select('messages.id')
        .where('messages.id', '=', ownerId)
        .where('conversationMembers.employeeId', '=', actor.id)
        .executeTakeFirst();
      return membership !== undefined;
    }
  }
}
