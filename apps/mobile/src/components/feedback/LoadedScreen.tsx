import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { QueryView, type QueryViewProps } from './QueryView';

interface LoadedScreenProps<Data> extends Pick<QueryViewProps<Data>, 'query' | 'empty'> {
  /** The header of the loading, error and not-found states. */
  title: string;
  /** Renders a whole screen, such as a form that needs the data for its default values. */
  children: (data: NonNullable<Data>) => ReactNode;
}

export function LoadedScreen<Data>({
  title,
  query,
  empty,
  children,
}: LoadedScreenProps<Data>): ReactNode {
  if (query.data != null) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} empty={empty}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
