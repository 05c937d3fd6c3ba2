import {
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<Page<Item>, Key, PageParam> | SkipToken;
}

export interface PagedQuery<Item> {
  /** Its data is the items of all loaded pages. */
  query: UseInfiniteQueryResult<Item[]>;
  /** For a `CardList` or `SwipeList`. */
  listProps: {
    onRefresh: () => Promise<unknown>;
    onEndReached: () => void;
    isLoadingMore: boolean;
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list of the API page by page. Takes the result of a generated `…InfiniteOptions()`. */
export function usePagedQuery<Item, Key extends QueryKey, PageParam>({
  queryKey,
  queryFn,
}: PagedQueryOptions<Item, Key, PageParam>): PagedQuery<Item> {
  // A generated `queryFn` takes a cursor, or an object of parameters to override.
  const query = useInfiniteQuery({
    queryKey,
    queryFn,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
    select: flattenPages<Item>,
  });

  function loadNextPage(): void {
    // During a refetch the next page is not loaded, because that would cancel the refetch.
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    query,
    listProps: {
      onRefresh: query.refetch,
      onEndReached: loadNextPage,
      isLoadingMore: query.isFetchingNextPage,
    },
  };
}
