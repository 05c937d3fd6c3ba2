import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread after a generated `…InfiniteOptions()`. The query's data is then one array of items. */
export const pagingOptions = {
  initialPageParam: {},
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
  select: <Item>(data: InfiniteData<Page<Item>>): Item[] =>
    data.pages.flatMap((page) => page.items),
};

interface PagedListProps {
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
  isLoadingMore: boolean;
}

/** Returns the props with which a list refreshes `query` and loads its next page. */
export function getPagedListProps(query: UseInfiniteQueryResult<unknown, unknown>): PagedListProps {
  return {
    onRefresh: query.refetch,
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    isLoadingMore: query.isFetchingNextPage,
  };
}
