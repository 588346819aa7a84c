import type { Context } from '../../context.ts';
import { listActiveEmployeeIds } from '../employees/access.ts';
import { sendNotifications } from '../notifications/send.ts';
import { buildExcerpt } from './markdown.ts';
import type { Article } from './schemas.ts';

type ArticleState = Pick<Article, 'id' | 'section' | 'publishedAt' | 'requiresConfirmation' | 'confirmationRound'>;

/** A news item has one key, and a process one for each confirmation round. Null when `article` notifies nobody. */
export function getAnnouncementKey(article: ArticleState): string | null {
  if (!article.publishedAt) return null;
  if (article.section === 'news') return `news:${article.id}`;
  return article.requiresConfirmation ? `process:${article.id}:${article.confirmationRound}` : null;
}

/** Notifies every active employee except `publisherId`, unless the article has since been unpublished or deleted. */
export async function announceArticle(context: Context, articleId: string, publisherId: string): Promise<void> {
  const article = await context.database
    .selectFrom('articles')
    .selectAll()
    .where('id', '=', articleId)
    .executeTakeFirst();
  const deduplicationKey = article && getAnnouncementKey(article);
  if (!deduplicationKey) return;

  const employeeIds = await listActiveEmployeeIds(context, 'field');
  await sendNotifications(context, {
    ...(article.section === 'news'
      ? { title: article.title, body: buildExcerpt(article.body) }
      : { title: 'Please read and confirm', body: article.title }),
    employeeIds: employeeIds.filter((employeeId) => employeeId !== publisherId),
    category: 'news',
    target: `/articles/${article.id}`,
    deduplicationKey,
  });
}
