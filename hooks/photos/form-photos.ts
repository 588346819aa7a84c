import { z } from 'zod';
import { uploadMedia } from '@/lib/api/uploads';
import { getAppServices } from '@/services/app-services';
import { api } from '@/stores/api';

/** The value of a PhotoField: `url` for a stored photo, `localUri` for one that the form still has to upload. */
export const formPhotosSchema = z.array(
  z.object({ id: z.string(), url: z.string().optional(), localUri: z.string().optional() }),
);

export type FormPhoto = z.output<typeof formPhotosSchema>[number];

/** The PhotoField value for a record's `photoUrl` or `imageUrl`. */
export function toFormPhotos(url: string | null | undefined): FormPhoto[] {
  return url ? [{ id: url.slice('/media/'.length), url }] : [];
}

/** Uploads the new photos and returns the media ids of all. `onProgress` receives a fraction for each photo id. */
export async function uploadFormPhotos(
  photos: FormPhoto[],
  onProgress?: (photoId: string, fraction: number) => void,
): Promise<string[]> {
  for (const { id, localUri } of photos) {
    if (!localUri) continue;
    const file = { uri: localUri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
    await uploadMedia(api, getAppServices().fileStorage, {
      ...file,
      id,
      onProgress: (fraction) => onProgress?.(id, fraction),
    });
  }
  return photos.map(({ id }) => id);
}
