import { createPushService } from '@yaylov/mobile/src/services/push';
import { createId } from '@yaylov/mobile/src/sync/ids';
import type { PushMessage, PushService } from '@yaylov/mobile/src/services/types';

const TEST_MESSAGE: Omit<PushMessage, 'id'> = {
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
    emitTestMessage: (overrides) =>
      deliverMessage({ ...TEST_MESSAGE, id: createId(), ...overrides }),
  };
}
