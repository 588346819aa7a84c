import { ApiError, getErrorMessage } from '../api/errors';
import type { RequestBody, Schemas } from '../api/types';
import type { MediaUpload } from '../api/uploads';
import type { FileStorage } from '../storage/types';
import { getStateAfterError, isRejection, RejectedPhotoError } from './failures';
import { changePhoto, isEditable, type LocalCallout, type LocalPhoto } from './local-callout';
import type { CalloutRepository } from './repository';
import { buildCalloutRequest, hasEveryPhoto, matchesRequest } from './request';

type Callout = Schemas['Callout'];

interface CalloutTransport {
  uploadPhoto(upload: MediaUpload): Promise<Schemas['Media']>;
  createCallout(body: RequestBody<'createCallout'>): Promise<Callout>;
  updateCallout(id: string, body: RequestBody<'updateCallout'>): Promise<Callout>;
}

export interface UploadProgress {
  calloutId: string;
  photoId: string;
  fraction: number;
}

interface QueueOptions {
  repository: CalloutRepository;
  files: FileStorage;
  transport: CalloutTransport;
  /** An ISO 8601 instant. */
  getNow(): string;
  /** Receives null when no photo is being uploaded. */
  onProgress(progress: UploadProgress | null): void;
  /** Called before the local copy is deleted. */
  onSynced(callout: Callout): void;
}

/** Sends one author's submitted callouts, one at a time. Every request is idempotent, so any step may be repeated. */
export class CalloutQueue {
  private activeRun: Promise<void> | null = null;
  private readonly attemptedIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly options: QueueOptions) {}

  /** Queues a draft, or a failed callout again. Resolves to whether that was stored, without waiting for the server. */
  async submitCallout(id: string): Promise<boolean> {
    const { repository, getNow } = this.options;
    // A queued callout is not editable, so it could neither take the remaining photos nor clear `isPickerOpen`.
    if (repository.findCallout(id)?.isPickerOpen) return false;

    const isSaved = await repository.updateCallout(id, (callout) => ({
      ...callout,
      syncState: 'pending',
      failure: null,
      createdAt: callout.syncState === 'draft' ? getNow() : callout.createdAt,
    }));
    this.attemptedIds.delete(id);
    void this.run();
    return isSaved;
  }

  /** Attempts each queued callout once. A call during a run joins that run. It never rejects. */
  run(): Promise<void> {
    this.activeRun ??= this.sendCallouts();
    return this.activeRun;
  }

  /** No request starts after this, so nothing is sent with the next employee's token. */
  stop(): void {
    this.isStopped = true;
    void this.options.repository.retryFailedWrites();
  }

  private async sendCallouts(): Promise<void> {
    try {
      await this.options.repository.loadCallouts();
      await this.options.repository.retryFailedWrites();
      for (let callout = this.findNextCallout(); callout; callout = this.findNextCallout()) {
        this.attemptedIds.add(callout.id);
        await this.sendCallout(callout);
      }
    } finally {
      this.attemptedIds.clear();
      this.activeRun = null;
    }
  }

  private findNextCallout(): LocalCallout | undefined {
    if (this.isStopped) return undefined;
    return this.options.repository
      .listCallouts()
      .filter((callout) => !isEditable(callout) && !this.attemptedIds.has(callout.id))
      .sort(comparePriority)[0];
  }

  private async sendCallout(callout: LocalCallout): Promise<void> {
    const { repository, onProgress, onSynced } = this.options;
    try {
      const syncedCallout = await this.uploadAndSave(callout);
      this.assertRunning();
      onSynced(syncedCallout);
      await repository.deleteCallout(callout.id);
    } catch (error) {
      if (this.isStopped) return;
      await repository.updateCallout(callout.id, (current) => ({ ...current, ...getStateAfterError(error) }));
    } finally {
      onProgress(null);
    }
  }

  private async uploadAndSave(callout: LocalCallout): Promise<Callout> {
    // A sync deletes the callout's directory, with the originals that are still waiting for a retry.
    if (callout.pickedPhotos.length > 0) {
      throw new RejectedPhotoError(
        callout.photos.length,
        'It is not added yet. Edit the callout to retry or discard it.',
      );
    }
    try {
      await this.uploadPhotos(callout);
      return await this.saveOnServer(callout);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'upload_missing')) throw error;
    }
    // The server deletes uploads that stay unattached for a week, and does not say which ones are gone.
    this.assertRunning();
    const resetCallout = { ...callout, photos: callout.photos.map((photo) => ({ ...photo, isUploaded: false })) };
    await this.options.repository.saveCallout(resetCallout);
    await this.uploadPhotos(resetCallout);
    return this.saveOnServer(resetCallout);
  }

  private async uploadPhotos({ id, photos }: LocalCallout): Promise<void> {
    for (const [photoIndex, photo] of photos.entries()) {
      if (photo.isUploaded) continue;
      await this.uploadPhoto(id, photo, photoIndex);
      this.assertRunning();
      await this.options.repository.updateCallout(id, (callout) =>
        changePhoto(callout, photo.id, { isUploaded: true }),
      );
    }
  }

  private async uploadPhoto(
    calloutId: string,
    { id, fileName, takenAt }: LocalPhoto,
    photoIndex: number,
  ): Promise<void> {
    const { files, transport, onProgress } = this.options;
    // React Native reports a missing file part as a network error, which would leave the callout pending for ever.
    if (!(await files.hasFile(fileName))) {
      throw new RejectedPhotoError(photoIndex, 'It is no longer on this phone. Remove it to send the rest.');
    }
    const file = { uri: await files.getUri(fileName), fileName: 'photo.jpg', mimeType: 'image/jpeg' };
    const reportProgress = (fraction: number) => onProgress({ calloutId, photoId: id, fraction });

    this.assertRunning();
    reportProgress(0);
    const media = await transport.uploadPhoto({ ...file, id, takenAt, onProgress: reportProgress }).catch((error) => {
      throw isRejection(error) ? new RejectedPhotoError(photoIndex, getErrorMessage(error)) : error;
    });
    if (media.id !== id) throw new Error(`The response to the upload of photo ${id} has another id`);
  }

  private async saveOnServer(localCallout: LocalCallout): Promise<Callout> {
    const { transport } = this.options;
    const { id, createdAt } = localCallout;
    const request = buildCalloutRequest(localCallout);

    this.assertRunning();
    let callout = await transport.createCallout({ ...request, id, createdAt });
    if (callout.id === id && !matchesRequest(callout, request)) {
      this.assertRunning();
      callout = await transport.updateCallout(id, request);
    }
    if (!hasEveryPhoto(callout, localCallout))
      throw new Error(`The response does not confirm callout ${id} and its photos`);
    return callout;
  }

  private assertRunning(): void {
    if (this.isStopped) throw new Error('The callout queue was stopped');
  }
}

/** Urgent callouts first, then those that have not failed, then the oldest. */
function comparePriority(left: LocalCallout, right: LocalCallout): number {
  return (
    Number(right.fields.urgent) - Number(left.fields.urgent) ||
    Number(left.failure !== null) - Number(right.failure !== null) ||
    Date.parse(left.createdAt) - Date.parse(right.createdAt)
  );
}
