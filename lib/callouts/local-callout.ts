import { z } from 'zod';

export const MAX_PHOTO_COUNT = 20;

export const calloutFieldsSchema = z.object({
  /** `id` is null for a typed name. */
  client: z.object({ id: z.string().nullable(), name: z.string() }).nullable(),
  job: z.object({ id: z.string(), title: z.string() }).nullable(),
  address: z.string(),
  comments: z.string(),
  urgent: z.boolean(),
});

const localPhotoSchema = z.object({
  /** Also the media id, so that a repeated upload stores nothing twice. */
  id: z.string(),
  /** A FileStorage name. */
  fileName: z.string(),
  takenAt: z.string(),
  caption: z.string(),
  tag: z.enum(['before', 'after']).nullable(),
  isUploaded: z.boolean(),
});

const pickedPhotoSchema = z.object({
  id: z.string(),
  /** Where the picker left the original. It is read only until the file is moved to `getOriginalFileName`. */
  uri: z.string(),
});

/** The stored format. A change that old records do not satisfy needs a new STORAGE_VERSION and a migration. */
export const localCalloutSchema = z.object({
  id: z.string(),
  syncState: z.enum(['draft', 'pending', 'failed']),
  fields: calloutFieldsSchema,
  photos: z.array(localPhotoSchema),
  /** When it was first submitted; for a draft, when it was started. */
  createdAt: z.string(),
  /** Set while `syncState` is `failed`. A rejected callout waits for its author; any other is retried. */
  failure: z.object({ message: z.string(), isRejected: z.boolean() }).nullable(),
  /** True from before the camera or gallery opens until its last photo is stored. */
  isPickerOpen: z.boolean(),
  /** The picker's originals that are not yet resized into `photos` under their `id`. They block the submit. */
  pickedPhotos: z.array(pickedPhotoSchema).default([]),
});

export type CalloutFields = z.output<typeof calloutFieldsSchema>;
export type LocalPhoto = z.output<typeof localPhotoSchema>;
export type PickedPhoto = z.output<typeof pickedPhotoSchema>;
export type PhotoLabel = Pick<LocalPhoto, 'caption' | 'tag'>;
/** A callout that the server has not confirmed. */
export type LocalCallout = z.output<typeof localCalloutSchema>;

export const PHOTO_TAG_LABELS = { before: 'Before', after: 'After' };

export const EMPTY_FIELDS: CalloutFields = { client: null, job: null, address: '', comments: '', urgent: false };

export function isEditable({ syncState, failure }: LocalCallout): boolean {
  return syncState === 'draft' || failure?.isRejected === true;
}

export function getPhotoDirectory(calloutId: string): string {
  return `callouts/${calloutId}`;
}

export function getPhotoFileName(calloutId: string, photoId: string): string {
  return `${getPhotoDirectory(calloutId)}/${photoId}.jpg`;
}

export function getOriginalDirectory(calloutId: string): string {
  return `${getPhotoDirectory(calloutId)}/originals`;
}

export function getOriginalFileName(calloutId: string, photoId: string): string {
  return `${getOriginalDirectory(calloutId)}/${photoId}`;
}

export function countPhotos({ photos, pickedPhotos }: LocalCallout): number {
  return photos.length + pickedPhotos.length;
}

export function changePhoto(callout: LocalCallout, photoId: string, changes: Partial<LocalPhoto>): LocalCallout {
  return {
    ...callout,
    photos: callout.photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  };
}
