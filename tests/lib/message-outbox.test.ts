import { randomUUID } from 'node:crypto';
import { describe, expect, it, jest } from '@jest/globals';
import { ApiError } from '@/lib/api/errors';
import { Outbox } from '@/lib/messages/outbox';
import { countUnsentMessages } from '@/lib/messages/outbox-state';
import { createInMemoryFileStorage, createInMemoryStorage } from '../support/in-memory-storage';

const CONVERSATION_ID = 'conversation-1';
const PICKED_FILE = { uri: 'file:///cache/quote.pdf', fileName: 'quote.pdf', mimeType: 'application/pdf' };

function createPhone({ storage = createInMemoryStorage(), fileStorage = createInMemoryFileStorage() } = {}) {
  const api = { post: jest.fn(async (_path, { body }) => body), upload: jest.fn(async () => ({})) };
  const phone = { api, storage, fileStorage, sentMessages: [] };
  phone.outbox = new Outbox({
    api,
    storage,
    getFileStorage: () => fileStorage,
    createId: randomUUID,
    onChange: (state) => (phone.state = state),
    onUploadProgress: jest.fn(),
    onSent: (message) => phone.sentMessages.push(message),
  });
  return phone;
}

async function restartPhone(previousPhone) {
  const phone = createPhone(previousPhone);
  await phone.outbox.restore();
  return phone;
}

function sendText({ outbox }, text) {
  outbox.setDraftText(CONVERSATION_ID, text);
  return outbox.sendDraft(CONVERSATION_ID);
}

async function attachFile({ outbox, fileStorage }) {
  fileStorage.files.set(PICKED_FILE.uri, 'Quote');
  await outbox.addAttachment(CONVERSATION_ID, PICKED_FILE);
  fileStorage.files.delete(PICKED_FILE.uri);
}

function retryFirstMessage({ outbox, state }) {
  return outbox.retryMessage(state.outgoingMessages[0].id);
}

describe('Outbox', () => {
  it('sends texts in order when the first response is slow', async () => {
    const phone = createPhone();
    phone.api.post.mockImplementationOnce((_path, { body }) => new Promise((resolve) => setImmediate(resolve, body)));
    await Promise.all([sendText(phone, 'First'), sendText(phone, 'Second')]);
    expect(phone.sentMessages.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('sends text while an upload is in progress', async () => {
    const phone = createPhone();
    phone.api.upload.mockReturnValue(new Promise(() => {}));
    await attachFile(phone);
    void phone.outbox.sendDraft(CONVERSATION_ID);
    await sendText(phone, 'Plans follow');
    expect(phone.sentMessages).toMatchObject([{ text: 'Plans follow' }]);
  });

  it('retries with the same id', async () => {
    const phone = createPhone();
    phone.api.post.mockRejectedValueOnce(new ApiError('timeout'));
    await sendText(phone, 'Hello');
    await retryFirstMessage(phone);
    const [firstCall, secondCall] = phone.api.post.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it.each([
    ['timeout', new ApiError('timeout'), 1],
    ['upload_missing', new ApiError('response', 422, { code: 'upload_missing' }), 2],
  ])('uploads again after %s only if the server lacks the file', async (_name, error, expectedUploadCount) => {
    const phone = createPhone();
    phone.api.post.mockRejectedValueOnce(error);
    await attachFile(phone);
    await phone.outbox.sendDraft(CONVERSATION_ID);
    await retryFirstMessage(phone);
    expect(phone.api.upload).toHaveBeenCalledTimes(expectedUploadCount);
  });

  it('deletes the local file once its message is sent', async () => {
    const phone = createPhone();
    await attachFile(phone);
    await phone.outbox.sendDraft(CONVERSATION_ID);
    expect(phone.fileStorage.files.size).toBe(0);
  });

  it('restores a message that was being sent as failed', async () => {
    const phone = createPhone();
    phone.api.post.mockReturnValue(new Promise(() => {}));
    void sendText(phone, 'Hello');
    expect((await restartPhone(phone)).state.outgoingMessages).toMatchObject([
      { text: 'Hello', errorMessage: expect.any(String) },
    ]);
  });

  it('sends the attachment of a draft after a restart and a purge of the cache directory', async () => {
    const previousPhone = createPhone();
    await attachFile(previousPhone);
    const phone = await restartPhone(previousPhone);
    await phone.outbox.sendDraft(CONVERSATION_ID);
    expect(phone.api.upload.mock.calls[0][1].formData.get('file')).toBe('Quote');
  });

  it('sends nothing that was queued before a reset', async () => {
    const phone = createPhone();
    const sending = sendText(phone, 'Hello');
    phone.outbox.reset();
    await sending;
    expect(phone.api.post).not.toHaveBeenCalled();
  });
});

describe('recoverPickerResult', () => {
  async function restartWithPickerConversation(conversationId) {
    const previousPhone = createPhone();
    await previousPhone.outbox.setPickerConversation(conversationId);
    previousPhone.fileStorage.files.set(PICKED_FILE.uri, 'Quote');
    return restartPhone(previousPhone);
  }

  it('adds the pending file to the draft that opened the picker', async () => {
    const phone = await restartWithPickerConversation(CONVERSATION_ID);
    await phone.outbox.recoverPickerResult(async () => [PICKED_FILE]);
    expect(phone.state.drafts[CONVERSATION_ID].attachments).toMatchObject([{ fileName: 'quote.pdf' }]);
  });

  it('leaves the result of a picker that another screen opened', async () => {
    const phone = await restartWithPickerConversation(undefined);
    expect(await phone.outbox.recoverPickerResult(async () => [PICKED_FILE])).toBeNull();
  });

  it('takes no result after a second restart', async () => {
    const previousPhone = await restartWithPickerConversation(CONVERSATION_ID);
    await previousPhone.outbox.recoverPickerResult(async () => []);
    const phone = await restartPhone(previousPhone);
    expect(await phone.outbox.recoverPickerResult(async () => [PICKED_FILE])).toBeNull();
  });
});

describe('countUnsentMessages', () => {
  it('counts failed messages and drafts that are not empty', async () => {
    const phone = createPhone();
    phone.api.post.mockRejectedValueOnce(new ApiError('timeout'));
    await sendText(phone, 'Hello');
    await attachFile(phone);
    phone.outbox.setDraftText('conversation-2', ' ');
    expect(countUnsentMessages(phone.state)).toBe(2);
  });
});
