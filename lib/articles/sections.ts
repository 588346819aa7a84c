import type { Schemas } from '../api/types';
import type { ArticleSummary } from './library-files';

/** A chip of the general area. */
export type ArticleGroup = Schemas['ArticleSection'] | 'draft';

export const SECTION_LABELS: Record<Schemas['ArticleSection'], string> = {
  news: 'News',
  infographic: 'Infographic',
  process: 'Process',
  contact: 'Contact',
};

export const GROUP_LABELS: Record<ArticleGroup, string> = {
  news: 'News',
  infographic: 'Infographics',
  process: 'Processes',
  contact: 'Contacts',
  draft: 'Drafts',
};

const GROUP_ORDER = Object.keys(GROUP_LABELS);
const titleCollator = new Intl.Collator();

export function getArticleGroup({ section, publishedAt }: ArticleSummary): ArticleGroup {
  return publishedAt ? section : 'draft';
}

export function needsConfirmation({ allowedActions }: Pick<ArticleSummary, 'allowedActions'>): boolean {
  return allowedActions.includes('confirm');
}

/** By group. Processes and contacts go by title, with those to confirm first; the rest newest first. */
export function sortArticles(articles: ArticleSummary[]): ArticleSummary[] {
  return [...articles].sort((left, right) => {
    const group = getArticleGroup(left);
    if (group !== getArticleGroup(right))
      return GROUP_ORDER.indexOf(group) - GROUP_ORDER.indexOf(getArticleGroup(right));
    if (group === 'process' || group === 'contact') {
      return (
        Number(needsConfirmation(right)) - Number(needsConfirmation(left)) ||
        titleCollator.compare(left.title, right.title)
      );
    }
    return Date.parse(right.publishedAt ?? right.updatedAt) - Date.parse(left.publishedAt ?? left.updatedAt);
  });
}
