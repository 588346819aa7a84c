import type { FileStorage } from '../storage/types';
import type { DraftEditor } from './drafts';
import {
  getOriginalDirectory,
  getOriginalFileName,
  getPhotoDirectory,
  getPhotoFileName,
  isEditable,
  MAX_PHOTO_COUNT,
  type LocalCallout,
  type PickedPhoto,
} from './local-callout';
import type { CalloutRepository } from './repository';

interface PhotoImporterOptions {
  repository: CalloutRepository;
  files: FileStorage;
  drafts: DraftEditor;
  resizePhoto(uri: string): Promise<{ uri: string }>;
  /** The picker's result, if Android killed the app while the picker was open. */
  getPendingPhotos(): Promise<string[]>;
  createId(): string;
}

interface RecoveryResult {
  /** A callout that gained photos, or whose picker was open and left photos to retry. */
  calloutId: string | null;
  /** Picked photos whose original the system purged before it could be moved. */
  lostCount: number;
}

/**
 * Turns a picker's originals into a callout's photos. An original is deleted only after its resized copy is stored, and
 * both are moved rather than copied, which is atomic and needs no free space.
 */
export class PhotoImporter {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: PhotoImporterOptions) {}

  /** A photo that cannot be resized or stored stays in `pickedPhotos`, and does not stop the others. */
  async importPhotos(id: string, uris: string[]): Promise<void> {
    await this.recordPickedPhotos(id, uris);
    await this.runSerially(() => this.processPickedPhotos(id));
  }

  /** Resolves to whether every picked photo was added. */
  async retryPickedPhotos(id: string): Promise<boolean> {
    await this.options.drafts.openPicker(id);
    await this.runSerially(() => this.processPickedPhotos(id));
    await this.options.drafts.closePicker(id);
    return this.listPickedPhotos(id).length === 0;
  }

  /** Adds to each editable callout the photos that an earlier process took but did not finish storing. */
  async recoverPhotos(): Promise<RecoveryResult> {
    const { repository } = this.options;
    await repository.loadCallouts();

    const result: RecoveryResult = { calloutId: null, lostCount: 0 };
    for (const callout of repository.listCallouts().filter(isEditable)) {
      result.lostCount += await this.runSerially(() => this.recoverCallout(callout));
      const { photos = [], pickedPhotos = [] } = repository.findCallout(callout.id) ?? {};
      if (photos.length > callout.photos.length || (callout.isPickerOpen && pickedPhotos.length > 0))
        result.calloutId = callout.id;
    }
    return result;
  }

  /** A move deletes its destination first, so two overlapping moves of one original would delete its only copy. */
  private runSerially<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask);
    this.lastTask = task.catch(() => undefined);
    return task;
  }

  private async recordPickedPhotos(id: string, uris: string[]): Promise<void> {
    const { drafts, createId } = this.options;
    const pickedPhotos = uris.map((uri) => ({ id: createId(), uri }));
    await drafts.appendPickedPhotos(id, pickedPhotos);
  }

  /** Resolves to the number of lost photos. */
  private async recoverCallout({ id, isPickerOpen }: LocalCallout): Promise<number> {
    const { drafts, getPendingPhotos } = this.options;
    await this.addUnlistedFiles(id);
    if (!isPickerOpen && this.listPickedPhotos(id).length === 0) return 0;

    await drafts.openPicker(id);
    if (isPickerOpen) await this.recordPickedPhotos(id, await getPendingPhotos().catch(() => []));
    await this.processPickedPhotos(id);
    const lostIds = [];
    for (const photo of this.listPickedPhotos(id)) if (!(await this.hasOriginal(id, photo))) lostIds.push(photo.id);
    await drafts.removePickedPhotos(id, lostIds);
    await drafts.closePicker(id);
    return lostIds.length;
  }

  private async processPickedPhotos(id: string): Promise<void> {
    const { files } = this.options;
    const pickedPhotos = this.listPickedPhotos(id);
    // Every original leaves the purgeable cache directory before the first resize, which may exhaust the memory.
    for (const photo of pickedPhotos) {
      const originalName = getOriginalFileName(id, photo.id);
      if (!(await files.hasFile(originalName))) await files.moveFile(photo.uri, originalName).catch(() => undefined);
    }
    for (const photo of pickedPhotos) await this.storeResizedPhoto(id, photo).catch(() => undefined);
  }

  private async storeResizedPhoto(id: string, photo: PickedPhoto): Promise<void> {
    const { repository, files, drafts, resizePhoto } = this.options;
    if (repository.findCallout(id)?.photos.length === MAX_PHOTO_COUNT) return;

    const originalName = getOriginalFileName(id, photo.id);
    const originalUri = (await files.hasFile(originalName)) ? await files.getUri(originalName) : photo.uri;
    const resizedPhoto = await resizePhoto(originalUri);
    await files.moveFile(resizedPhoto.uri, getPhotoFileName(id, photo.id));
    await drafts.appendPhoto(id, photo.id);
    await files.deleteFile(originalName);
  }

  /** A file is unlisted when the process ended, or the write of the record failed, after the file was moved. */
  private async addUnlistedFiles(id: string): Promise<void> {
    const { repository, files, drafts } = this.options;
    const isStored = (photoId: string) => repository.findCallout(id)?.photos.some((photo) => photo.id === photoId);
    const findPickedPhoto = (photoId: string) => this.listPickedPhotos(id).find((photo) => photo.id === photoId);

    for (const photoId of await this.listFileIds(getPhotoDirectory(id))) {
      // Version 1.0.0 copied the file, which may be truncated. A photo that still has its original is resized again.
      const pickedPhoto = findPickedPhoto(photoId);
      if (isStored(photoId) || (pickedPhoto && (await this.hasOriginal(id, pickedPhoto)))) continue;
      await drafts.appendPhoto(id, photoId).catch(() => undefined);
    }
    for (const photoId of await this.listFileIds(getOriginalDirectory(id))) {
      const originalName = getOriginalFileName(id, photoId);
      if (isStored(photoId)) await files.deleteFile(originalName).catch(() => undefined);
      else if (!findPickedPhoto(photoId))
        await drafts.appendPickedPhotos(id, [{ id: photoId, uri: await files.getUri(originalName) }]);
    }
  }

  private async hasOriginal(id: string, photo: PickedPhoto): Promise<boolean> {
    const { files } = this.options;
    if (await files.hasFile(getOriginalFileName(id, photo.id))) return true;
    return (await files.getByteSize(photo.uri).catch(() => 0)) > 0;
  }

  private async listFileIds(directory: string): Promise<string[]> {
    const fileNames = await this.options.files.listFiles(directory).catch(() => []);
    return fileNames.map((fileName) => fileName.slice(`${directory}/`.length).replace(/\.jpg$/, ''));
  }

  private listPickedPhotos(id: string): PickedPhoto[] {
    return this.options.repository.findCallout(id)?.pickedPhotos ?? [];
  }
}
