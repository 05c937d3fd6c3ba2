import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LotResponse } from '@yaylov/api-client';
import { getLotOptions } from '@yaylov/api-client/query';
import { useEffect } from 'react';

import { getErrorReason } from '../../../api';
import { useLotState } from '../lotQueries';
import { applyNewerState } from '../lotState';

const BID_HISTORY_DELAY_MS = 1500;

/** The lot with the newest price. What events do not carry, such as bids, is fetched after them. */
export function useLot(lotId: string): {
  query: UseQueryResult<LotResponse, unknown>;
  lot: LotResponse | undefined;
  /** A moderator hid the lot, which only its seller and bidders can still read. */
  isRemoved: boolean;
} {
  const query = useQuery(getLotOptions({ path: { id: lotId } }));
  const { refetch, fetchStatus } = query;
  const isRemoved = getErrorReason(query.error) === 'not_found';
  const data = isRemoved ? undefined : query.data;
  const state = useLotState(lotId);
  const lot = data && applyNewerState(data, state);

  const isOutdated = lot !== data && fetchStatus === 'idle';
  const delayMs = lot?.status === data?.status || query.isError ? BID_HISTORY_DELAY_MS : 0;
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [isOutdated, delayMs, refetch]);

  return { query, lot, isRemoved };
}
