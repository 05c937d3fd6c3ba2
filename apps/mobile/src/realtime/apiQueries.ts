import type { Query, QueryClient } from '@tanstack/react-query';

/** Returns the OpenAPI tags of a query of the generated client, and null for any other query. */
function getApiTags({ queryKey: [key] }: Query): string[] | null {
  return typeof key === 'object' && key !== null && 'tags' in key ? (key.tags as string[]) : null;
}

/** Refetches the API queries that have one of `tags`, or all of them. */
export async function refetchApiQueries(queryClient: QueryClient, tags?: string[]): Promise<void> {
  const predicate = (query: Query): boolean =>
    getApiTags(query)?.some((tag) => tags?.includes(tag) ?? true) ?? false;
  // Invalidation does not restart a first fetch, whose response may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
