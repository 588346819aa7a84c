import { describe, expect, it } from '@jest/globals';
import { describeReaders, formatByteSize, getConversationIdentity, splitLinks } from '@/lib/messages/presentation';
import { buildThread } from '@/lib/messages/thread';
import { buildThreadRows } from '@/lib/messages/thread-rows';
import { buildConversation, buildMember, buildMessage, buildMessages } from '../factories/messages';

function listRowKeys(chronologicalMessages, options = {}) {
  return buildThreadRows({
    messages: chronologicalMessages.toReversed(),
    outgoingMessages: [],
    employeeId: 'employee-1',
    readCursor: null,
    timeZone: 'Europe/Paris',
    ...options,
  })
    .map(({ key }) => key)
    .reverse();
}

describe('buildThread', () => {
  it('omits a received message that is older than the loaded pages', () => {
    const thread = buildThread(buildMessages(5, 6).reverse(), true, [buildMessage(7), buildMessage(2)]);
    expect(thread.map(({ sequenceNumber }) => sequenceNumber)).toEqual([7, 6, 5]);
  });
});

describe('buildThreadRows', () => {
  it('separates days in the company time zone', () => {
    const messages = [
      buildMessage(1, { sentAt: '2027-06-01T21:59:00Z' }),
      buildMessage(2, { sentAt: '2027-06-01T22:00:00Z' }),
    ];
    expect(listRowKeys(messages)).toEqual(['2027-06-01', 'message-1', '2027-06-02', 'message-2']);
  });

  it('puts the unread divider before the first unread message of a colleague', () => {
    const messages = [buildMessage(1), buildMessage(2, { senderId: 'employee-1' }), buildMessage(3)];
    expect(listRowKeys(messages, { readCursor: 1 }).slice(-3)).toEqual(['message-2', 'unread', 'message-3']);
  });

  it('omits an outgoing message that the thread already holds', () => {
    expect(listRowKeys([buildMessage(1)], { outgoingMessages: [{ id: 'message-1' }] })).toEqual([
      '2027-06-02',
      'message-1',
    ]);
  });
});

describe('describeReaders', () => {
  it.each([
    [{ readSequenceNumber: 5 }, 'Read by everyone'],
    [{ readSequenceNumber: 4 }, 'Read by Léa and Jules'],
    [{ active: false }, 'Read by everyone'],
    [{ joinedSequenceNumber: 5 }, 'Read by everyone'],
  ])('with two readers and a third member %o returns "%s"', (values, expectedText) => {
    const otherMembers = [
      buildMember({ readSequenceNumber: 5 }),
      buildMember({ id: 'employee-3', name: 'Jules Diallo', readSequenceNumber: 9 }),
      buildMember({ id: 'employee-4', name: 'Noah Petit', ...values }),
    ];
    expect(describeReaders(buildConversation({ otherMembers }), buildMessage(5, { senderId: 'employee-1' }))).toBe(
      expectedText,
    );
  });
});

describe('getConversationIdentity', () => {
  it.each([
    [0, 'Only you'],
    [2, 'Léa and Léa'],
    [5, 'Léa, Léa, Léa and 2 others'],
  ])('names an untitled group with %i colleagues "%s"', (memberCount, expectedName) => {
    const otherMembers = Array.from({ length: memberCount }, () => buildMember());
    expect(getConversationIdentity(buildConversation({ otherMembers, isGroup: true }), 'employee-1').name).toBe(
      expectedName,
    );
  });
});

describe('formatByteSize', () => {
  it.each([
    [1, '1 KB'],
    [1_258_291, '1.2 MB'],
    [10_485_760, '10.0 MB'],
  ])('formats %i as %s', (byteSize, expectedText) => {
    expect(formatByteSize(byteSize, (value, decimalCount) => value.toFixed(decimalCount))).toBe(expectedText);
  });
});

describe('splitLinks', () => {
  it.each([
    ['See https://tiles.example/red?size=2.', ['https://tiles.example/red?size=2']],
    ['javascript:alert(1) and file:///plans.pdf', []],
  ])('finds the links in "%s"', (text, expectedLinks) => {
    expect(splitLinks(text).flatMap((part) => (part.isLink ? part.text : []))).toEqual(expectedLinks);
  });
});
