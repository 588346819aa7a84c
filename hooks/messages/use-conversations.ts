import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { RequestBody } from '@/lib/api/types';
import type { Conversation } from '@/lib/messages/thread';
import { api } from '@/stores/api';
import { persistQuery, primePersistedQuery } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';
import { useDebouncedValue } from '../use-debounced-value';

export function getConversationKey(id: string) {
  return ['conversations', 'detail', id] as const;
}

export function useConversations(searchText: string) {
  const q = useDebouncedValue(searchText.trim()) || undefined;
  return usePagedQuery({
    queryKey: ['conversations', 'list', { q }],
    fetchPage: (cursor) => api.get('/conversations', { query: { q, cursor } }),
    isPersisted: !q,
    keepsPreviousData: true,
  });
}

export function useConversation(id: string) {
  return useQuery({
    queryKey: getConversationKey(id),
    queryFn: () => api.get('/conversations/{id}', { path: { id } }),
    persister: persistQuery,
    staleTime: 0,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: ['conversations', 'unread-count'],
    queryFn: () => api.get('/conversations/unread-count'),
    persister: persistQuery,
  });
  return data?.unreadCount ?? 0;
}

function cacheConversation(conversation: Conversation): void {
  void primePersistedQuery(getConversationKey(conversation.id), conversation);
}

/** Opens the thread with its header already filled. */
export function showConversation(conversation: Conversation, navigation: 'push' | 'replace' = 'push'): void {
  cacheConversation(conversation);
  router[navigation](`/conversations/${conversation.id}`);
}

/**
 * `run({ memberIds })` opens the direct conversation with one colleague, and `run({ memberIds, title })` the group with
 * those members and that title. Either is created if it does not exist. `memberIds` may include the employee.
 */
export function useOpenConversation(navigation: 'push' | 'replace' = 'push') {
  return useActionMutation({
    resource: 'conversations',
    mutationFn: async (body: Omit<RequestBody<'openConversation'>, 'id'>) =>
      showConversation(await api.post('/conversations', { body }), navigation),
  });
}

export function useRenameGroup(id: string) {
  return useActionMutation({
    resource: 'conversations',
    successMessage: 'Group renamed',
    mutationFn: (body: RequestBody<'renameGroup'>) => api.patch('/conversations/{id}', { path: { id }, body }),
  });
}

export function useAddGroupMembers(id: string) {
  return useActionMutation({
    resource: 'conversations',
    successMessage: 'Added to the group',
    mutationFn: (memberIds: string[]) => api.post('/conversations/{id}/members', { path: { id }, body: { memberIds } }),
  });
}

export function useLeaveGroup(id: string) {
  return useActionMutation({
    resource: 'conversations',
    successMessage: 'You left the group',
    async mutationFn() {
      await api.post('/conversations/{id}/leave', { path: { id } });
      router.dismissTo('/messages');
    },
  });
}
