import { createPushService } from '@yaylov/mobile/src/services/push';
import type { PushMessage, PushService } from '@yaylov/mobile/src/services/types';

const TEST_MESSAGE: PushMessage = {
  id: '00000000-0000-4000-8000-0000000000aa',
  kind: 'chat.messageReceived',
  category: 'messages',
  subjectType: 'conversation',
  subjectId: '00000000-0000-4000-8000-0000000000bb',
  parameters: { name: 'Yaylov', text: 'Test message' },
  isMuted: false,
  isRead: false,
  createdAt: '2027-01-11T05:00:00Z',
};

export interface FakePushService extends PushService {
  emitTestMessage(overrides?: Partial<PushMessage>): void;
}

/** Delivers the socket's messages and test messages, and schedules no background poll. */
export function createFakePushService(): FakePushService {
  const service = createPushService({ schedule: () => undefined });
  let deliverMessage: (message: PushMessage) => void;
  service.register((listener) => {
    deliverMessage = listener;
    return () => undefined;
  });
  return {
    ...service,
    emitTestMessage: (overrides) => deliverMessage({ ...TEST_MESSAGE, ...overrides }),
  };
}
