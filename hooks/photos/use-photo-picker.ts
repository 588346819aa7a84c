import { useState } from 'react';
import { formatCount } from '@/lib/text';
import { resizePhoto, type PhotoSource, type ResizedPhoto } from '@/services/photos';
import { showSnackbar } from '@/stores/feedback-store';
import { usePhotoSource, type PhotoSourceOptions } from './use-photo-source';

interface PhotoPickerOptions extends Omit<PhotoSourceOptions, 'onPicked'> {
  /** Called for each photo in turn. */
  onPhoto(photo: ResizedPhoto): unknown;
}

/** Photos that could not be resized or stored, and whose originals are kept. */
export interface FailedPhotos {
  count: number;
  isRetrying: boolean;
  retry(): void;
  discard(): void;
}

/** Picks and resizes photos. A camera photo that fails exists nowhere else, so it waits in `failedPhotos`. */
export function usePhotoPicker({ onPhoto, ...options }: PhotoPickerOptions) {
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const [isRetrying, setIsRetrying] = useState(false);

  /** Resolves to the URIs that failed. One failure does not stop the others. */
  async function addPhotos(uris: string[]): Promise<string[]> {
    const rejectedUris: string[] = [];
    for (const uri of uris)
      await resizePhoto(uri)
        .then(onPhoto)
        .catch(() => rejectedUris.push(uri));
    if (rejectedUris.length > 0)
      showSnackbar(`${formatCount(rejectedUris.length, 'photo')} could not be added.`, 'danger');
    return rejectedUris;
  }

  async function handlePicked(uris: string[], source: PhotoSource): Promise<void> {
    const rejectedUris = await addPhotos(uris);
    if (source === 'camera') setFailedUris((currentUris) => [...currentUris, ...rejectedUris]);
  }

  async function retryFailedPhotos(): Promise<void> {
    setIsRetrying(true);
    const retriedUris = failedUris.slice(0, options.remainingCount);
    if (retriedUris.length === 0) showSnackbar('Remove another photo to make room.', 'danger');
    const rejectedUris = await addPhotos(retriedUris);
    setFailedUris((uris) => uris.filter((uri) => !retriedUris.includes(uri) || rejectedUris.includes(uri)));
    setIsRetrying(false);
  }

  const failedPhotos: FailedPhotos = {
    count: failedUris.length,
    isRetrying,
    retry: () => void retryFailedPhotos(),
    discard: () => setFailedUris([]),
  };
  return { ...usePhotoSource({ ...options, onPicked: handlePicked }), failedPhotos };
}
