import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isConnectionError } from '@/lib/api/errors';
import type { Page, RequestBody } from '@/lib/api/types';
import { buildThread, getReadCursor, type Conversation, type Message } from '@/lib/messages/thread';
import { shareContent } from '@/services/files';
import { api } from '@/stores/api';
import { outbox, refreshConversations, useMessageStore } from '@/stores/message-store';
import { primePersistedQuery, queryClient } from '@/stores/query-client';
import { useSessionStore } from '@/stores/session-store';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';
import { useAccount } from '../auth/use-account';
import { useIsOnline } from '../use-is-online';

const MAX_READ_RETRY_COUNT = 3;

function getThreadKey(conversationId: string) {
  return ['messages', conversationId] as const;
}

/** `data` is the loaded pages and what has arrived since, newest first. */
export function useThread(conversationId: string) {
  const query = usePagedQuery({
    queryKey: getThreadKey(conversationId),
    async fetchPage(cursor) {
      const page = await api.get('/messages', { query: { conversationId, cursor } });
      // A message whose response was lost is on the server after all.
      outbox.removeMessages(page.items.map(({ id }) => id));
      return page;
    },
    isPersisted: true,
  });
  const receivedMessages = useMessageStore((state) => state.receivedMessages[conversationId]);
  useEffect(() => () => compactThread(conversationId), [conversationId]);

  const { data, hasNextPage, isFetchingNextPage, fetchNextPage, error, dataUpdatedAt, refetch } = query;
  const messages = data && buildThread(data, hasNextPage, receivedMessages);
  return { data: messages, hasNextPage, isFetchingNextPage, fetchNextPage, error, dataUpdatedAt, refetch };
}

/** Keeps one page, with the latest arrivals in it: the thread reopens with one request, and reads offline. */
function compactThread(conversationId: string): void {
  const queryKey = getThreadKey(conversationId);
  const state = queryClient.getQueryState<InfiniteData<Page<Message>>>(queryKey);
  const firstPage = state?.data?.pages[0];
  if (!firstPage || !useSessionStore.getState().account) return;

  const receivedMessages = useMessageStore.getState().receivedMessages[conversationId];
  const items = buildThread(firstPage.items, firstPage.nextCursor !== null, receivedMessages);
  void primePersistedQuery(queryKey, { pages: [{ ...firstPage, items }], pageParams: [null] }, state.dataUpdatedAt);
}

/** Advances the read cursor while the end of the thread is on screen. */
export function useMarkRead(conversation: Conversation, messages: Message[], isEndVisible: boolean): void {
  const employeeId = useAccount().profile.id;
  const [isFocused, isOnline] = [useIsFocused(), useIsOnline()];
  const { id } = conversation;
  // An own message may follow messages that have not arrived yet, so it never moves the cursor.
  const sequenceNumber = messages.find(({ senderId }) => senderId !== employeeId)?.sequenceNumber ?? 0;
  const shouldMarkRead =
    isFocused && isOnline && isEndVisible && sequenceNumber > getReadCursor(conversation, employeeId);

  const { mutate: markRead } = useMutation({
    mutationFn: (body: RequestBody<'markConversationRead'>) =>
      api.post('/conversations/{id}/read', { path: { id }, body }),
    onSuccess: refreshConversations,
    retry: (failureCount, error) => failureCount < MAX_READ_RETRY_COUNT && isConnectionError(error),
  });

  useEffect(() => {
    if (shouldMarkRead) markRead({ sequenceNumber });
  }, [markRead, sequenceNumber, shouldMarkRead]);
}

/** Downloads the file of a message and opens it in the share sheet. */
export function useShareMessageFile() {
  return useActionMutation({
    mutationFn: async ({ url, ...file }: { url: string; fileName: string; mimeType: string }) =>
      shareContent(await api.download(url), file),
  });
}
