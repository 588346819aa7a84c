import { EMPTY_DRAFT, isDraftEmpty } from '@/lib/messages/outbox-state';
import { pickDocument } from '@/services/files';
import { outbox, useMessageStore } from '@/stores/message-store';
import { useActionMutation } from '../api/use-action-mutation';
import { usePhotoPicker } from '../photos/use-photo-picker';

const MAX_ATTACHMENT_COUNT = 10;

export function useDraft(conversationId: string) {
  return useMessageStore((state) => state.drafts[conversationId] ?? EMPTY_DRAFT);
}

export function useComposer(conversationId: string) {
  const draft = useDraft(conversationId);
  const remainingCount = MAX_ATTACHMENT_COUNT - draft.attachments.length;
  const { openPicker, activeSource, isCameraDenied } = usePhotoPicker({
    remainingCount,
    onPhoto: ({ uri, ...imageSize }) =>
      outbox.addAttachment(conversationId, { uri, imageSize, fileName: 'photo.jpg', mimeType: 'image/jpeg' }),
  });
  const documentPicking = useActionMutation({
    async mutationFn() {
      const file = await pickDocument();
      if (file) await outbox.addAttachment(conversationId, file);
    },
  });

  return {
    draft,
    isEmpty: isDraftEmpty(draft),
    canAttach: remainingCount > 0,
    isAttaching: activeSource !== null || documentPicking.isPending,
    isCameraDenied,
    attachPhotos: openPicker,
    attachDocument: documentPicking.run,
    removeAttachment: (attachmentId: string) => outbox.removeAttachment(conversationId, attachmentId),
    setText: (text: string) => outbox.setDraftText(conversationId, text),
    sendDraft: () => void outbox.sendDraft(conversationId),
  };
}
