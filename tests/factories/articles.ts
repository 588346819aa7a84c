export const FIGURE_URL = '/media/00000000-0000-4000-8000-000000000001';

/** A published process, as a field employee receives it. */
export function buildArticle(values = {}) {
  return {
    id: 'article-1',
    section: 'process',
    title: 'Leaving a roof open',
    excerpt: 'Strip only what you can close.',
    body: 'Screw a batten along every edge.',
    imageId: null,
    imageUrl: null,
    mediaUrls: [],
    phone: '',
    email: '',
    authorName: 'Marc Lefèvre',
    publishedAt: '2027-06-01T08:00:00.000Z',
    updatedAt: '2027-06-01T08:00:00.000Z',
    revision: 1,
    requiresConfirmation: false,
    confirmationRound: 1,
    confirmedAt: null,
    allowedActions: [],
    ...values,
  };
}
