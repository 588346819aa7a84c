import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runInTransaction } from '../src/db/transaction.ts';
import { startTaskQueue } from '../src/tasks/queue.ts';
import { setUpTestServer, testServer } from './support/test-server.ts';

setUpTestServer();

/** Starts pg-boss with one task that records the label of each payload. */
async function startRecordingQueue(runTask = async () => {}) {
  const labels = [];
  const task = {
    name: `record-${randomUUID()}`,
    async run(_context, { label }) {
      await runTask(label);
      labels.push(label);
    },
  };
  const queue = await startTaskQueue(testServer.config.DATABASE_URL, testServer.context.logger, [task]);
  onTestFinished(() => queue.stop());
  await queue.startWorkers(testServer.context);
  return { labels, enqueue: (label, context = testServer.context) => queue.enqueue(context, task, { label }) };
}

/** The timeout is below the 30-second polling interval, so a task that waits for a poll fails the test. */
function waitForLabels(labels, expectedLabels) {
  return vi.waitFor(() => expect(labels.toSorted()).toEqual(expectedLabels), { timeout: 20_000 });
}

describe('task queue', () => {
  it('runs all tasks of a transaction after its commit', async () => {
    const { labels, enqueue } = await startRecordingQueue();
    await runInTransaction(testServer.context, async (context) => {
      for (const label of ['a', 'b', 'c', 'd']) await enqueue(label, context);
    });
    await waitForLabels(labels, ['a', 'b', 'c', 'd']);
  });

  it('never runs a task of a transaction that rolls back', async () => {
    const { labels, enqueue } = await startRecordingQueue();
    const failingTransaction = runInTransaction(testServer.context, async (context) => {
      await enqueue('rolled back', context);
      throw new Error('Rollback');
    });
    await expect(failingTransaction).rejects.toThrow('Rollback');
    await enqueue('committed');
    await waitForLabels(labels, ['committed']);
  });

  it('continues after a task that throws', async () => {
    const { labels, enqueue } = await startRecordingQueue(vi.fn().mockRejectedValueOnce(new Error('Task failure')));
    await enqueue('failing');
    await enqueue('next');
    await waitForLabels(labels, ['next']);
  });
});
