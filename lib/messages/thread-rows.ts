import { toLocalDate } from '../dates/time-zone';
import type { OutgoingMessage } from './outbox-state';
import type { Message } from './thread';

export type ThreadRow = { key: string } & (
  | { type: 'outgoing'; message: OutgoingMessage; isFirstOfSender: boolean }
  | { type: 'message'; message: Message; isFirstOfSender: boolean }
  | { type: 'day'; date: string }
  | { type: 'unread' }
);

interface ThreadRowOptions {
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  outgoingMessages: OutgoingMessage[];
  employeeId: string;
  /** The "New messages" divider precedes the first message of a colleague after this number. Null shows none. */
  readCursor: number | null;
  timeZone: string;
}

/** Returns the rows newest first, as an inverted list takes them. */
export function buildThreadRows({ messages, outgoingMessages, employeeId, readCursor, timeZone }: ThreadRowOptions) {
  const chronologicalMessages = [...messages].reverse();
  const firstUnreadMessage = chronologicalMessages.find(
    ({ senderId, sequenceNumber }) => readCursor !== null && sequenceNumber > readCursor && senderId !== employeeId,
  );
  const rows: ThreadRow[] = [];
  let previousDate = '';

  for (const message of chronologicalMessages) {
    const date = toLocalDate(message.sentAt, timeZone);
    // Servers' clocks may differ, so a date can step back around midnight; each day still has one separator.
    if (date > previousDate) {
      rows.push({ type: 'day', key: date, date });
      previousDate = date;
    }
    if (message === firstUnreadMessage) rows.push({ type: 'unread', key: 'unread' });
    const isFirstOfSender = getSenderId(rows.at(-1), employeeId) !== message.senderId;
    rows.push({ type: 'message', key: message.id, message, isFirstOfSender });
  }
  for (const message of outgoingMessages) {
    if (messages.some(({ id }) => id === message.id)) continue;
    const isFirstOfSender = getSenderId(rows.at(-1), employeeId) !== employeeId;
    rows.push({ type: 'outgoing', key: message.id, message, isFirstOfSender });
  }
  return rows.reverse();
}

function getSenderId(row: ThreadRow | undefined, employeeId: string): string | undefined {
  if (row?.type === 'outgoing') return employeeId;
  return row?.type === 'message' ? row.message.senderId : undefined;
}
