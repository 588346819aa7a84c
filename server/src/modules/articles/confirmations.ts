import type { RequestContext } from '../../context.ts';
import { createConflictError } from '../../http/errors.ts';
import { getNow } from '../../time/calendar.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { getArticle } from './queries.ts';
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

/** Every active employee by name, with their confirmation of the current round. */
export async function listConfirmations(context: RequestContext, id: string) {
  const { confirmationRound } = await getArticle(context, id);
  const items = await context.database
    .selectFrom('employees')
    .leftJoin('articleConfirmations', (join) =>
      join
        .onRef('employeeId', '=', 'employees.id')
        .on('articleId', '=', id)
        .on('confirmationRound', '=', confirmationRound),
    )
    .select(['employees.id', 'name', 'team', 'confirmedAt', selectMediaUrl('photoId').as('photoUrl')])
    .where('active', '=', true)
    .orderBy('name')
    .execute();
  return { items };
}
