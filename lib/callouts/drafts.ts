import type { FileStorage } from '../storage/types';
import {
  changePhoto,
  countPhotos,
  getOriginalFileName,
  getPhotoFileName,
  isEditable,
  MAX_PHOTO_COUNT,
  type CalloutFields,
  type LocalCallout,
  type PhotoLabel,
  type PickedPhoto,
} from './local-callout';
import type { CalloutRepository } from './repository';

interface DraftEditorOptions {
  repository: CalloutRepository;
  files: FileStorage;
  /** An ISO 8601 instant. */
  getNow(): string;
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** Changes drafts and rejected callouts. A callout that the queue may be sending is never changed. */
export function createDraftEditor({ repository, files, getNow }: DraftEditorOptions) {
  function findEditable(id: string): LocalCallout | undefined {
    const callout = repository.findCallout(id);
    return callout && isEditable(callout) ? callout : undefined;
  }

  async function editCallout(id: string, applyChange: (callout: LocalCallout) => LocalCallout): Promise<boolean> {
    return findEditable(id) ? repository.updateCallout(id, applyChange) : false;
  }

  return {
    openPicker(id: string): Promise<boolean> {
      return editCallout(id, (callout) => ({ ...callout, isPickerOpen: true }));
    },

    /** With `discardsIfEmpty`, a draft that has no photo is deleted. */
    async closePicker(id: string, { discardsIfEmpty = false } = {}): Promise<void> {
      const callout = findEditable(id);
      if (discardsIfEmpty && callout && countPhotos(callout) === 0) await repository.deleteCallout(id);
      else await editCallout(id, (current) => ({ ...current, isPickerOpen: false }));
    },

    appendPickedPhotos(id: string, pickedPhotos: PickedPhoto[]): Promise<boolean> {
      return editCallout(id, (callout) => ({ ...callout, pickedPhotos: [...callout.pickedPhotos, ...pickedPhotos] }));
    },

    async removePickedPhotos(id: string, photoIds: string[]): Promise<void> {
      if (!findEditable(id)) return;
      // The files go first: on a full storage the record cannot be written until they have freed their space.
      for (const photoId of photoIds) await files.deleteFile(getOriginalFileName(id, photoId)).catch(() => undefined);
      await editCallout(id, (callout) => ({
        ...callout,
        pickedPhotos: callout.pickedPhotos.filter((photo) => !photoIds.includes(photo.id)),
      }));
    },

    /** Lists a photo whose resized file is already in the callout's directory. */
    async appendPhoto(id: string, photoId: string): Promise<void> {
      const photoCount = findEditable(id)?.photos.length;
      if (photoCount === undefined) throw new Error(`Callout ${id} is missing or not editable`);
      if (photoCount >= MAX_PHOTO_COUNT) throw new Error(`Callout ${id} already has ${MAX_PHOTO_COUNT} photos`);

      const fileName = getPhotoFileName(id, photoId);
      const photo = { id: photoId, fileName, takenAt: getNow(), caption: '', tag: null, isUploaded: false };
      await editCallout(id, (callout) => ({
        ...callout,
        photos: [...callout.photos.filter((candidate) => candidate.id !== photoId), photo],
        pickedPhotos: callout.pickedPhotos.filter((candidate) => candidate.id !== photoId),
      }));
    },

    /** Creates the draft on the first call. */
    saveFields(id: string, fields: CalloutFields): Promise<boolean> {
      if (repository.findCallout(id)) return editCallout(id, (callout) => ({ ...callout, fields }));
      const createdAt = getNow();
      return repository.saveCallout({
        id,
        fields,
        createdAt,
        syncState: 'draft',
        photos: [],
        failure: null,
        isPickerOpen: false,
        pickedPhotos: [],
      });
    },

    labelPhoto(id: string, photoId: string, { caption, tag }: PhotoLabel): Promise<boolean> {
      return editCallout(id, (callout) => changePhoto(callout, photoId, { caption, tag }));
    },

    async removePhoto(id: string, photoId: string): Promise<void> {
      const photo = findEditable(id)?.photos.find((candidate) => candidate.id === photoId);
      if (!photo) return;
      const isSaved = await editCallout(id, (callout) => ({
        ...callout,
        photos: callout.photos.filter((candidate) => candidate !== photo),
      }));
      // A file that stays is deleted with the callout's directory.
      if (isSaved) await files.deleteFile(photo.fileName).catch(() => undefined);
    },

    async discardCallout(id: string): Promise<void> {
      if (findEditable(id)) await repository.deleteCallout(id);
    },
  };
}
