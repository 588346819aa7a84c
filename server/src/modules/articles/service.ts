import type { RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError } from '../../http/errors.ts';
import { announceArticleTask } from '../../tasks/announce-article.ts';
import { getNow } from '../../time/calendar.ts';
import { setAttachments } from '../media/attachments.ts';
import { getAnnouncementKey } from './announcements.ts';
import { listMediaIds } from './markdown.ts';
import { getArticle } from './queries.ts';
import type { Article, ArticleContent, CreateArticleInput, UpdateArticleInput } from './schemas.ts';

const MAX_BODY_IMAGE_COUNT = 20;

export function createArticle(outerContext: RequestContext, { id: clientId, isDraft, ...input }: CreateArticleInput) {
  return createIdempotently(outerContext, {
    table: 'articles',
    authorColumn: 'authorId',
    id: clientId,
    async insert(context, id) {
      const content = validateContent(input);
      await attachImages(context, id, content);
      const now = getNow(context);
      const timestamps = { createdAt: now, updatedAt: now, publishedAt: isDraft ? null : now };
      await context.database
        .insertInto('articles')
        .values({ ...content, ...timestamps, id, authorId: context.actor.id })
        .execute();
      if (getAnnouncementKey(await getArticle(context, id))) await enqueueAnnouncement(context, id);
    },
    load: getArticle,
  });
}

export function updateArticle(
  outerContext: RequestContext,
  id: string,
  { resetsConfirmations, ...changes }: UpdateArticleInput,
) {
  return runWithLockedArticle(outerContext, id, async (context, article) => {
    const content = validateContent({ ...article, ...changes });
    await attachImages(context, id, content);
    const confirmationRound = article.confirmationRound + (resetsConfirmations ? 1 : 0);
    return saveRevision(context, article, { ...content, confirmationRound, updatedAt: getNow(context) });
  });
}

export function publishArticle(outerContext: RequestContext, id: string) {
  return runWithLockedArticle(outerContext, id, async (context, article) =>
    article.publishedAt ? article : saveRevision(context, article, { publishedAt: getNow(context) }),
  );
}

export function unpublishArticle(outerContext: RequestContext, id: string) {
  return runWithLockedArticle(outerContext, id, async (context, article) =>
    article.publishedAt ? saveRevision(context, article, { publishedAt: null }) : article,
  );
}

export function deleteArticle(outerContext: RequestContext, id: string) {
  return runWithLockedArticle(outerContext, id, async (context, article) => {
    if (article.publishedAt)
      throw createConflictError('article_published', 'Unpublish this article before deleting it.');
    await context.database.deleteFrom('articles').where('id', '=', id).execute();
    await attachImages(context, id, { body: '', imageId: null });
  });
}

/** Serializes the changes and confirmations of one article. Throws a 404 if the actor may not read it. */
export function runWithLockedArticle<Result>(
  outerContext: RequestContext,
  id: string,
  callback: (context: RequestContext, article: Article) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(outerContext, async (context) => {
    await acquireTransactionLock(context, id);
    return callback(context, await getArticle(context, id));
  });
}

async function saveRevision(
  context: RequestContext,
  storedArticle: Article,
  changes: Partial<ArticleContent & Pick<Article, 'confirmationRound' | 'updatedAt' | 'publishedAt'>>,
): Promise<Article> {
  const { id, revision } = storedArticle;
  await context.database
    .updateTable('articles')
    .set({ ...changes, revision: revision + 1 })
    .where('id', '=', id)
    .execute();
  const article = await getArticle(context, id);
  const announcementKey = getAnnouncementKey(article);
  if (announcementKey && announcementKey !== getAnnouncementKey(storedArticle)) await enqueueAnnouncement(context, id);
  return article;
}

/** Checks what the section requires, and clears the fields that it does not use. */
function validateContent({
  section,
  title,
  body = '',
  imageId = null,
  phone = '',
  email = '',
  requiresConfirmation,
}: ArticleContent) {
  const isContact = section === 'contact';
  if (isContact && !phone && !email) throw createFieldError('phone', 'Enter a phone number or an e-mail address.');
  if (section === 'infographic' && !imageId) throw createFieldError('imageId', 'Add the picture of this infographic.');
  if ((section === 'news' || section === 'process') && !body) throw createFieldError('body', 'Write the text.');
  return {
    section,
    title,
    body,
    imageId,
    phone: isContact ? phone : '',
    email: isContact ? email : '',
    requiresConfirmation: section === 'process' && requiresConfirmation === true,
  };
}

async function attachImages(context: RequestContext, id: string, { body, imageId }: Pick<Article, 'body' | 'imageId'>) {
  const bodyMediaIds = listMediaIds(body);
  if (bodyMediaIds.length > MAX_BODY_IMAGE_COUNT) {
    throw createFieldError('body', `Use at most ${MAX_BODY_IMAGE_COUNT} pictures in the text.`);
  }
  await setAttachments(context, {
    ownerType: 'article',
    ownerId: id,
    mediaIds: [...new Set(imageId ? [imageId, ...bodyMediaIds] : bodyMediaIds)],
    fieldName: bodyMediaIds.length > 0 ? 'body' : 'imageId',
  });
}

function enqueueAnnouncement(context: RequestContext, articleId: string): Promise<void> {
  return context.taskQueue.enqueue(context, announceArticleTask, { articleId, publisherId: context.actor.id });
}
