import type { OrderResponse, OrderStatus } from '@yaylov/api-client';

export interface TimelineStep {
  status: OrderStatus;
  /** Null for a step that is still ahead. */
  occurredAt: string | null;
}

const FULFILMENT_STATUSES = ['placed', 'accepted', 'shipped', 'received'] as const;

/** Returns the past steps, followed by the remaining ones unless the order is cancelled. */
export function listTimelineSteps({
  status,
  timeline,
}: Pick<OrderResponse, 'status' | 'timeline'>): TimelineStep[] {
  const remainingStatuses =
    status === 'cancelled' ? [] : FULFILMENT_STATUSES.slice(timeline.length);
  return [...timeline, ...remainingStatuses.map((status) => ({ status, occurredAt: null }))];
}
