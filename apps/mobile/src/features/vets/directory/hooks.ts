import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listVets } from '@yaylov/api-client';
import { eq } from 'drizzle-orm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOWNLOAD_TIMEOUT_MS } from '../../../api';
import { type Vet, vets } from '../../../database';
import type { Coordinates } from '../../../services';
import { useProfile, useServerClock } from '../../../session';
import { useLocalQuery, useStore } from '../../../sync';
import { markLoading, type QueryState, replaceData, useStoredValue } from '../storageHooks';
import { type FetchVetPage, refreshDirectory } from './mirror';
import { listNearestVets, type Viewer } from './queries';
import type { RankedVet } from './ranking';

const DIRECTORY_STALE_TIME_MS = 60_000;
const PAGE_SIZE = 40;

const fetchVetPage: FetchVetPage = async (query) =>
  (await listVets({ query, timeout: DOWNLOAD_TIMEOUT_MS })).data;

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

export function useViewer(position: Coordinates | null): Viewer {
  const { id, region } = useProfile();
  return { profileId: id, region: region ?? 'UZ-TK', position };
}

export interface VetListState {
  query: QueryState<RankedVet[]>;
  search: string;
  setSearch: (search: string) => void;
  loadMore: () => void;
}

/** The nearest stored vets that match the search; more are read as the list scrolls. */
export function useVetList(position: Coordinates | null): VetListState {
  const { t } = useTranslation();
  const refresh = useDirectoryRefresh();
  const viewer = useViewer(position);
  const isPositionLoaded = useStoredValue('lastPosition').isLoaded;
  const hasRefreshed = useStoredValue('directoryState').value !== undefined;
  const [{ text, limit }, setFilter] = useState({ text: '', limit: PAGE_SIZE });
  const regionNames = t('regions', { returnObjects: true });
  const options = { search: { text, regionNames }, limit };
  const { data, isPlaceholderData } = useLocalQuery({
    queryKey: ['vets', 'nearest', viewer, options],
    tables: [vets],
    queryFn: (db) => listNearestVets(db, viewer, options),
    // Until then the order would be by region, and change a moment later.
    enabled: isPositionLoaded,
    placeholderData: keepPreviousData,
  });

  // An empty directory counts as data only once the server has confirmed it.
  const isKnown = hasRefreshed || text !== '' || data?.length !== 0;
  return {
    query: data ? replaceData(refresh, isKnown ? data : undefined) : markLoading(refresh),
    search: text,
    setSearch: (search) => setFilter({ text: search, limit: PAGE_SIZE }),
    loadMore: () => {
      if (!isPlaceholderData && data?.length === limit) setFilter({ text, limit: limit * 2 });
    },
  };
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
