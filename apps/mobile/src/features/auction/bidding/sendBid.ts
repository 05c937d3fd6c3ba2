import { type BidCreate, type LotState, placeBid } from '@yaylov/api-client';

import { SocketRequestError } from '../../../realtime/pendingRequests';
import type { SocketClient } from '../../../realtime/socketClient';

/**
 * Bids by socket, whose event carries the new state. An unanswered bid is repeated over HTTP under
 * the same id, so it counts once; that response is returned.
 */
export async function sendBid(
  socket: Pick<SocketClient, 'request'>,
  lotId: string,
  bid: BidCreate,
): Promise<LotState | null> {
  try {
    await socket.request({ type: 'bid', lotId, ...bid });
    return null;
  } catch (error) {
    if (error instanceof SocketRequestError && error.body) throw error;
    return (await placeBid({ path: { id: lotId }, body: bid })).data;
  }
}
