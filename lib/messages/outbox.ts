import type { ApiClient } from '../api/client';
import { ApiError, getErrorMessage } from '../api/errors';
import { uploadMedia } from '../api/uploads';
import { parseStoredJson } from '../storage/stored-json';
import { CACHE_DIRECTORY, CACHE_KEY_PREFIX, type FileStorage, type KeyValueStorage } from '../storage/types';
import {
  EMPTY_DRAFT,
  EMPTY_OUTBOX_STATE,
  outboxStateSchema,
  type Attachment,
  type Draft,
  type OutboxState,
  type OutgoingMessage,
} from './outbox-state';
import type { Message } from './thread';

const STORAGE_KEY = `${CACHE_KEY_PREFIX}message-outbox`;
const INTERRUPTED_MESSAGE = 'The app was closed';

export type PickedFile = Omit<Attachment, 'id' | 'byteSize'>;

interface OutboxOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  getFileStorage(): FileStorage;
  createId(): string;
  onChange(state: OutboxState): void;
  onUploadProgress(messageId: string, fraction: number): void;
  onSent(message: Message): void;
}

function getStoredFileName(attachmentId: string): string {
  return `${CACHE_DIRECTORY}/messages/${attachmentId}`;
}

/** Holds drafts and the messages that the server has not confirmed, across restarts. */
export class Outbox {
  private state = EMPTY_OUTBOX_STATE;
  /** Each queue keeps its order, and text never waits behind a slow upload. */
  private queues = { text: Promise.resolve(), attachment: Promise.resolve() };

  constructor(private readonly options: OutboxOptions) {}

  /** A message that was being sent when the app closed is restored as failed. */
  async restore(): Promise<void> {
    const storedState = parseStoredJson(outboxStateSchema, await this.options.storage.getItem(STORAGE_KEY));
    if (!storedState) return;
    const { drafts, outgoingMessages } = storedState;
    const attachments = [
      ...Object.values(drafts).flatMap((draft) => draft.attachments),
      ...outgoingMessages.flatMap(({ attachment }) => attachment ?? []),
    ];
    for (const attachment of attachments) {
      attachment.uri = await this.options.getFileStorage().getUri(getStoredFileName(attachment.id));
    }
    for (const message of outgoingMessages) message.errorMessage ??= INTERRUPTED_MESSAGE;
    void this.saveState(storedState);
  }

  /** Forgets what is in memory, so nothing queued is sent in the next employee's session. */
  reset(): void {
    this.state = EMPTY_OUTBOX_STATE;
    this.queues = { text: Promise.resolve(), attachment: Promise.resolve() };
    this.options.onChange(this.state);
  }

  setDraftText(conversationId: string, text: string): void {
    this.updateDraft(conversationId, { text });
  }

  async addAttachment(conversationId: string, file: PickedFile): Promise<void> {
    const fileStorage = this.options.getFileStorage();
    const id = this.options.createId();
    await fileStorage.importFile(file.uri, getStoredFileName(id));
    const uri = await fileStorage.getUri(getStoredFileName(id));
    const attachment = { ...file, id, uri, byteSize: await fileStorage.getByteSize(uri) };
    this.updateDraft(conversationId, { attachments: [...this.getDraft(conversationId).attachments, attachment] });
  }

  /** Resolves once stored, because Android may kill the app while the picker is open. */
  setPickerConversation(pickerConversationId: string | undefined): Promise<void> {
    return this.saveState({ pickerConversationId });
  }

  /**
   * Call it after `restore`. Adds the files that `collectPendingFiles` yields to the draft that opened the picker, and
   * resolves to its conversation's id if there were any.
   */
  async recoverPickerResult(collectPendingFiles: () => Promise<PickedFile[]>): Promise<string | null> {
    const conversationId = this.state.pickerConversationId;
    if (!conversationId) return null;
    await this.setPickerConversation(undefined);
    const files = await collectPendingFiles();
    for (const file of files) await this.addAttachment(conversationId, file);
    return files.length > 0 ? conversationId : null;
  }

  removeAttachment(conversationId: string, attachmentId: string): void {
    const attachments = this.getDraft(conversationId).attachments.filter(({ id }) => id !== attachmentId);
    this.updateDraft(conversationId, { attachments });
    this.deleteStoredFile(attachmentId);
  }

  /** Sends the text and each attachment as a message of its own. Resolves once each is sent or failed. */
  async sendDraft(conversationId: string): Promise<void> {
    const { [conversationId]: draft = EMPTY_DRAFT, ...drafts } = this.state.drafts;
    const text = draft.text.trim();
    const messages: OutgoingMessage[] = [
      ...(text ? [{ id: this.options.createId(), conversationId, text }] : []),
      ...draft.attachments.map((attachment) => ({ id: attachment.id, conversationId, attachment })),
    ];
    void this.saveState({ drafts, outgoingMessages: [...this.state.outgoingMessages, ...messages] });
    await Promise.all(messages.map((message) => this.enqueueMessage(message)));
  }

  async retryMessage(id: string): Promise<void> {
    const message = this.findMessage(id);
    if (!message?.errorMessage) return;
    this.updateMessage(id, { errorMessage: undefined });
    await this.enqueueMessage(message);
  }

  /** For messages that the server holds, or that the sender gives up. Unknown ids are ignored. */
  removeMessages(ids: string[]): void {
    const removedMessages = this.state.outgoingMessages.filter(({ id }) => ids.includes(id));
    if (removedMessages.length === 0) return;
    void this.saveState({ outgoingMessages: this.state.outgoingMessages.filter(({ id }) => !ids.includes(id)) });
    for (const { attachment } of removedMessages) if (attachment) this.deleteStoredFile(attachment.id);
  }

  private enqueueMessage({ id, attachment }: OutgoingMessage): Promise<void> {
    const queueName = attachment ? 'attachment' : 'text';
    this.queues[queueName] = this.queues[queueName]
      .then(() => this.uploadAttachment(id))
      .then(() => this.postMessage(id))
      .catch((error: unknown) => {
        const isUploadMissing = error instanceof ApiError && error.code === 'upload_missing';
        this.updateMessage(id, { errorMessage: getErrorMessage(error), ...(isUploadMissing && { isUploaded: false }) });
      });
    return this.queues[queueName];
  }

  private async uploadAttachment(id: string): Promise<void> {
    const { attachment, isUploaded } = this.findMessage(id) ?? {};
    if (!attachment || isUploaded) return;
    const onProgress = (fraction: number) => this.options.onUploadProgress(id, fraction);
    onProgress(0);
    await uploadMedia(this.options.api, this.options.getFileStorage(), { ...attachment, onProgress });
    this.updateMessage(id, { isUploaded: true });
  }

  private async postMessage(id: string): Promise<void> {
    const outgoingMessage = this.findMessage(id);
    if (!outgoingMessage) return;
    const { conversationId, text, attachment } = outgoingMessage;
    const body = { id, conversationId, text, mediaId: attachment?.id };
    const message = await this.options.api.post('/messages', { body });
    // Its `message.new` event or a sign-out may have come first.
    if (!this.findMessage(id)) return;
    this.options.onSent(message);
    this.removeMessages([id]);
  }

  private getDraft(conversationId: string): Draft {
    return this.state.drafts[conversationId] ?? EMPTY_DRAFT;
  }

  private updateDraft(conversationId: string, changes: Partial<Draft>): void {
    const draft = { ...this.getDraft(conversationId), ...changes };
    void this.saveState({ drafts: { ...this.state.drafts, [conversationId]: draft } });
  }

  private findMessage(id: string): OutgoingMessage | undefined {
    return this.state.outgoingMessages.find((message) => message.id === id);
  }

  private updateMessage(id: string, changes: Partial<OutgoingMessage>): void {
    if (!this.findMessage(id)) return;
    void this.saveState({
      outgoingMessages: this.state.outgoingMessages.map((message) =>
        message.id === id ? { ...message, ...changes } : message,
      ),
    });
  }

  private saveState(changes: Partial<OutboxState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
    // With storage full, messages are still sent from memory.
    return this.options.storage.setItem(STORAGE_KEY, JSON.stringify(this.state)).catch(() => undefined);
  }

  private deleteStoredFile(attachmentId: string): void {
    // Sign-out deletes a file that is left behind.
    this.options
      .getFileStorage()
      .deleteFile(getStoredFileName(attachmentId))
      .catch(() => undefined);
  }
}
