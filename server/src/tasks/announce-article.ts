import { runInTransaction } from '../db/transaction.ts';
import { announceArticle } from '../modules/articles/announcements.ts';
import type { Task } from './task.ts';

/** Writes a notification for each employee, so it runs outside the request that publishes the article. */
export const announceArticleTask: Task<{ articleId: string; publisherId: string }> = {
  name: 'announce-article',
  run: (outerContext, { articleId, publisherId }) =>
    runInTransaction(outerContext, (context) => announceArticle(context, articleId, publisherId)),
};
