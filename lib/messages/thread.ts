import type { Schemas } from '../api/types';

export type Message = Schemas['Message'];
export type Conversation = Schemas['Conversation'];

/** The union of both lists, newest first. */
export function mergeMessages(left: readonly Message[], right: readonly Message[]): Message[] {
  const messagesById = new Map([...left, ...right].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Adds what arrived during the session to the loaded pages. Older arrivals wait for their page, so no gap shows. */
export function buildThread(
  loadedMessages: readonly Message[],
  hasOlderPages: boolean,
  receivedMessages: readonly Message[] = [],
): Message[] {
  const oldestSequenceNumber = (hasOlderPages && loadedMessages.at(-1)?.sequenceNumber) || 0;
  return mergeMessages(
    receivedMessages.filter(({ sequenceNumber }) => sequenceNumber > oldestSequenceNumber),
    loadedMessages,
  );
}

/** The number up to which nothing is unread for the employee. */
export function getReadCursor({ members }: Conversation, employeeId: string): number {
  const member = members.find(({ id }) => id === employeeId);
  return member ? Math.max(member.readSequenceNumber, member.joinedSequenceNumber) : 0;
}

/** Counts the active members who were in the conversation when `message` was sent. */
export function getReadReceipt({ members }: Conversation, { senderId, sequenceNumber }: Message) {
  const recipients = members.filter(
    ({ id, active, joinedSequenceNumber }) => id !== senderId && active && joinedSequenceNumber < sequenceNumber,
  );
  const readers = recipients.filter(({ readSequenceNumber }) => readSequenceNumber >= sequenceNumber);
  return { readers, isReadByAll: readers.length > 0 && readers.length === recipients.length };
}
