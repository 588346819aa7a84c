import { describe, expect, it } from 'vitest';
import {
  createConversation,
  createGroup,
  createMessage,
  getConversation,
  insertMessages,
  markRead,
  openConversation,
} from '../factories/conversations.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

describe('read cursor', () => {
  it('leaves later messages unread', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await insertMessages(sender, conversation, 3);
    expect((await markRead(recipient, conversation, { sequenceNumber: 1 })).body.unreadCount).toBe(2);
  });

  it('does not move back', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await insertMessages(sender, conversation, 3);
    await markRead(recipient, conversation);
    expect((await markRead(recipient, conversation, { sequenceNumber: 1 })).body.unreadCount).toBe(0);
  });

  it('does not pass the last message', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await markRead(recipient, conversation, { sequenceNumber: 100 });
    await createMessage(sender, conversation);
    expect((await getConversation(recipient, conversation)).unreadCount).toBe(1);
  });

  it.each(['sender', 'recipient'])('delivers message.read to the %s', async (role) => {
    const members = await createConversation();
    const { sequenceNumber } = await createMessage(members.sender, members.conversation);
    const { waitForEvent } = await openSocket(members[role]);
    await markRead(members.recipient, members.conversation);
    expect(await waitForEvent('message.read')).toEqual({
      type: 'message.read',
      conversationId: members.conversation.id,
      employeeId: members.recipient.id,
      sequenceNumber,
    });
  });
});

describe('unread count', () => {
  it('excludes own messages', async () => {
    const { conversation, sender } = await createConversation();
    await createMessage(sender, conversation);
    expect((await getConversation(sender, conversation)).unreadCount).toBe(0);
  });

  it('sums over conversations', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await insertMessages(sender, conversation, 2);
    await insertMessages(sender, await openConversation(sender, [recipient], { title: 'Van' }), 3);
    expect((await requestAs(recipient).get('/conversations/unread-count')).body).toEqual({ unreadCount: 5 });
  });

  it('stops at 1000', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await insertMessages(sender, conversation, 1001);
    expect((await getConversation(recipient, conversation)).unreadCount).toBe(1000);
  });
});

describe('conversation notification', () => {
  it('is one row that shows the newest message', async () => {
    const { conversation, sender, recipient } = await createGroup();
    await createMessage(sender, conversation);
    await createMessage(sender, conversation, { text: 'Wind\npicks up' });
    expect(await listRows('notifications')).toMatchObject([
      {
        employeeId: recipient.id,
        title: 'North crew',
        body: 'Sam Rivière: Wind picks up',
        target: `/conversations/${conversation.id}`,
      },
    ]);
  });

  it('truncates a long message between characters', async () => {
    const { conversation, sender } = await createConversation();
    await createMessage(sender, conversation, { text: `a${'👍'.repeat(200)}` });
    expect(await listRows('notifications')).toMatchObject([{ body: `a${'👍'.repeat(139)}…` }]);
  });

  it.each([
    [1, false],
    [2, true],
  ])('after reading %i of 2 messages has read=%s', async (sequenceNumber, read) => {
    const { conversation, sender, recipient } = await createConversation();
    await createMessage(sender, conversation);
    await createMessage(sender, conversation);
    await markRead(recipient, conversation, { sequenceNumber });
    expect(await listRows('notifications')).toMatchObject([{ read }]);
  });

  it('becomes unread again with the next message', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await createMessage(sender, conversation);
    await markRead(recipient, conversation);
    await createMessage(sender, conversation);
    expect(await listRows('notifications')).toMatchObject([{ read: false }]);
  });
});
