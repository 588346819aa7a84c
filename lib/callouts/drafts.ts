import type { FileStorage } from '../storage/types';
import {
  changePhoto,
  getPhotoFileName,
  isEditable,
  MAX_PHOTO_COUNT,
  type CalloutFields,
  type LocalCallout,
  type PhotoLabel,
} from './local-callout';
import type { CalloutRepository } from './repository';

interface DraftEditorOptions {
  repository: CalloutRepository;
  files: FileStorage;
  /** An ISO 8601 instant. */
  getNow(): string;
  createId(): string;
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** Changes drafts and rejected callouts. A callout that the queue may be sending is never changed. */
export function createDraftEditor({ repository, files, getNow, createId }: DraftEditorOptions) {
  function findEditable(id: string): LocalCallout | undefined {
    const callout = repository.findCallout(id);
    return callout && isEditable(callout) ? callout : undefined;
  }

  async function editCallout(id: string, applyChange: (callout: LocalCallout) => LocalCallout): Promise<boolean> {
    return findEditable(id) ? repository.updateCallout(id, applyChange) : false;
  }

  function assertAcceptsPhoto(id: string): void {
    const callout = findEditable(id);
    if (!callout) throw new Error(`Callout ${id} is missing or not editable`);
    if (callout.photos.length >= MAX_PHOTO_COUNT)
      throw new Error(`Callout ${id} already has ${MAX_PHOTO_COUNT} photos`);
  }

  /** Lists a photo whose file is already in the callout's directory. */
  async function appendPhoto(id: string, photoId: string): Promise<void> {
    assertAcceptsPhoto(id);
    const fileName = getPhotoFileName(id, photoId);
    const photo = { id: photoId, fileName, takenAt: getNow(), caption: '', tag: null, isUploaded: false };
    await editCallout(id, (callout) => ({
      ...callout,
      photos: [...callout.photos.filter((candidate) => candidate.id !== photoId), photo],
      pickedPhotos: callout.pickedPhotos.filter((candidate) => candidate.id !== photoId),
    }));
  }

  return {
    appendPhoto,

    openPicker(id: string): Promise<boolean> {
      return editCallout(id, (callout) => ({ ...callout, isPickerOpen: true }));
    },

    /** Stores the URIs of the originals, so that a restart during their resize does not lose them. */
    recordPickedPhotos(id: string, uris: string[]): Promise<boolean> {
      const pickedPhotos = uris.map((uri) => ({ id: createId(), uri }));
      return editCallout(id, (callout) => ({ ...callout, pickedPhotos: [...callout.pickedPhotos, ...pickedPhotos] }));
    },

    /** `uri` is the resized copy of `originalUri`. Both are in the purgeable cache directory. */
    async addPhoto(id: string, uri: string, originalUri?: string): Promise<void> {
      assertAcceptsPhoto(id);
      const photoId = findEditable(id)?.pickedPhotos.find((photo) => photo.uri === originalUri)?.id ?? createId();
      await files.importFile(uri, getPhotoFileName(id, photoId));
      await appendPhoto(id, photoId);
    },

    /** With `discardsIfEmpty`, a draft that has no photo is deleted. */
    async closePicker(id: string, { discardsIfEmpty = false } = {}): Promise<void> {
      if (discardsIfEmpty && findEditable(id)?.photos.length === 0) await repository.deleteCallout(id);
      else await editCallout(id, (callout) => ({ ...callout, isPickerOpen: false, pickedPhotos: [] }));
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
