import { useState } from 'react';
import { formatCount } from '@/lib/text';
import { pickPhotos, type PhotoSource } from '@/services/photos';
import { showSnackbar } from '@/stores/feedback-store';

export interface PhotoSourceOptions {
  remainingCount: number;
  /** Awaited before the camera or gallery opens, since Android may kill the app behind it. */
  onBeforeOpen?(): Promise<unknown>;
  /** Awaited with the URIs of the originals, at most `remainingCount`. */
  onPicked(uris: string[], source: PhotoSource): Promise<unknown>;
  /** Called once every photo is handled, also after a cancel or a failure. */
  onAfterClose?(): unknown;
}

export type PhotoSourceState = ReturnType<typeof usePhotoSource>;

/** Opens the camera or the gallery. */
export function usePhotoSource({ remainingCount, onBeforeOpen, onPicked, onAfterClose }: PhotoSourceOptions) {
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function collectPhotos(source: PhotoSource): Promise<void> {
    await onBeforeOpen?.();
    const uris = await pickPhotos(source, remainingCount);
    if (source === 'camera') setIsCameraDenied(uris === 'denied');
    if (uris === 'denied') return;

    // The document picker that older Android versions fall back to ignores the selection limit.
    if (uris.length > remainingCount)
      showSnackbar(`There is only room for ${formatCount(remainingCount, 'more photo')}.`, 'danger');
    await onPicked(uris.slice(0, remainingCount), source);
  }

  async function openPicker(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    await collectPhotos(source).catch(() =>
      showSnackbar(`The ${source} did not return a photo. Check that the phone has free storage.`, 'danger'),
    );
    onAfterClose?.();
    setActiveSource(null);
  }

  return { openPicker, activeSource, isCameraDenied };
}
