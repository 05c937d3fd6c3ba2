import { useQueryClient } from '@tanstack/react-query';

import { type ErrorReason, getErrorBody } from '../../api';
import { refetchApiQueries } from '../../realtime';

type MarketTag = 'orders' | 'products' | 'seller';

export function useRefetchMarket(): (...tags: MarketTag[]) => Promise<void> {
  const queryClient = useQueryClient();
  return (...tags) => refetchApiQueries(queryClient, tags);
}

/** Returns `params[name]` of a refusal with `reason`, and null for any other error. */
export function getErrorNumber(error: unknown, reason: ErrorReason, name: string): number | null {
  const body = getErrorBody(error);
  const value = body?.reason === reason ? body.params?.[name] : null;
  return typeof value === 'number' ? value : null;
}
