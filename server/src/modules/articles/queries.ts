import { sql, type InferResult } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { hasRole, type Actor } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { buildExcerpt, EXCERPT_SOURCE_LENGTH, listMediaIds } from './markdown.ts';
import type { Article, ArticleManifestQuery, ListArticlesQuery } from './schemas.ts';

function selectVisibleArticles({ database, actor }: RequestContext) {
  return database
    .selectFrom('articles')
    .$if(!hasRole(actor, 'manager'), (query) => query.where('publishedAt', 'is not', null));
}

/** A subquery for the time at which the actor confirmed the current round of the `articles` row. */
function selectConfirmedAt({ actor }: RequestContext) {
  return sql<string | null>`(
    select confirmed_at from article_confirmations
    where employee_id = ${actor.id} and article_id = articles.id and confirmation_round = articles.confirmation_round
  )`;
}

function selectArticles(context: RequestContext) {
  return selectVisibleArticles(context)
    .innerJoin('employees', 'employees.id', 'articles.authorId')
    .selectAll('articles')
    .select([
      'employees.name as authorName',
      selectConfirmedAt(context).as('confirmedAt'),
      selectMediaUrl('imageId').as('imageUrl'),
    ]);
}

type ArticleRow = InferResult<ReturnType<typeof selectArticles>>[number];

function toArticle(actor: Actor, row: ArticleRow) {
  const bodyUrls = listMediaIds(row.body).map((id) => `/media/${id}`);
  return {
    ...row,
    excerpt: buildExcerpt(row.body),
    mediaUrls: [...new Set(row.imageUrl ? [row.imageUrl, ...bodyUrls] : bodyUrls)],
    allowedActions: listAllowedActions(actor, row),
  };
}

function listAllowedActions(actor: Actor, { publishedAt, requiresConfirmation, confirmedAt }: ArticleRow) {
  const actions: Article['allowedActions'] = [];
  if (publishedAt && requiresConfirmation && !confirmedAt) actions.push('confirm');
  if (!hasRole(actor, 'manager')) return actions;

  actions.push('edit');
  if (!publishedAt) actions.push('publish', 'delete');
  else actions.push('unpublish');
  if (publishedAt && requiresConfirmation) actions.push('list_confirmations');
  return actions;
}

export async function listArticles(context: RequestContext, { section, q, ids, cursor, limit }: ListArticlesQuery) {
  let query = selectArticles(context).where(isAfterCursor(['articles.createdAt', 'articles.id'], 'desc', cursor));
  if (section) query = query.where('section', '=', section);
  if (ids) query = query.where('articles.id', 'in', ids);
  if (q) query = query.where(containsSearchText(sql.ref('articles.searchText'), q));

  const rows = await query
    .orderBy('articles.createdAt', 'desc')
    .orderBy('articles.id', 'desc')
    .limit(limit + 1)
    .execute();
  const articles = rows.map((row) => toArticle(context.actor, row));
  return buildPage(articles, limit, (article) => [article.createdAt, article.id]);
}

export async function getArticle(context: RequestContext, id: string) {
  const row = await selectArticles(context)
    .where('articles.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('article'));
  return toArticle(context.actor, row);
}

/** A phone deletes what the manifest lacks. The sort key never changes, so no article moves between two pages. */
export async function getArticleManifest(context: RequestContext, { cursor, limit }: ArticleManifestQuery) {
  let query = selectVisibleArticles(context)
    .select(['articles.id', 'articles.createdAt', 'revision', selectConfirmedAt(context).as('confirmedAt')])
    .where(isAfterCursor(['articles.createdAt', 'articles.id'], 'desc', cursor))
    .orderBy('articles.createdAt', 'desc')
    .orderBy('articles.id', 'desc');
  if (limit) query = query.limit(limit + 1);
  return buildPage(await query.execute(), limit ?? Infinity, (row) => [row.createdAt, row.id]);
}

function selectPreviews(context: RequestContext) {
  return selectVisibleArticles(context)
    .select(['articles.id', 'title', 'publishedAt', selectMediaUrl('imageId').as('imageUrl')])
    .select(sql<string>`left(body, ${EXCERPT_SOURCE_LENGTH})`.as('body'))
    .where('publishedAt', 'is not', null)
    .orderBy('publishedAt', 'desc');
}

function addExcerpt<Row extends { body: string }>(row: Row) {
  return { ...row, excerpt: buildExcerpt(row.body) };
}

export async function listLatestNews(context: RequestContext, limit: number) {
  return (await selectPreviews(context).where('section', '=', 'news').limit(limit).execute()).map(addExcerpt);
}

export async function listProcessesToConfirm(context: RequestContext, limit: number) {
  const rows = await selectPreviews(context)
    .where('section', '=', 'process')
    .where('requiresConfirmation', '=', true)
    .where(sql<boolean>`not exists ${selectConfirmedAt(context)}`)
    .limit(limit)
    .execute();
  return rows.map(addExcerpt);
}
