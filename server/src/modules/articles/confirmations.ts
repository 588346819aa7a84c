import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { createConflictError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getNow } from '../../time/calendar.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { getArticle } from './queries.ts';
import type { Article, ListConfirmationsQuery } from './schemas.ts';
import { runWithLockedArticle } from './service.ts';

/** `readRound` is the confirmation round of the copy that the actor read, if the caller knows it. */
export function confirmArticle(outerContext: RequestContext, id: string, readRound?: number) {
  return runWithLockedArticle(outerContext, id, async (context, article) => {
    const { requiresConfirmation, publishedAt, confirmationRound } = article;
    if (!requiresConfirmation || !publishedAt) {
      throw createConflictError('confirmation_not_required', 'This article needs no confirmation.');
    }
    if (readRound !== undefined && readRound !== confirmationRound) {
      throw createConflictError('article_changed', 'This process has changed. Read the new version, then confirm.');
    }
    await context.database
      .insertInto('articleConfirmations')
      .values({ articleId: id, employeeId: context.actor.id, confirmationRound, confirmedAt: getNow(context) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return getArticle(context, id);
  });
}

/** Every active employee, joined to their confirmation of the current round of `article`. */
function selectReaders({ database }: RequestContext, article: Pick<Article, 'id' | 'confirmationRound'>) {
  return database
    .selectFrom('employees')
    .leftJoin('articleConfirmations', (join) =>
      join
        .onRef('employeeId', '=', 'employees.id')
        .on('articleId', '=', article.id)
        .on('confirmationRound', '=', article.confirmationRound),
    )
    .where('active', '=', true);
}

export async function listConfirmations(context: RequestContext, id: string, filter: ListConfirmationsQuery) {
  const { unconfirmedFirst = false, cursor, limit } = filter;
  const readers = selectReaders(context, await getArticle(context, id))
    .select(['employees.id', 'name', 'team', 'confirmedAt', selectMediaUrl('photoId').as('photoUrl')])
    .select(sql<boolean>`${unconfirmedFirst} and confirmed_at is not null`.as('isInSecondGroup'));
  let query = context.database
    .selectFrom(readers.as('readers'))
    .selectAll()
    .where(isAfterCursor(['isInSecondGroup', 'name', 'id'], 'asc', cursor))
    .orderBy('isInSecondGroup')
    .orderBy('name')
    .orderBy('id');
  if (limit) query = query.limit(limit + 1);
  return buildPage(await query.execute(), limit ?? Infinity, (row) => [row.isInSecondGroup, row.name, row.id]);
}

export async function getConfirmationSummary(context: RequestContext, id: string) {
  return selectReaders(context, await getArticle(context, id))
    .select(({ fn }) => [
      fn.countAll<number>().as('employeeCount'),
      fn.count<number>('employeeId').as('confirmedCount'),
    ])
    .executeTakeFirstOrThrow();
}
