import { randomUUID } from 'node:crypto';
import { ApiError } from '@/lib/api/errors';
import { createDraftEditor } from '@/lib/callouts/drafts';
import { EMPTY_FIELDS } from '@/lib/callouts/local-callout';
import { PhotoImporter } from '@/lib/callouts/photo-importer';
import { CalloutQueue } from '@/lib/callouts/queue';
import { CalloutRepository } from '@/lib/callouts/repository';
import { buildCalloutResponse } from '../factories/callouts';
import { createInMemoryFileStorage, createInMemoryStorage } from './in-memory-storage';

export const VALID_FIELDS = { ...EMPTY_FIELDS, client: { id: null, name: 'Paul Mercier' }, address: '21 Tanners Row' };

const STORAGE_WRITE_METHODS = ['setItem', 'removeItem'];

/** What can happen to one request. `send` applies it on the server. */
export const FAULTS = {
  none: async (send) => send(),
  offline: () => Promise.reject(new ApiError('offline')),
  timeout: () => Promise.reject(new ApiError('timeout')),
  serverError: () => Promise.reject(new ApiError('response', 503)),
  rejection: () =>
    Promise.reject(new ApiError('response', 422, { code: 'invalid_input', message: 'Check the address.' })),
  captivePortal: async () => '<html>Sign in to Wi-Fi</html>',
  lostResponse: async (send) => (send(), FAULTS.timeout()),
  droppedResponse: async (send) => (send(), FAULTS.offline()),
};

/** The server's contract for uploads and callouts: idempotent ids, and `upload_missing`. */
class SimulatedServer {
  uploads = new Map();
  callouts = new Map();
  requests = [];

  uploadPhoto(uploaderId, { id }, content) {
    if (!this.uploads.has(id)) this.uploads.set(id, { uploaderId, content });
    return { id };
  }

  createCallout(authorId, body) {
    return this.callouts.get(body.id) ?? this.updateCallout(authorId, body);
  }

  updateCallout(authorId, body) {
    if (body.photoIds.some((id) => this.uploads.get(id)?.uploaderId !== authorId)) {
      throw new ApiError('response', 422, { code: 'upload_missing', message: 'A file did not reach the server.' });
    }
    this.callouts.set(body.id, buildCalloutResponse({ ...this.callouts.get(body.id), ...body, authorId }));
    return this.callouts.get(body.id);
  }

  deleteUnattachedUploads() {
    const attachedIds = [...this.callouts.values()].flatMap(({ photoIds }) => photoIds);
    for (const id of [...this.uploads.keys()]) if (!attachedIds.includes(id)) this.uploads.delete(id);
  }

  /** Each callout with the content of its photos. */
  listDeliveries() {
    return [...this.callouts.values()].map(({ id, authorId, photoIds }) => ({
      id,
      authorId,
      photoContents: photoIds.map((photoId) => this.uploads.get(photoId).content),
    }));
  }
}

/** A phone that runs the real callout logic. Its storage and files outlive `restartApp`; its memory does not. */
export class SimulatedPhone {
  server = new SimulatedServer();
  storage = createInMemoryStorage();
  files = createInMemoryFileStorage();
  now = '2027-06-02T08:00:00.000Z';
  /** While true, every write to `storage` fails. */
  isStorageFull = false;
  /** The contents of the photos whose resize fails. */
  unresizableContents = [];
  getPendingPhotos = async () => [];
  /** Returns the fault for a request, by its name and body. */
  selectFault = () => FAULTS.none;
  /** Awaited before each storage, file and network operation. */
  beforeOperation = async () => {};

  constructor(authorId = 'sam') {
    this.restartApp(authorId);
  }

  /** Ends the process at its next operation, with no clean-up, and starts another. */
  restartApp(authorId = this.authorId) {
    this.processId = randomUUID();
    this.startSession(authorId);
  }

  /** Signs out while the process and its requests go on, and signs in as `authorId`. */
  switchEmployee(authorId) {
    this.queue.stop();
    this.startSession(authorId);
  }

  purgeCacheDirectory() {
    for (const uri of [...this.files.files.keys()]) if (uri.startsWith('file:///cache/')) this.files.files.delete(uri);
  }

  listStoredPhotoUris() {
    return [...this.files.files.keys()].filter((uri) => uri.startsWith('file:///documents/'));
  }

  /** Returns the URI of a new camera result. */
  takePhoto(content) {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    this.files.files.set(uri, content);
    return uri;
  }

  async createDraft({ photoContents = [], ...fields } = {}) {
    const id = randomUUID();
    await this.drafts.saveFields(id, { ...VALID_FIELDS, ...fields });
    if (photoContents.length > 0) await this.addPhotos(id, photoContents);
    return id;
  }

  /** Resolves once the queue has attempted the callout. */
  async submitCallout(values) {
    const id = await this.createDraft(values);
    await this.retryCallout(id);
    return id;
  }

  async retryCallout(id) {
    await this.queue.submitCallout(id);
    await this.queue.run();
  }

  addPhotos(id, photoContents) {
    const uris = photoContents.map((content) => this.takePhoto(content));
    return this.photoImporter.importPhotos(id, uris);
  }

  listPhotoContents(id) {
    const { photos } = this.repository.findCallout(id);
    return photos.map(({ fileName }) => this.files.files.get(`file:///documents/${fileName}`));
  }

  private startSession(authorId) {
    const [storage, files] = [this.bindToProcess(this.storage), this.bindToProcess(this.files)];
    const getNow = () => this.now;
    const ignoreEvent = () => {};
    const repository = new CalloutRepository({
      authorId,
      storage,
      files,
      onChange: (state) => void (this.repository === repository && (this.state = state)),
    });
    this.authorId = authorId;
    this.state = undefined;
    this.repository = repository;
    this.drafts = createDraftEditor({ repository, files, getNow });
    this.photoImporter = new PhotoImporter({
      repository,
      files,
      drafts: this.drafts,
      resizePhoto: (uri) => this.resizePhoto(uri),
      getPendingPhotos: () => this.getPendingPhotos(),
      createId: randomUUID,
    });
    const transport = this.createTransport();
    this.queue = new CalloutQueue({
      repository,
      files,
      transport,
      getNow,
      onProgress: ignoreEvent,
      onSynced: ignoreEvent,
    });
  }

  private async resizePhoto(uri) {
    const content = this.files.files.get(uri);
    if (content === undefined || this.unresizableContents.includes(content)) throw new Error(`Cannot resize "${uri}"`);
    return { uri: this.takePhoto(content) };
  }

  private createTransport() {
    const network = this.bindToProcess({
      send: (name, senderId, body) => {
        this.server.requests.push({ name, body });
        return this.selectFault(name, body)(() => this.server[name](senderId, body, this.files.files.get(body.uri)));
      },
    });
    // A request carries the token of whoever is signed in when it starts.
    return {
      uploadPhoto: (upload) => network.send('uploadPhoto', this.authorId, upload),
      createCallout: (body) => network.send('createCallout', this.authorId, body),
      updateCallout: (id, body) => network.send('updateCallout', this.authorId, { ...body, id }),
    };
  }

  private bindToProcess(target) {
    const { processId } = this;
    const waitWhileAlive = async () => {
      await this.beforeOperation();
      if (this.processId !== processId) await new Promise(() => {});
    };
    const callMethod =
      (name) =>
      async (...parameters) => {
        await waitWhileAlive();
        if (this.isStorageFull && STORAGE_WRITE_METHODS.includes(name)) throw new Error('SQLITE_FULL');
        const result = await target[name](...parameters);
        await waitWhileAlive();
        return result;
      };
    return new Proxy(target, { get: (_target, name) => callMethod(name) });
  }
}
