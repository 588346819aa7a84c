import { sql } from 'kysely';
import { requestAs, testServer } from '../support/test-server.ts';
import { createEmployee } from './employees.ts';

/** A direct conversation between two new employees, or a group of them if `values` has a title. */
export async function createConversation(values = {}) {
  const sender = await createEmployee({ name: 'Sam Rivière' });
  const recipient = await createEmployee({ name: 'Léa Martin' });
  const conversation = await openConversation(sender, [recipient], values);
  return { conversation, sender, recipient };
}

export function createGroup() {
  return createConversation({ title: 'North crew' });
}

export async function openConversation(creator, members, values = {}) {
  const memberIds = members.map(({ id }) => id);
  return (
    await requestAs(creator)
      .post('/conversations')
      .send({ memberIds, ...values })
      .expect(201)
  ).body;
}

export function postMessage(sender, conversation, values = { text: 'Hello' }) {
  return requestAs(sender)
    .post('/messages')
    .send({ conversationId: conversation.id, ...values });
}

export async function createMessage(sender, conversation, values) {
  return (await postMessage(sender, conversation, values).expect(201)).body;
}

export function markRead(employee, conversation, body = {}) {
  return requestAs(employee).post(`/conversations/${conversation.id}/read`).send(body).expect(200);
}

export async function getConversation(employee, conversation) {
  return (await requestAs(employee).get(`/conversations/${conversation.id}`).expect(200)).body;
}

/** Inserts `messageCount` text messages in one statement. */
export function insertMessages(sender, conversation, messageCount) {
  return sql`
    with counter as (
      update message_counter set last_sequence_number = last_sequence_number + ${messageCount}
      returning last_sequence_number
    ), updated as (
      update conversations set last_sequence_number = counter.last_sequence_number
      from counter where conversations.id = ${conversation.id}
    )
    insert into messages (conversation_id, sender_id, sequence_number, kind, text, sent_at)
    select ${conversation.id}, ${sender.id}, n, 'text', 'Message ' || n, ${testServer.now}
    from counter, generate_series(last_sequence_number - ${messageCount} + 1, last_sequence_number) n
  `.execute(testServer.context.database);
}
