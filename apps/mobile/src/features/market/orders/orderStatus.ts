import type { OrderAction, OrderResponse, OrderStatus } from '@yaylov/api-client';

import type { Tone } from '../../../theme';

/** A status as it is worded for one order. */
export type StatusKey = OrderStatus | 'readyForPickup' | 'closed';

export const STATUS_TONES: Record<StatusKey, Tone> = {
  placed: 'warning',
  accepted: 'info',
  shipped: 'primary',
  readyForPickup: 'primary',
  received: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function getStatusKey(order: OrderResponse, status = order.status): StatusKey {
  if (status === 'received' && order.lastAction === 'close') return 'closed';
  return status === 'shipped' && order.delivery === 'pickup' ? 'readyForPickup' : status;
}

/** Shipping a pickup order is worded as "ready". */
export function getActionKey<Action extends OrderAction>(
  order: OrderResponse,
  action: Action,
): Action | 'ready' {
  return action === 'ship' && order.delivery === 'pickup' ? 'ready' : action;
}
