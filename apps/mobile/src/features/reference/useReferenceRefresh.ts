import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getReference, type ReferenceChanges } from '@yaylov/api-client';

import { DOWNLOAD_TIMEOUT_MS } from '../../api';
import { useProfile } from '../../session';
import { useStore } from '../../sync';
import { refreshReference } from './cache';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;
const RETRY_INTERVAL_MS = 30 * 1000;

async function fetchChanges(since: string | undefined): Promise<ReferenceChanges> {
  const response = await getReference({
    query: { since },
    timeout: DOWNLOAD_TIMEOUT_MS,
    throwOnError: true,
  });
  return response.data;
}

/**
 * Keeps the phone's copy current. Like record sync, it runs at sign-in, on reconnect, when the app
 * returns to the foreground, and periodically. All callers share one request.
 */
export function useReferenceRefresh(): UseQueryResult<null> {
  const store = useStore();
  const profile = useProfile();
  return useQuery({
    queryKey: ['referenceRefresh', profile.id],
    queryFn: async () => {
      await refreshReference(store, fetchChanges);
      return null;
    },
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
}
