import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen } from '../../../components';

interface ReferenceItemScreenProps<Item> {
  title: string;
  /** The data is null for an id that the phone's copy lacks, such as one from another phone. */
  query: UseQueryResult<Item>;
  footer: ReactNode;
  children: (item: NonNullable<Item>) => ReactNode;
}

export function ReferenceItemScreen<Item>({
  title,
  query,
  footer,
  children,
}: ReferenceItemScreenProps<Item>): ReactNode {
  const { t } = useTranslation('reference');
  const empty = (
    <EmptyState picture="books" title={t('missing.title')} message={t('missing.message')} />
  );
  return (
    <Screen title={title} footer={footer}>
      <QueryView query={query} empty={empty}>
        {children}
      </QueryView>
    </Screen>
  );
}
