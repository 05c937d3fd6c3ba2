import type { StaticScreenProps } from '@react-navigation/native';
import { listBidsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import { CardList, EmptyState, QueryView, Screen } from '../../../components';
import { BidRow } from './BidRow';

export function BidHistoryScreen({ route }: StaticScreenProps<{ lotId: string }>): ReactNode {
  const { t } = useTranslation('auction');
  const { query, listProps } = usePagedQuery(
    listBidsInfiniteOptions({ path: { id: route.params.lotId } }),
  );
  return (
    <Screen title={t('bids.title')} isScrollable={false}>
      <QueryView query={query} empty={<EmptyState picture="clipboard" title={t('noBids')} />}>
        {(bids) => (
          <CardList
            {...listProps}
            data={bids}
            keyExtractor={(bid) => String(bid.number)}
            renderItem={(bid) => <BidRow bid={bid} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
