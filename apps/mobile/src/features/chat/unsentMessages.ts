import type { MessageResponse } from '@yaylov/api-client';
import { eq, inArray, isNull } from 'drizzle-orm';

import { getErrorReason } from '../../api';
import { type Db, type UnsentMessage, unsentMessages } from '../../database';
import type { Store } from '../../sync';

const CONNECTION_FAILURE_REASONS = ['network', 'timeout', 'service_unavailable'];

export type MessageContent = Pick<MessageResponse, 'text' | 'photoId'>;

export function listUnsentMessages(db: Db, conversationId: string): Promise<UnsentMessage[]> {
  return db
    .select()
    .from(unsentMessages)
    .where(eq(unsentMessages.conversationId, conversationId))
    .orderBy(unsentMessages.position);
}

export async function queueMessage(
  db: Db,
  message: MessageContent & { id: string; conversationId: string },
): Promise<void> {
  await db.insert(unsentMessages).values(message);
}

export async function deleteUnsentMessage(db: Db, id: string): Promise<void> {
  await db.delete(unsentMessages).where(eq(unsentMessages.id, id));
}

/** A `failureReason` of null queues the message again. */
export async function setFailureReason(
  db: Db,
  id: string,
  failureReason: string | null,
): Promise<void> {
  await db.update(unsentMessages).set({ failureReason }).where(eq(unsentMessages.id, id));
}

export async function requeueAfterConnectionFailure(db: Db): Promise<void> {
  await db
    .update(unsentMessages)
    .set({ failureReason: null })
    .where(inArray(unsentMessages.failureReason, CONNECTION_FAILURE_REASONS));
}

/** Passes the queued messages to `deliverMessage` one by one, oldest first. */
export async function deliverQueuedMessages(
  store: Store,
  deliverMessage: (message: UnsentMessage) => Promise<void>,
  isAborted: () => boolean,
): Promise<void> {
  while (!isAborted()) {
    const [message] = await store.db
      .select()
      .from(unsentMessages)
      .where(isNull(unsentMessages.failureReason))
      .orderBy(unsentMessages.position)
      .limit(1);
    if (!message) {
      return;
    }
    const failureReason = await deliverMessage(message).then(() => null, getErrorReason);
    // After an abort the message stays queued; sending it again has no further effect.
    if (isAborted()) {
      return;
    }
    await store.write(({ db }) =>
      failureReason
        ? setFailureReason(db, message.id, failureReason)
        : deleteUnsentMessage(db, message.id),
    );
  }
}
