import { describe, expect, it } from 'vitest';
import {
  createConversation,
  createGroup,
  createMessage,
  getConversation,
  openConversation,
} from '../factories/conversations.ts';
import { createEmployee } from '../factories/employees.ts';
import { listRows, requestAs, setNow, setUpTestServer, updateRow } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

async function listConversationIds(employee, query = {}) {
  return (await requestAs(employee).get('/conversations').query(query)).body.items.map(({ id }) => id);
}

describe('POST /conversations', () => {
  it('returns the same direct conversation to both colleagues', async () => {
    const { conversation, sender, recipient } = await createConversation();
    const response = await requestAs(recipient)
      .post('/conversations')
      .send({ memberIds: [sender.id] });
    expect(response).toMatchObject({ status: 200, body: { id: conversation.id, isGroup: false } });
  });

  it('creates one direct conversation when both colleagues start it concurrently', async () => {
    const employees = [await createEmployee(), await createEmployee()];
    const memberIds = employees.map(({ id }) => id);
    const responses = await Promise.all(
      employees.map((employee) => requestAs(employee).post('/conversations').send({ memberIds })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it('returns the existing group with the same members and title', async () => {
    const { conversation, sender, recipient } = await createGroup();
    const response = await requestAs(recipient)
      .post('/conversations')
      .send({ memberIds: [sender.id], title: 'North crew' });
    expect(response.body.id).toBe(conversation.id);
  });

  it('creates another group for another title', async () => {
    const { conversation, sender, recipient } = await createGroup();
    expect((await openConversation(sender, [recipient], { title: 'Van' })).id).not.toBe(conversation.id);
  });

  it('creates a group without a title for three members', async () => {
    const conversation = await openConversation(await createEmployee(), [
      await createEmployee(),
      await createEmployee(),
    ]);
    expect(conversation).toMatchObject({ isGroup: true, title: null });
  });

  it('returns 422 when the caller is the only member', async () => {
    const employee = await createEmployee();
    expect(
      (
        await requestAs(employee)
          .post('/conversations')
          .send({ memberIds: [employee.id] })
      ).status,
    ).toBe(422);
  });

  it('returns 422 for a deactivated member', async () => {
    const { id } = await createEmployee({ active: false });
    const response = await requestAs(await createEmployee())
      .post('/conversations')
      .send({ memberIds: [id] });
    expect(response.body.fieldErrors).toEqual({ memberIds: 'Someone you selected no longer works here.' });
  });
});

describe('GET /conversations', () => {
  it('includes the last message and the unread count', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await createMessage(sender, conversation);
    const lastMessage = await createMessage(sender, conversation, { text: 'On my way' });
    expect((await requestAs(recipient).get('/conversations')).body.items).toMatchObject([
      { lastMessage, unreadCount: 2 },
    ]);
  });

  it('pages by the time of the last message', async () => {
    const { conversation, sender, recipient } = await createConversation();
    const group = await openConversation(sender, [recipient], { title: 'Van' });
    setNow('2027-06-02T09:00:00Z');
    await createMessage(sender, conversation);
    const { nextCursor } = (await requestAs(sender).get('/conversations?limit=1')).body;
    expect(await listConversationIds(sender, { cursor: nextCursor })).toEqual([group.id]);
  });

  it('omits an empty direct conversation that the colleague opened', async () => {
    const { recipient } = await createConversation();
    expect(await listConversationIds(recipient)).toEqual([]);
  });

  it.each([
    ['NORTH', 1],
    ['lea', 1],
    ['riviere', 0],
    ['%', 0],
  ])('finds for q=%s %i conversations', async (q, expectedCount) => {
    const { sender } = await createGroup();
    expect(await listConversationIds(sender, { q })).toHaveLength(expectedCount);
  });

  it('allows no action with a deactivated colleague', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await updateRow('employees', recipient.id, { active: false });
    expect((await getConversation(sender, conversation)).allowedActions).toEqual([]);
  });
});

describe('groups', () => {
  function addMember(employee, conversation, newMember) {
    return requestAs(employee)
      .post(`/conversations/${conversation.id}/members`)
      .send({ memberIds: [newMember.id] });
  }

  it('lets any member rename', async () => {
    const { conversation, recipient } = await createGroup();
    const response = await requestAs(recipient).patch(`/conversations/${conversation.id}`).send({ title: ' Van 2 ' });
    expect(response.body.title).toBe('Van 2');
  });

  it('shows an added member the earlier messages, none of them unread', async () => {
    const { conversation, sender } = await createGroup();
    const lastMessage = await createMessage(sender, conversation);
    const newMember = await createEmployee();
    await addMember(sender, conversation, newMember);
    expect(await getConversation(newMember, conversation)).toMatchObject({ lastMessage, unreadCount: 0 });
  });

  it('keeps the unread count of a member who is added again', async () => {
    const { conversation, sender, recipient } = await createGroup();
    await createMessage(sender, conversation);
    await addMember(sender, conversation, recipient);
    expect((await getConversation(recipient, conversation)).unreadCount).toBe(1);
  });

  it('delivers conversation.updated to an added member', async () => {
    const { conversation, sender } = await createGroup();
    const newMember = await createEmployee();
    const { waitForEvent } = await openSocket(newMember);
    await addMember(sender, conversation, newMember);
    expect(await waitForEvent('conversation.updated')).toMatchObject({ conversationId: conversation.id });
  });

  it('returns 404 to a member who has left', async () => {
    const { conversation, recipient } = await createGroup();
    await requestAs(recipient).post(`/conversations/${conversation.id}/leave`).expect(204);
    expect((await requestAs(recipient).get(`/conversations/${conversation.id}`)).status).toBe(404);
  });

  it('deletes the notification of a member who leaves', async () => {
    const { conversation, sender, recipient } = await createGroup();
    await createMessage(sender, conversation);
    await requestAs(recipient).post(`/conversations/${conversation.id}/leave`);
    expect(await listRows('notifications')).toEqual([]);
  });

  it('returns 409 for adding a member to a direct conversation', async () => {
    const { conversation, sender } = await createConversation();
    expect((await addMember(sender, conversation, await createEmployee())).status).toBe(409);
  });
});
