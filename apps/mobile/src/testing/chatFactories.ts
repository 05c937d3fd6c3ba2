export const OWN_ID = '00000000-0000-4000-8000-000000000001';
export const PEER = { id: 'peer-id', name: 'Dilshod Yusupov' };
export const CONVERSATION_ID = 'conversation-id';

export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: PEER.id,
    text: `Xabar ${sequence}`,
    photoId: null,
    sentAt: '2027-01-11T04:00:00Z',
    ...overrides,
  };
}

export function buildConversation(overrides = {}) {
  return {
    id: CONVERSATION_ID,
    subjectType: 'consultation',
    subjectId: CONVERSATION_ID,
    subjectTitle: 'Yoʻtal',
    status: 'open',
    role: 'initiator',
    peer: PEER,
    lastMessage: buildMessage(1),
    unreadCount: 0,
    peerReadSequence: 0,
    isPeerBlocked: false,
    isBlockedByPeer: false,
    lastActivityAt: '2027-01-11T04:00:00Z',
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-id',
    kind: 'chat.messageReceived',
    category: 'messages',
    subjectType: 'conversation',
    subjectId: CONVERSATION_ID,
    parameters: { name: PEER.name, text: 'Salom' },
    isMuted: false,
    isRead: false,
    createdAt: '2027-01-11T04:00:00Z',
    ...overrides,
  };
}
