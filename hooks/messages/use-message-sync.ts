import { useEffect } from 'react';
import { createCatchUp } from '@/lib/messages/catch-up';
import type { RealtimeEvent } from '@/lib/realtime/client';
import { api } from '@/stores/api';
import { receiveMessages, refreshConversations } from '@/stores/message-store';
import { queryClient } from '@/stores/query-client';
import { realtimeEvents } from '@/stores/realtime-events';
import { useAccount } from '../auth/use-account';
import { getConversationKey } from './use-conversations';

/** Keeps threads, conversations and unread counts current for the whole session. */
export function useMessageSync(): void {
  const employeeId = useAccount().profile.id;
  useEffect(() => startMessageSync(employeeId), [employeeId]);
}

/** Returns a function that stops it. */
function startMessageSync(employeeId: string): () => void {
  let isStopped = false;
  const catchUp = createCatchUp({
    fetchMessages: (query) => api.get('/messages', { query }),
    onMissedMessages(messages) {
      if (!isStopped) receiveMessages(messages);
    },
    onFirstCursor: () => void reloadThreads(),
  });

  function handleEvent(event: RealtimeEvent): unknown {
    switch (event.type) {
      case 'ready':
        return catchUp.run();
      case 'pong':
        return catchUp.retryIfFailed();
      case 'message.new':
        return receiveMessages([event.message]);
      case 'message.read':
        // A colleague's cursor changes only the read receipts.
        return event.employeeId === employeeId
          ? refreshConversations()
          : queryClient.invalidateQueries({ queryKey: getConversationKey(event.conversationId) });
      case 'conversation.updated':
        return refreshConversations();
    }
  }

  const unsubscribe = realtimeEvents.subscribe(handleEvent);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

async function reloadThreads(): Promise<void> {
  // Invalidation alone lets a first load finish, whose response may predate the cursor.
  await queryClient.cancelQueries({ queryKey: ['messages'] });
  await Promise.all([queryClient.invalidateQueries({ queryKey: ['messages'] }), refreshConversations()]);
}
