import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListSkeleton } from './Skeleton';
import { ErrorState, NeedsInternet } from './states';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isError' | 'fetchStatus'> & {
    refetch: () => Promise<unknown>;
  };
  children: (data: NonNullable<Data>) => ReactNode;
  skeleton?: ReactNode;
  /** Shown for null data, and for data that `isEmpty` accepts (by default an empty array). */
  empty?: ReactNode;
  isEmpty?: (data: NonNullable<Data>) => boolean;
  /** Smaller error and offline states, for one section of a screen. */
  isCompact?: boolean;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Shows the state of a query. Loaded data stays visible when a later refetch fails. */
export function QueryView<Data>({
  query,
  children,
  skeleton = <ListSkeleton />,
  empty,
  isEmpty = isEmptyArray,
  isCompact,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, isError, fetchStatus } = query;
  if (data === null) return empty ?? <ErrorState error="not_found" isCompact={isCompact} />;
  if (data !== undefined) return empty !== undefined && isEmpty(data) ? empty : children(data);
  if (fetchStatus === 'paused') return <NeedsInternet isCompact={isCompact} />;
  if (!isError) return skeleton;
  return <ErrorState error={error} isCompact={isCompact} onRetry={() => void query.refetch()} />;
}
