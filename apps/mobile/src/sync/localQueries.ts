import {
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Db } from '../database';
import { useStore } from './AccountContext';
import type { Writer } from './writer';

const LOCAL_KEY = 'local';

interface LocalQueryOptions<Data, Selection> extends Omit<
  UseQueryOptions<Data, Error, Selection>,
  'queryKey' | 'queryFn'
> {
  queryKey: QueryKey;
  /** Every table that `queryFn` reads. A write to one of them refetches the query. */
  tables: readonly Table[];
  queryFn: (db: Db) => Promise<Data>;
}

/** Reads the phone's database, online or not, and follows local writes and pulls. */
export function useLocalQuery<Data, Selection = Data>({
  queryKey,
  tables,
  queryFn,
  ...options
}: LocalQueryOptions<Data, Selection>): UseQueryResult<Selection> {
  const { db } = useStore();
  return useQuery<Data, Error, Selection>({
    networkMode: 'always',
    staleTime: Infinity,
    ...options,
    queryKey: [LOCAL_KEY, ...queryKey],
    // A drizzle query runs again each time it is awaited, so it is turned into a promise here.
    queryFn: async () => await queryFn(db),
    meta: { tableNames: tables.map(getTableName) },
  });
}

/** Returns the cached data of the local queries under `queryKey` that no write has outdated. */
export function listCurrentResults<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  return queryClient
    .getQueriesData<Data>({
      queryKey: [LOCAL_KEY, ...queryKey],
      predicate: ({ state }) => !state.isInvalidated,
    })
    .flatMap(([, data]) => (data === undefined ? [] : [data]));
}

/** A mutation that runs `write` in one transaction of the phone's database. */
export function useLocalMutation<Result, Variables = void>(
  write: (writer: Writer, variables: Variables) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>,
): UseMutationResult<Result, Error, Variables> {
  const store = useStore();
  return useMutation({
    networkMode: 'always',
    ...options,
    mutationFn: (variables) => store.write((writer) => write(writer, variables)),
  });
}

/** Refetches the local queries that read one of `tableNames`. */
export function invalidateLocalQueries(
  queryClient: QueryClient,
  tableNames: ReadonlySet<string>,
): void {
  const filters: QueryFilters = {
    queryKey: [LOCAL_KEY],
    predicate: ({ meta }) =>
      (meta?.tableNames as string[] | undefined)?.some((name) => tableNames.has(name)) ?? false,
  };
  // Invalidation alone would let a query's first fetch finish with what it read before the write.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}
