import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { LotState, LotSummary } from '@yaylov/api-client';
import { listLotsOptions } from '@yaylov/api-client/query';

import { refetchApiQueries, useSocketEvent, useSocketSubscription } from '../../realtime';
import { applyNewerState, isLotOpen } from './lotState';

function getStateKey(lotId: string): string[] {
  return ['lotState', lotId];
}

export function readLotState(queryClient: QueryClient, lotId: string): LotState | undefined {
  return queryClient.getQueryData(getStateKey(lotId));
}

export function storeLotState(queryClient: QueryClient, lotId: string, state: LotState): void {
  queryClient.setQueryData<LotState>(getStateKey(lotId), (storedState) =>
    applyNewerState(storedState ?? state, state),
  );
}

/** Subscribes to the lot, and returns the newest state that any screen has received. */
export function useLotState(lotId: string): LotState | undefined {
  const queryClient = useQueryClient();
  useSocketSubscription({ type: 'join', lotId }, { type: 'leave', lotId });
  useSocketEvent('lot.updated', (event) => {
    if (event.lotId === lotId) storeLotState(queryClient, lotId, event);
  });
  return useQuery<LotState>({ queryKey: getStateKey(lotId), queryFn: skipToken }).data;
}

export function useRefetchLots(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchApiQueries(queryClient, ['lots']);
}

/** The user's open lot of the animal; undefined too while offline. */
export function useOpenLot(animalId: string | null): LotSummary | undefined {
  const { data } = useQuery({
    ...listLotsOptions({ query: { scope: 'myLots', animalId, limit: 1 } }),
    enabled: animalId !== null,
  });
  return data?.items.find(isLotOpen);
}
