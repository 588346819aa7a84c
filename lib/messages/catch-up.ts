import { fetchAllPages } from '../api/pagination';
import type { Page, RequestQuery } from '../api/types';
import { coalesceRuns } from './coalesce';
import type { Message } from './thread';

interface CatchUpOptions {
  fetchMessages(query: RequestQuery<'listMessages'>): Promise<Page<Message>>;
  onMissedMessages(messages: Message[]): void;
  /** Called once. A thread that was loaded before it may lack messages that no catch-up will return. */
  onFirstCursor(): void;
}

/** Fetches the messages sent while the socket was closed. A live message never moves the cursor: it may follow a gap. */
export function createCatchUp({ fetchMessages, onMissedMessages, onFirstCursor }: CatchUpOptions) {
  let cursor: number | null = null;
  let hasFailed = false;

  async function advanceCursor(): Promise<void> {
    if (cursor === null) {
      const { items } = await fetchMessages({ limit: 1 });
      cursor = items[0]?.sequenceNumber ?? 0;
      onFirstCursor();
      return;
    }
    const since = cursor;
    const messages = await fetchAllPages((page) => fetchMessages({ ...page, since }));
    onMissedMessages(messages);
    cursor = messages.at(-1)?.sequenceNumber ?? since;
  }

  const run = coalesceRuns(() => {
    hasFailed = false;
    return advanceCursor().catch(() => (hasFailed = true));
  });

  return {
    /** Call it each time the socket is ready. */
    run,
    async retryIfFailed(): Promise<void> {
      if (hasFailed) await run();
    },
  };
}
