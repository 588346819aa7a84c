export function buildMessage(sequenceNumber, values = {}) {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: 'conversation-1',
    senderId: 'employee-2',
    senderName: 'Léa Martin',
    sequenceNumber,
    kind: 'text',
    text: `Message ${sequenceNumber}`,
    fileUrl: null,
    fileName: null,
    fileContentType: null,
    fileByteSize: null,
    imageWidth: null,
    imageHeight: null,
    sentAt: '2027-06-02T07:00:00.000Z',
    ...values,
  };
}

/** The messages numbered `first` to `last`, oldest first. */
export function buildMessages(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => buildMessage(first + index));
}

export function buildMember(values = {}) {
  return {
    id: 'employee-2',
    name: 'Léa Martin',
    photoUrl: null,
    active: true,
    joinedSequenceNumber: 0,
    readSequenceNumber: 0,
    ...values,
  };
}

/** A conversation of employee-1 and `otherMembers`: direct with one, a group with more. */
export function buildConversation({ otherMembers = [buildMember()], ...values } = {}) {
  const members = [buildMember({ id: 'employee-1', name: 'Sam Rivière' }), ...otherMembers];
  return {
    id: 'conversation-1',
    isGroup: otherMembers.length > 1,
    title: null,
    memberIds: members.map(({ id }) => id),
    members,
    lastMessage: null,
    lastMessageAt: '2027-06-02T07:00:00.000Z',
    unreadCount: 0,
    allowedActions: ['send'],
    ...values,
  };
}
