import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listVets } from '@yaylov/api-client';
import { eq, ne } from 'drizzle-orm';
import { useMemo } from 'react';

import { type Vet, vets } from '../../../database';
import type { Coordinates } from '../../../services';
import { useProfile, useServerClock } from '../../../session';
import { useLocalQuery, useStore } from '../../../sync';
import { markLoading, type QueryState, replaceData, useStoredValue } from '../storageHooks';
import { type FetchVetPage, refreshDirectory } from './mirror';
import { rankByDistance, rankByRegion, type RankedVet } from './ranking';

const DIRECTORY_STALE_TIME_MS = 60_000;

const fetchVetPage: FetchVetPage = async (query) => (await listVets({ query })).data;

/** Keeps the phone's copy of the directory current while the caller is mounted. */
export function useDirectoryRefresh(): UseQueryResult<null> {
  const store = useStore();
  const clock = useServerClock();
  return useQuery({
    // Not the generated key, whose queries restart at every reconnect of the socket.
    queryKey: ['vetDirectory'],
    queryFn: async () => {
      await refreshDirectory(store, fetchVetPage, clock.getTime());
      return null;
    },
    staleTime: DIRECTORY_STALE_TIME_MS,
  });
}

/** The stored vets other than the user, nearest first; by region when `position` is null. */
export function useRankedVets(position: Coordinates | null): RankedVet[] | undefined {
  const { id: profileId, region } = useProfile();
  const { data } = useLocalQuery({
    queryKey: ['vets', 'all'],
    tables: [vets],
    queryFn: (db) => db.select().from(vets).where(ne(vets.id, profileId)),
    // Comparing thousands of rows with the previous result costs more than sorting them again.
    structuralSharing: false,
  });
  return useMemo(() => {
    if (!data) return undefined;
    return position ? rankByDistance(data, position) : rankByRegion(data, region ?? 'UZ-TK');
  }, [data, position, region]);
}

/** An empty list counts as data only once the server has confirmed it. */
export function useVetList(position: Coordinates | null): QueryState<RankedVet[]> {
  const refresh = useDirectoryRefresh();
  const rankedVets = useRankedVets(position);
  const hasRefreshed = useStoredValue('directoryState').value !== undefined;
  if (rankedVets === undefined) return markLoading(refresh);
  return replaceData(refresh, hasRefreshed || rankedVets.length > 0 ? rankedVets : undefined);
}

/** The data is null for a vet who is no longer listed. */
export function useVet(vetId: string): QueryState<Vet | null> {
  const refresh = useDirectoryRefresh();
  const { data } = useLocalQuery({
    queryKey: ['vets', vetId],
    tables: [vets],
    queryFn: async (db) => (await db.select().from(vets).where(eq(vets.id, vetId)))[0] ?? null,
  });
  if (data === undefined) return markLoading(refresh);
  return replaceData(refresh, data === null && !refresh.isSuccess ? undefined : data);
}
