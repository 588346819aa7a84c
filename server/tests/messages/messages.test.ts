import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createConversation,
  createMessage,
  insertMessages,
  openConversation,
  postMessage,
} from '../factories/conversations.ts';
import { uploadFile, uploadPhoto } from '../factories/media.ts';
import { listRows, requestAs, setUpTestServer, updateRow } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

function getSequenceNumbers(response) {
  return response.body.items.map(({ sequenceNumber }) => sequenceNumber);
}

describe('POST /messages', () => {
  it.each(['sender', 'recipient'])('delivers message.new to the %s', async (role) => {
    const members = await createConversation();
    const { waitForEvent } = await openSocket(members[role]);
    const message = await createMessage(members.sender, members.conversation);
    expect(await waitForEvent('message.new')).toEqual({ type: 'message.new', message });
  });

  it('stores one message when the same id is sent concurrently', async () => {
    const { conversation, sender } = await createConversation();
    const values = { id: randomUUID(), text: 'Hello' };
    await Promise.all([postMessage(sender, conversation, values), postMessage(sender, conversation, values)]);
    expect(await listRows('messages')).toHaveLength(1);
  });

  it('sends a photo with its dimensions', async () => {
    const { conversation, sender } = await createConversation();
    const photo = await uploadPhoto(sender);
    expect(await createMessage(sender, conversation, { mediaId: photo.id })).toMatchObject({
      kind: 'image',
      text: null,
      fileUrl: photo.url,
      imageWidth: 40,
      imageHeight: 30,
    });
  });

  it('sends a file with its name and size', async () => {
    const { conversation, sender } = await createConversation();
    const file = await uploadFile(sender, Buffer.from('Quote'), 'Devis façade n°2.pdf');
    expect(await createMessage(sender, conversation, { mediaId: file.id })).toMatchObject({
      kind: 'file',
      fileName: 'Devis façade n°2.pdf',
      fileByteSize: 5,
    });
  });

  it('lets the recipient download the file', async () => {
    const { conversation, sender, recipient } = await createConversation();
    const { fileUrl } = await createMessage(sender, conversation, { mediaId: (await uploadFile(sender)).id });
    expect((await requestAs(recipient).get(fileUrl)).status).toBe(200);
  });

  it('refuses the upload of a 12 MB file', async () => {
    const { sender } = await createConversation();
    const response = await requestAs(sender)
      .post('/media')
      .attach('file', Buffer.alloc(12 * 1024 * 1024), 'plans.pdf');
    expect(response).toMatchObject({ status: 422, body: { code: 'file_too_large' } });
  });

  it('returns 422 for the upload of another employee', async () => {
    const { conversation, sender, recipient } = await createConversation();
    const response = await postMessage(sender, conversation, { mediaId: (await uploadFile(recipient)).id });
    expect(response).toMatchObject({ status: 422, body: { code: 'upload_missing' } });
  });

  it.each([
    [0, 422],
    [1, 201],
    [4000, 201],
    [4001, 422],
  ])('responds to text of %i characters with %i', async (length, expectedStatus) => {
    const { conversation, sender } = await createConversation();
    expect((await postMessage(sender, conversation, { text: ` ${'a'.repeat(length)} ` })).status).toBe(expectedStatus);
  });

  it('returns 409 when the colleague is deactivated', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await updateRow('employees', recipient.id, { active: false });
    expect((await postMessage(sender, conversation)).status).toBe(409);
  });
});

describe('GET /messages', () => {
  it('pages a thread from its newest message', async () => {
    const { conversation, sender } = await createConversation();
    await insertMessages(sender, conversation, 5);
    const query = { conversationId: conversation.id, limit: 2 };
    const firstPage = await requestAs(sender).get('/messages').query(query);
    const secondPage = await requestAs(sender)
      .get('/messages')
      .query({ ...query, cursor: firstPage.body.nextCursor });
    expect([firstPage, secondPage].map(getSequenceNumbers)).toEqual([
      [5, 4],
      [3, 2],
    ]);
  });

  it('returns the messages of all my conversations after since, oldest first', async () => {
    const { conversation, sender, recipient } = await createConversation();
    const group = await openConversation(sender, [recipient], { title: 'Van' });
    for (const target of [conversation, group, conversation, group]) await createMessage(sender, target);
    expect(getSequenceNumbers(await requestAs(recipient).get('/messages?since=1'))).toEqual([2, 3, 4]);
  });

  it.each(['-1', '1.5', '1e30', 'yesterday'])('returns 422 for since=%s', async (since) => {
    const { sender } = await createConversation();
    expect((await requestAs(sender).get('/messages').query({ since })).status).toBe(422);
  });
});
