import { useShallow } from 'zustand/react/shallow';
import { countUnsentMessages } from '@/lib/messages/outbox-state';
import { requestConfirmation } from '@/stores/feedback-store';
import { outbox, useMessageStore } from '@/stores/message-store';

/** The messages that are being sent or have failed, oldest first. */
export function useOutgoingMessages(conversationId: string) {
  return useMessageStore(
    useShallow((state) => state.outgoingMessages.filter((message) => message.conversationId === conversationId)),
  );
}

/** Counts what a sign-out would delete: unconfirmed messages, and drafts with text or an attachment. */
export function useUnsentMessageCount(): number {
  return useMessageStore(countUnsentMessages);
}

/** Undefined until the upload starts. */
export function useUploadProgress(messageId: string): number | undefined {
  return useMessageStore((state) => state.uploadProgress[messageId]);
}

export function retryMessage(id: string): void {
  void outbox.retryMessage(id);
}

export async function discardMessage(id: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this message?',
    message: 'It will be removed from this phone and not sent.',
    confirmLabel: 'Delete message',
    isDestructive: true,
  });
  if (isConfirmed) outbox.removeMessages([id]);
}
