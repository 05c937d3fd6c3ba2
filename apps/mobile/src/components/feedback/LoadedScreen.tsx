import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { QueryView } from './QueryView';

interface LoadedScreenProps<Data> {
  /** The header of the loading, error and not-found states. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders a whole screen, such as a form that needs the data for its default values. */
  children: (data: NonNullable<Data>) => ReactNode;
}

export function LoadedScreen<Data>({ title, query, children }: LoadedScreenProps<Data>): ReactNode {
  if (query.data != null) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
