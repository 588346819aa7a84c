import { router } from 'expo-router';
import { useEffect } from 'react';
import type { PickedFile } from '@/lib/messages/outbox';
import { EMPTY_DRAFT, isDraftEmpty } from '@/lib/messages/outbox-state';
import { pickDocument } from '@/services/files';
import { getPendingPhotos, resizePhoto, type ResizedPhoto } from '@/services/photos';
import { showSnackbar } from '@/stores/feedback-store';
import { outbox, useMessageStore } from '@/stores/message-store';
import { useActionMutation } from '../api/use-action-mutation';
import { useDiscardConfirmation } from '../forms/use-discard-confirmation';
import { usePhotoPicker } from '../photos/use-photo-picker';

const MAX_ATTACHMENT_COUNT = 10;

export function useDraft(conversationId: string) {
  return useMessageStore((state) => state.drafts[conversationId] ?? EMPTY_DRAFT);
}

export function useComposer(conversationId: string) {
  const draft = useDraft(conversationId);
  const remainingCount = MAX_ATTACHMENT_COUNT - draft.attachments.length;
  const { openPicker, activeSource, isCameraDenied, failedPhotos } = usePhotoPicker({
    remainingCount,
    onBeforeOpen: () => outbox.setPickerConversation(conversationId),
    onAfterClose: () => outbox.setPickerConversation(undefined),
    onPhoto: (photo) => outbox.addAttachment(conversationId, toPickedFile(photo)),
  });
  // A failed photo is the only input that the stored draft lacks.
  useDiscardConfirmation(failedPhotos.count > 0);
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
    failedPhotos,
    attachPhotos: openPicker,
    attachDocument: documentPicking.run,
    removeAttachment: (attachmentId: string) => outbox.removeAttachment(conversationId, attachmentId),
    setText: (text: string) => outbox.setDraftText(conversationId, text),
    sendDraft: () => void outbox.sendDraft(conversationId),
  };
}

/** Restores drafts, and reopens the thread with the photo that the camera returned after Android killed the app. */
export function useOutboxRestore(): void {
  useEffect(() => {
    void outbox.restore().then(recoverPendingPhotos);
  }, []);
}

async function recoverPendingPhotos(): Promise<void> {
  try {
    const conversationId = await outbox.recoverPickerResult(resizePendingPhotos);
    if (conversationId) router.push(`/conversations/${conversationId}`);
  } catch {
    showSnackbar('The last photo could not be added to your message. Take it again.', 'danger');
  }
}

async function resizePendingPhotos(): Promise<PickedFile[]> {
  const files = [];
  for (const uri of await getPendingPhotos()) files.push(toPickedFile(await resizePhoto(uri)));
  return files;
}

function toPickedFile({ uri, ...imageSize }: ResizedPhoto): PickedFile {
  return { uri, imageSize, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}
