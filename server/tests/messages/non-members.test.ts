import { describe, expect, it } from 'vitest';
import { createGroup, createMessage, markRead, postMessage } from '../factories/conversations.ts';
import { createEmployee } from '../factories/employees.ts';
import { uploadFile } from '../factories/media.ts';
import { notifyEmployee } from '../factories/notifications.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

function createAdmin() {
  return createEmployee({ role: 'admin' });
}

describe('an admin who is not a member', () => {
  it.each([
    ['get', '/conversations/:id'],
    ['get', '/messages?conversationId=:id'],
    ['patch', '/conversations/:id'],
    ['post', '/conversations/:id/members'],
    ['post', '/conversations/:id/leave'],
    ['post', '/conversations/:id/read'],
  ])('gets 404 for %s %s', async (method, path) => {
    const { conversation } = await createGroup();
    const admin = await createAdmin();
    const request = requestAs(admin)[method](path.replace(':id', conversation.id));
    expect((await request.send({ title: 'Office', memberIds: [admin.id] })).status).toBe(404);
  });

  it('gets 404 for sending a message', async () => {
    const { conversation } = await createGroup();
    expect((await postMessage(await createAdmin(), conversation)).status).toBe(404);
  });

  it('gets 404 for a file', async () => {
    const { conversation, sender } = await createGroup();
    const { fileUrl } = await createMessage(sender, conversation, { mediaId: (await uploadFile(sender)).id });
    expect((await requestAs(await createAdmin()).get(fileUrl)).status).toBe(404);
  });

  it.each(['/conversations', '/messages', '/messages?since=0'])('gets no item from %s', async (path) => {
    const { conversation, sender } = await createGroup();
    await createMessage(sender, conversation);
    expect((await requestAs(await createAdmin()).get(path)).body.items).toEqual([]);
  });

  it('receives no event', async () => {
    const admin = await createAdmin();
    const { events, waitForEvent } = await openSocket(admin);
    const { conversation, sender, recipient } = await createGroup();
    await createMessage(sender, conversation);
    await markRead(recipient, conversation);

    // Events arrive in commit order, so an earlier one would precede this notification.
    await notifyEmployee(admin);
    await waitForEvent('notification.new');
    expect(events).toMatchObject([{ notification: { title: 'New job' } }]);
  });
});
