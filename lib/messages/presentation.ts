import { formatCount } from '../text';
import { getReadReceipt, type Conversation, type Message } from './thread';

const MAX_LISTED_NAME_COUNT = 3;
const BYTES_PER_KILOBYTE = 1024;
/** Trailing punctuation belongs to the sentence. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)])/;

function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** `Léa`, `Léa and Sam`, `Léa, Sam, Jules and 2 others` */
function formatFirstNames(people: { name: string }[]): string {
  const names = people.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => getFirstName(name));
  if (people.length > names.length) names.push(formatCount(people.length - names.length, 'other'));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** The other member of a direct conversation. */
export function findColleague({ isGroup, members }: Conversation, employeeId: string) {
  return isGroup ? undefined : members.find(({ id }) => id !== employeeId);
}

/** The name and photo that stand for a conversation. */
export function getConversationIdentity(conversation: Conversation, employeeId: string) {
  const otherMembers = conversation.members.filter(({ id }) => id !== employeeId);
  const groupName = conversation.title ?? (formatFirstNames(otherMembers) || 'Only you');
  return findColleague(conversation, employeeId) ?? { name: groupName, photoUrl: null };
}

export function describeLastMessage({ lastMessage, isGroup }: Conversation, employeeId: string): string {
  if (!lastMessage) return 'No messages yet';
  const content = lastMessage.text ?? (lastMessage.kind === 'image' ? 'Photo' : (lastMessage.fileName ?? 'File'));
  if (lastMessage.senderId === employeeId) return `You: ${content}`;
  return isGroup ? `${getFirstName(lastMessage.senderName)}: ${content}` : content;
}

/** Null until someone has read the message. */
export function describeReaders(conversation: Conversation, message: Message): string | null {
  const { readers, isReadByAll } = getReadReceipt(conversation, message);
  if (readers.length === 0) return null;
  if (!conversation.isGroup) return 'Read';
  return `Read by ${isReadByAll && readers.length > 1 ? 'everyone' : formatFirstNames(readers)}`;
}

/** `12 KB` or `1.2 MB` */
export function formatByteSize(byteSize: number, formatNumber: (value: number, decimalCount?: number) => string) {
  const kilobytes = Math.ceil(byteSize / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
}

export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  // `split` puts each capture of the pattern at an odd index.
  return text.split(LINK_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
