import {
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useDebouncedValue } from '@yaylov/common/hooks';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

const SEARCH_DEBOUNCE_MS = 250;

interface Sort {
  id: string;
  desc: boolean;
}

export interface TableControls {
  search: string;
  sort: Sort;
  pageIndex: number;
  setSearch: (search: string) => void;
  setSort: (sort: Sort) => void;
  setPageIndex: (pageIndex: number) => void;
}

export interface ListParams {
  search: string;
  isDescending: boolean;
}

interface TableState<Filter> extends TableControls {
  filter: Filter;
  setFilter: (filter: Filter) => void;
  /** The query parameters of a server list. `search` lags behind typing. */
  listParams: ListParams;
}

export interface RowSource<Row> {
  /** Undefined until the first response. */
  rows: Row[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Present when the server searches, sorts and pages the rows. */
  server?: { isLoading: boolean; hasMore: boolean; fetchMore: () => Promise<unknown> };
}

/** The filter is kept in the URL, and defaults to the first of `filters`. */
export function useTableState<Filter extends string = never>(
  initialSort: Sort,
  filters: readonly Filter[] = [],
): TableState<Filter> {
  const [searchParams, setSearchParams] = useSearchParams();
  const [state, setState] = useState({ search: '', sort: initialSort, pageIndex: 0 });
  const updateState = (patch: Partial<typeof state>) =>
    setState((previous) => ({ ...previous, pageIndex: 0, ...patch }));

  return {
    ...state,
    filter:
      filters.find((filter) => filter === searchParams.get('filter')) ?? (filters[0] as Filter),
    listParams: {
      search: useDebouncedValue(state.search, SEARCH_DEBOUNCE_MS),
      isDescending: state.sort.desc,
    },
    setSearch: (search) => updateState({ search }),
    setSort: (sort) => updateState({ sort }),
    setPageIndex: (pageIndex) => updateState({ pageIndex }),
    setFilter: (filter) => {
      setSearchParams({ filter }, { replace: true });
      updateState({});
    },
  };
}

export interface ListOptions<Row, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<{ items: Row[]; nextCursor: string | null }, Key, PageParam> | SkipToken;
}

/** Takes the result of a generated `…InfiniteOptions()`. */
export function useServerRows<Row, Key extends QueryKey, PageParam>(
  options: ListOptions<Row, Key, PageParam>,
): RowSource<Row> {
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: ({ nextCursor }) => nextCursor as PageParam,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
  return {
    rows: query.data,
    error: query.error,
    refetch: query.refetch,
    server: {
      isLoading: query.isPlaceholderData || query.isFetchingNextPage,
      hasMore: query.hasNextPage,
      fetchMore: query.fetchNextPage,
    },
  };
}
