import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext } from '../../context.ts';
import type { DB, MediaOwnerType } from '../../db/tables.ts';
import { createFieldError } from '../../http/errors.ts';
import type { Photo } from './schemas.ts';
import { selectMediaUrl } from './urls.ts';

interface Attachments {
  ownerType: MediaOwnerType;
  ownerId: string;
  /** The owner's complete list, in display order and without duplicates. */
  mediaIds: string[];
  /** The request field that an error names. */
  fieldName: string;
  allowsFiles?: boolean;
}

/**
 * Makes `mediaIds` the owner's attachments and detaches the others. Each must be attached to this owner already, or
 * be an unattached upload of the actor; otherwise the 422 has the code `upload_missing`. Call it in a transaction.
 */
export async function setAttachments(
  { database, actor }: RequestContext,
  { ownerType, ownerId, mediaIds, fieldName, allowsFiles }: Attachments,
): Promise<void> {
  const idArray = sql<string[]>`${mediaIds}::uuid[]`;
  await database
    .updateTable('media')
    .set({ ownerType: null, ownerId: null })
    .where('ownerType', '=', ownerType)
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`id <> all(${idArray})`)
    .execute();
  if (mediaIds.length === 0) return;

  const attachedRows = await database
    .updateTable('media')
    .set({ ownerType, ownerId, position: sql`array_position(${idArray}, id)` })
    .where('id', 'in', mediaIds)
    .where((expression) =>
      expression.or([
        expression.and({ ownerType, ownerId }),
        expression('ownerId', 'is', null).and('uploaderId', '=', actor.id),
      ]),
    )
    .returning('kind')
    .execute();
  if (attachedRows.length < mediaIds.length) {
    throw createFieldError(fieldName, 'A file did not reach the server. Add it again.', 'upload_missing');
  }
  if (!allowsFiles && attachedRows.some(({ kind }) => kind !== 'image')) {
    throw createFieldError(fieldName, 'Only JPEG, PNG and WebP pictures can be added here.');
  }
}

/** A subquery for the photos of the record in `ownerIdColumn`, as one JSON array in display order. */
export function selectPhotos(ownerType: MediaOwnerType, ownerIdColumn: string): RawBuilder<Photo[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('media')
      .select(['media.id', 'ownerType', 'ownerId', 'width', 'height', 'takenAt', 'caption', 'tag'])
      .select(selectMediaUrl<string>('media.id').as('url'))
      .where('ownerType', '=', ownerType)
      .where('ownerId', '=', sql.ref<string>(ownerIdColumn))
      .orderBy('position'),
  ).$castTo<Photo[]>();
}
