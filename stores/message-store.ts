import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { coalesceRuns } from '@/lib/messages/coalesce';
import { Outbox } from '@/lib/messages/outbox';
import { EMPTY_OUTBOX_STATE, type OutboxState } from '@/lib/messages/outbox-state';
import { mergeMessages, type Message } from '@/lib/messages/thread';
import { getAppServices } from '@/services/app-services';
import { api } from './api';
import { invalidateResources } from './query-client';
import { sessionEnds } from './session-store';

interface MessageState extends OutboxState {
  /** By conversation id. Kept outside the query cache, where a refetch in progress would overwrite them. */
  receivedMessages: Record<string, Message[]>;
  /** From 0 to 1, by message id. */
  uploadProgress: Record<string, number>;
}

export const useMessageStore = create<MessageState>(() => ({
  ...EMPTY_OUTBOX_STATE,
  receivedMessages: {},
  uploadProgress: {},
}));

export const outbox = new Outbox({
  api,
  storage: AsyncStorage,
  getFileStorage: () => getAppServices().fileStorage,
  createId: randomUUID,
  onChange: (state) => useMessageStore.setState(state),
  onUploadProgress: (messageId, fraction) =>
    useMessageStore.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [messageId]: fraction },
    })),
  onSent: (message) => receiveMessages([message]),
});

/** A burst of events causes two refetches, and none cancels another. */
export const refreshConversations = coalesceRuns(() => invalidateResources('conversations'));

/** Takes live, missed and newly sent messages, in any order and any number of times. */
export function receiveMessages(messages: Message[]): void {
  const receivedMessages = { ...useMessageStore.getState().receivedMessages };
  for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
    const newMessages = messages.filter((message) => message.conversationId === conversationId);
    receivedMessages[conversationId] = mergeMessages(newMessages, receivedMessages[conversationId] ?? []);
  }
  useMessageStore.setState({ receivedMessages });
  outbox.removeMessages(messages.map(({ id }) => id));
  void refreshConversations();
}

sessionEnds.subscribe(() => {
  outbox.reset();
  useMessageStore.setState(useMessageStore.getInitialState());
});
