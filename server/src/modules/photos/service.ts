import type { Context, RequestContext } from '../../context.ts';
import { createForbiddenError, createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { listCalloutActions } from '../callouts/actions.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { ListPhotosQuery, PhotoLabel } from './schemas.ts';

const SORT_COLUMNS = ['callouts.createdAt', 'callouts.id', 'media.position'] as const;

function selectCalloutPhotos({ database }: Context) {
  return database
    .selectFrom('media')
    .innerJoin('callouts', 'callouts.id', 'media.ownerId')
    .where('ownerType', '=', 'callout')
    .select(['media.id', 'ownerType', 'ownerId', 'width', 'height', 'takenAt', 'caption', 'tag', 'position'])
    .select(['callouts.authorId', 'callouts.jobId', 'callouts.createdAt as calloutCreatedAt'])
    .select(selectMediaUrl<string>('media.id').as('url'))
    .$narrowType<{ ownerType: 'callout'; ownerId: string; width: number; height: number }>();
}

export async function listPhotos(context: Context, { calloutId, jobId, cursor, limit }: ListPhotosQuery) {
  let query = selectCalloutPhotos(context).where(isAfterCursor([...SORT_COLUMNS], 'asc', cursor));
  // The row comparison spans two tables, so only this bound lets the index scan start at the cursor.
  if (cursor) query = query.where('callouts.createdAt', '>=', cursor[0]);
  if (calloutId) query = query.where('callouts.id', '=', calloutId);
  if (jobId) query = query.where('callouts.jobId', '=', jobId);
  for (const column of SORT_COLUMNS) query = query.orderBy(column);

  const rows = await query.limit(limit + 1).execute();
  return buildPage(rows, limit, (row) => [row.calloutCreatedAt, row.ownerId, row.position]);
}

export function getPhoto(context: Context, id: string) {
  return selectCalloutPhotos(context)
    .where('media.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo'));
}

export async function updatePhoto(context: RequestContext, id: string, label: PhotoLabel) {
  const photo = await getPhoto(context, id);
  if (!listCalloutActions(context.actor, photo).includes('label_photos')) {
    throw createForbiddenError('Only the author of this callout or a manager can change its captions.');
  }
  // Setting `id` keeps the statement valid when `label` is empty.
  await context.database
    .updateTable('media')
    .set({ ...label, id })
    .where('id', '=', id)
    .execute();
  return getPhoto(context, id);
}
