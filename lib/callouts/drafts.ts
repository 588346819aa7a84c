import type { FileStorage } from '../storage/types';
import {
  changePhoto,
  getPhotoDirectory,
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

  /** `uri` is a resized photo in the purgeable cache directory. */
  async function addPhoto(id: string, uri: string): Promise<void> {
    assertAcceptsPhoto(id);
    const photoId = createId();
    const fileName = `${getPhotoDirectory(id)}/${photoId}.jpg`;
    await files.importFile(uri, fileName);
    assertAcceptsPhoto(id);
    const photo = { id: photoId, fileName, takenAt: getNow(), caption: '', tag: null, isUploaded: false };
    await editCallout(id, (callout) => ({ ...callout, photos: [...callout.photos, photo] }));
  }

  function setPickerOpen(id: string, isPickerOpen: boolean): Promise<boolean> {
    return editCallout(id, (callout) => ({ ...callout, isPickerOpen }));
  }

  return {
    addPhoto,
    setPickerOpen,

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

    /**
     * Android may kill the app while the camera is open. This adds the photos that `collectPendingUris` yields to the
     * callout that opened it, and resolves to that callout's id if there were any.
     */
    async recoverPickerResult(collectPendingUris: () => Promise<string[]>): Promise<string | null> {
      await repository.loadCallouts();
      const waitingCallouts = repository.listCallouts().filter(({ isPickerOpen }) => isPickerOpen);
      const target = waitingCallouts[0];
      if (!target) return null;
      try {
        const uris = await collectPendingUris();
        for (const uri of uris) await addPhoto(target.id, uri);
        return uris.length > 0 ? target.id : null;
      } finally {
        for (const { id } of waitingCallouts) await setPickerOpen(id, false);
      }
    },
  };
}
