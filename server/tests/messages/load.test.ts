import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { getConversation } from '../../src/modules/conversations/queries.ts';
import { listMessages } from '../../src/modules/messages/queries.ts';
import { createConversation, createMessage, insertMessages, openConversation } from '../factories/conversations.ts';
import { createEmployee } from '../factories/employees.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

const SENDER_COUNT = 20;
const MESSAGES_PER_SENDER = 10;
const ALL_SEQUENCE_NUMBERS = Array.from({ length: SENDER_COUNT * MESSAGES_PER_SENDER }, (_, index) => index + 1);

/** Senders share four groups, so they contend both within and across conversations. */
async function createSenders(reader) {
  const employees = await Promise.all(Array.from({ length: SENDER_COUNT }, () => createEmployee()));
  const groups = await Promise.all(['A', 'B', 'C', 'D'].map((title) => openConversation(reader, employees, { title })));
  return employees.map((employee, index) => ({ employee, group: groups[index % groups.length] }));
}

function sendConcurrently(senders) {
  return Promise.all(
    senders.map(async ({ employee, group }) => {
      for (let index = 0; index < MESSAGES_PER_SENDER; index++) await createMessage(employee, group);
    }),
  );
}

async function fetchSequenceNumbersSince(reader, since) {
  const sequenceNumbers = [];
  let cursor;
  do {
    const { body } = await requestAs(reader).get('/messages').query({ since, cursor, limit: 7 }).expect(200);
    sequenceNumbers.push(...body.items.map(({ sequenceNumber }) => sequenceNumber));
    cursor = body.nextCursor;
  } while (cursor);
  return sequenceNumbers;
}

function getLiveSequenceNumbers(events) {
  return events.filter(({ type }) => type === 'message.new').map(({ message }) => message.sequenceNumber);
}

describe('20 concurrent senders', () => {
  it('reach a connected client once each and in order', async () => {
    const reader = await createEmployee();
    const { events } = await openSocket(reader);
    await sendConcurrently(await createSenders(reader));
    await vi.waitFor(() => expect(getLiveSequenceNumbers(events)).toEqual(ALL_SEQUENCE_NUMBERS), { timeout: 20_000 });
  });

  it('reach a client that keeps reconnecting once each and in order', async () => {
    const reader = await createEmployee();
    let isSending = true;
    const sending = sendConcurrently(await createSenders(reader)).finally(() => (isSending = false));

    const received = [];
    async function connectAndCatchUp() {
      const { socket, events } = await openSocket(reader);
      received.push(...(await fetchSequenceNumbersSince(reader, received.at(-1) ?? 0)));
      socket.terminate();
      const cursor = received.at(-1) ?? 0;
      received.push(...getLiveSequenceNumbers(events).filter((sequenceNumber) => sequenceNumber > cursor));
    }
    while (isSending) await connectAndCatchUp();
    await sending;
    await connectAndCatchUp();

    expect(received).toEqual(ALL_SEQUENCE_NUMBERS);
  });
});

describe('a thread of 50,000 messages', () => {
  /** Counts rows instead of milliseconds, which depend on the machine. The benchmark times the same requests. */
  function countRowsReadByOpening(reader, conversation) {
    return runInTransaction({ ...testServer.context, actor: reader }, async (context) => {
      const countBefore = await countReadMessageRows(context);
      await getConversation(context, conversation.id);
      await listMessages(context, { conversationId: conversation.id, limit: 50 });
      return (await countReadMessageRows(context)) - countBefore;
    });
  }

  async function countReadMessageRows({ database }) {
    const { rows } = await sql`
      select seq_tup_read + idx_tup_fetch as row_count from pg_stat_xact_user_tables where relname = 'messages'
    `.execute(database);
    return rows[0].rowCount;
  }

  it('opens by reading one page of rows', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await insertMessages(sender, conversation, 50_000);
    await requestAs(recipient).post(`/conversations/${conversation.id}/read`).send({ sequenceNumber: 49_990 });
    await sql`analyze messages`.execute(testServer.context.database);
    expect(await countRowsReadByOpening(recipient, conversation)).toBeLessThan(150);
  });
});
