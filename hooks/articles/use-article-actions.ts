import type { Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { removeArticle, storeArticle } from '@/stores/article-store';
import { useActionMutation } from '../api/use-action-mutation';

export function setArticlePublished(id: string, isPublished: boolean) {
  return api.post(isPublished ? '/articles/{id}/publish' : '/articles/{id}/unpublish', { path: { id } });
}

export function useSetArticlePublished(id: string) {
  return useActionMutation({
    resource: 'articles',
    mutationFn: (isPublished: boolean) => setArticlePublished(id, isPublished).then(storeArticle),
    successMessage: (_article, isPublished) => (isPublished ? 'Published' : 'Moved to drafts'),
  });
}

export function useConfirmArticle({ id, confirmationRound }: Schemas['Article']) {
  return useActionMutation({
    resource: 'articles',
    mutationFn: () =>
      api.post('/articles/{id}/confirm', { path: { id }, body: { confirmationRound } }).then(storeArticle),
    successMessage: 'Thanks for confirming',
  });
}

export function useDeleteArticle(id: string, onDeleted: () => void) {
  return useActionMutation({
    resource: 'articles',
    async mutationFn() {
      await api.delete('/articles/{id}', { path: { id } });
      onDeleted();
      await removeArticle(id);
    },
    successMessage: 'Draft deleted',
  });
}
