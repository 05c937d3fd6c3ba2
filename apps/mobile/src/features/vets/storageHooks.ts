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

/** An API query whose last result is stored on the phone and shown until a newer one arrives. */
export function useStoredQuery<Key extends StorageKey>(
  key: Key,
  queryKey: QueryKey,
  fetchValue: (signal: AbortSignal) => Promise<StoredValues[Key]>,
): QueryState<StoredValues[Key]> {
  const store = useStore();
  const stored = useStoredValue(key);
  const query = useQuery({
    queryKey: [...queryKey, key],
    queryFn: async ({ signal }) => {
      const value = await fetchValue(signal);
      await store.write((writer) => writeStoredValue(writer.db, key, value));
      return { value };
    },
  });
  return replaceData(query, query.data ? query.data.value : stored.value);
}
