import { useState } from 'react';
import { formatCount } from '@/lib/text';
import { pickPhotos, resizePhoto, type PhotoSource, type ResizedPhoto } from '@/services/photos';
import { showSnackbar } from '@/stores/feedback-store';

export interface PhotoPickerOptions {
  remainingCount: number;
  /** Awaited before the camera or gallery opens, since Android may kill the app behind it. */
  onBeforeOpen?(): Promise<unknown>;
  /** Awaited before the first resize, with the URIs of the originals. */
  onPicked?(uris: string[]): Promise<unknown>;
  /** Called once every photo is handled, also after a cancel or a failure. */
  onAfterClose?(): unknown;
  /** Called for each photo in turn. */
  onPhoto(photo: ResizedPhoto, originalUri: string): unknown;
}

export function usePhotoPicker({ remainingCount, onBeforeOpen, onPicked, onAfterClose, onPhoto }: PhotoPickerOptions) {
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function collectPhotos(source: PhotoSource): Promise<void> {
    await onBeforeOpen?.();
    const uris = await pickPhotos(source, remainingCount);
    if (source === 'camera') setIsCameraDenied(uris === 'denied');
    if (uris === 'denied') return;

    const acceptedUris = uris.slice(0, remainingCount);
    await onPicked?.(acceptedUris);
    let addedCount = 0;
    for (const uri of acceptedUris) {
      // One unreadable photo must not drop the others.
      addedCount += await resizePhoto(uri)
        .then((photo) => onPhoto(photo, uri))
        .then(
          () => 1,
          () => 0,
        );
    }
    if (addedCount < uris.length)
      showSnackbar(`${formatCount(uris.length - addedCount, 'photo')} could not be added.`, 'danger');
  }

  async function openPicker(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    await collectPhotos(source).catch(() => showSnackbar(`The ${source} could not be opened.`, 'danger'));
    onAfterClose?.();
    setActiveSource(null);
  }

  return { openPicker, activeSource, isCameraDenied };
}
