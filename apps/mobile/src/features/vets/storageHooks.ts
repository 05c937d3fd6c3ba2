import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { vetStorage } from '../../database';
import { useLocalQuery, useStore } from '../../sync';
import { readStoredValue, type StorageKey, type StoredValues, writeStoredValue } from './storage';

/** The part of a query result that `QueryView` needs. */
export interface QueryState<Data> extends Pick<
  UseQueryResult<Data>,
  'error' | 'isError' | 'fetchStatus'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

/** Pairs the status of `query` with `data` from another source. */
export function replaceData<Data>(
  { error, isError, fetchStatus, refetch }: QueryState<unknown>,
  data: Data | undefined,
): QueryState<Data> {
  return { data, error, isError, fetchStatus, refetch };
}

/** Hides an offline or failed `query` while the phone's own copy is still being read. */
export function markLoading(query: QueryState<unknown>): QueryState<never> {
  return { ...replaceData<never>(query, undefined), isError: false, fetchStatus: 'fetching' };
}

export function useStoredValue<Key extends StorageKey>(
  key: Key,
): { value: StoredValues[Key] | undefined; isLoaded: boolean } {
  const { data } = useLocalQuery({
    queryKey: ['vetStorage', key],
    tables: [vetStorage],
    queryFn: async (db) => ({ value: await readStoredValue(db, key) }),
  });
  return { value: data?.value, isLoaded: data !== undefined };
}

/** Reads the stored value of `key`, and keeps it current with an API query. */
export function useStoredQuery<Key extends StorageKey>(
  key: Key,
  queryKey: QueryKey,
  fetchValue: (signal: AbortSignal) => Promise<StoredValues[Key]>,
): QueryState<StoredValues[Key]> {
  const store = useStore();
  const { value, isLoaded } = useStoredValue(key);
  const query = useQuery({
    queryKey: [...queryKey, key],
    queryFn: async ({ signal }) => {
      const fetchedValue = await fetchValue(signal);
      await store.write(({ db }) => writeStoredValue(db, key, fetchedValue));
      return null;
    },
  });
  return isLoaded ? replaceData(query, value) : markLoading(query);
}
