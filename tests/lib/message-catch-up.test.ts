import { describe, expect, it, jest } from '@jest/globals';
import * as fc from 'fast-check';
import { createCatchUp } from '@/lib/messages/catch-up';
import { coalesceRuns } from '@/lib/messages/coalesce';
import { mergeMessages } from '@/lib/messages/thread';
import { buildMessage, buildMessages } from '../factories/messages';

/** A client that holds the first `heldCount` messages and has its first cursor. */
async function createClient(heldCount) {
  const server = { messages: buildMessages(1, heldCount), remainingResponseCount: Infinity, queries: [] };
  const client = { server, messages: [...server.messages] };
  client.receiveMessages = (messages) => (client.messages = mergeMessages(client.messages, messages));

  async function fetchMessages(query) {
    server.queries.push(query);
    if (server.remainingResponseCount-- <= 0) throw new Error('Connection lost');
    const { since, cursor = since, limit } = query;
    if (since === undefined) return { items: server.messages.slice(-limit), nextCursor: null };
    const end = Number(cursor) + limit;
    return { items: server.messages.slice(cursor, end), nextCursor: end < server.messages.length ? String(end) : null };
  }

  client.catchUp = createCatchUp({ fetchMessages, onMissedMessages: client.receiveMessages, onFirstCursor: jest.fn() });
  await client.catchUp.run();
  return client;
}

describe('catch-up', () => {
  it('yields each message once and in order with 10 held, 11–260 missed and 261 received live', async () => {
    const client = await createClient(10);
    client.server.messages.push(...buildMessages(11, 261));
    client.receiveMessages([buildMessage(261)]);
    await client.catchUp.run();
    expect(client.messages).toEqual(buildMessages(1, 261).reverse());
  });

  it('keeps its cursor when the second page fails', async () => {
    const { server, catchUp } = await createClient(10);
    server.messages.push(...buildMessages(11, 261));
    server.remainingResponseCount = 1;
    await catchUp.run();
    await catchUp.retryIfFailed();
    expect(server.queries.at(-1)).toMatchObject({ since: 10, cursor: undefined });
  });

  it('advances its cursor once complete', async () => {
    const { server, catchUp } = await createClient(10);
    server.messages.push(...buildMessages(11, 12));
    await catchUp.run();
    await catchUp.run();
    expect(server.queries.at(-1).since).toBe(12);
  });

  it('sends no retry after a success', async () => {
    const { server, catchUp } = await createClient(10);
    await catchUp.retryIfFailed();
    expect(server.queries).toHaveLength(1);
  });

  it('converges after any sequence of missed messages, live messages and failed catch-ups', async () => {
    const step = fc.record({ missedCount: fc.nat(450), hasLiveMessage: fc.boolean(), responseCount: fc.nat(3) });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const client = await createClient(0);
      const { server, catchUp } = client;
      for (const { missedCount, hasLiveMessage, responseCount } of steps) {
        server.messages.push(...buildMessages(server.messages.length + 1, server.messages.length + missedCount));
        if (hasLiveMessage) client.receiveMessages(server.messages.slice(-1));
        server.remainingResponseCount = responseCount;
        await catchUp.run();
      }
      server.remainingResponseCount = Infinity;
      await catchUp.retryIfFailed();
      expect(client.messages.map(({ id }) => id).reverse()).toEqual(server.messages.map(({ id }) => id));
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('coalesceRuns', () => {
  it('runs once more for any number of calls during a run', async () => {
    const task = jest.fn(async () => undefined);
    const run = coalesceRuns(task);
    await Promise.all([run(), run(), run(), run()]);
    expect(task).toHaveBeenCalledTimes(2);
  });
});
