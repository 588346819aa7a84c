import { useState } from 'react';
import { uploadFormPhotos, type FormPhoto } from './form-photos';

/** Uploads the value of a PhotoField. `progressById` is for that field, and is empty while nothing is being sent. */
export function useFormPhotoUpload() {
  const [progressById, setProgressById] = useState<Record<string, number>>({});

  function uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
    const upload = uploadFormPhotos(photos, (photoId, fraction) => setProgressById({ [photoId]: fraction }));
    return upload.finally(() => setProgressById({}));
  }

  return { uploadPhotos, progressById };
}
