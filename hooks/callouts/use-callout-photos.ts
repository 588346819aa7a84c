import { useState } from 'react';
import { MAX_PHOTO_COUNT, type LocalPhoto, type PhotoLabel } from '@/lib/callouts/local-callout';
import { requestConfirmation, showSnackbar } from '@/stores/feedback-store';
import type { FailedPhotos } from '../photos/use-photo-picker';
import { usePhotoSource } from '../photos/use-photo-source';
import { useCalloutOutbox, usePhotosWithUris, useUnsentCallout } from './use-unsent-callouts';

export interface CalloutPhotoOptions {
  /** Stores the form's values, which creates the draft. */
  saveDraft(): Promise<unknown>;
  /** True for a new callout with nothing typed, which a cancelled picker must not leave as a draft. */
  isUntouched(): boolean;
}

/** The photos of a callout that is being edited. */
export function useCalloutPhotos(id: string, { saveDraft, isUntouched }: CalloutPhotoOptions) {
  const { drafts, photoImporter } = useCalloutOutbox();
  const { photos = [], pickedPhotos = [], isPickerOpen = false } = useUnsentCallout(id) ?? {};
  const [isRetrying, setIsRetrying] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length - pickedPhotos.length;

  const source = usePhotoSource({
    remainingCount,
    async onBeforeOpen() {
      await saveDraft();
      await drafts.openPicker(id);
    },
    onPicked: (uris) => photoImporter.importPhotos(id, uris),
    onAfterClose: () => drafts.closePicker(id, { discardsIfEmpty: isUntouched() }),
  });

  async function retryFailedPhotos(): Promise<void> {
    setIsRetrying(true);
    if (!(await photoImporter.retryPickedPhotos(id))) showSnackbar('That did not work. Nothing was deleted.', 'danger');
    setIsRetrying(false);
  }

  const failedPhotos: FailedPhotos = {
    // While the picker is open, `pickedPhotos` also holds the photos that are still being resized.
    count: isPickerOpen && !isRetrying ? 0 : pickedPhotos.length,
    isRetrying,
    retry: () => void retryFailedPhotos(),
    discard: () =>
      void drafts.removePickedPhotos(
        id,
        pickedPhotos.map((photo) => photo.id),
      ),
  };

  return {
    photos: usePhotosWithUris(photos),
    source,
    failedPhotos,
    canAddPhotos: remainingCount > 0 && !isPickerOpen,
    labelPhoto: (photoId: string, label: PhotoLabel) => drafts.labelPhoto(id, photoId, label),
    async removePhoto(photo: LocalPhoto): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: 'Remove this photo?',
        message: 'A photo taken with the camera is not kept anywhere else.',
        confirmLabel: 'Remove',
        cancelLabel: 'Keep it',
        isDestructive: true,
      });
      if (isConfirmed) await drafts.removePhoto(id, photo.id);
    },
  };
}
