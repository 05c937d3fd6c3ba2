import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { LotScope } from '@yaylov/api-client';
import { listLotsInfiniteOptions } from '@yaylov/api-client/query';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import { CardList, ChipRow, EmptyState, NoResults, QueryView, Screen } from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { MessagesButton } from '../../chat';
import { LiveLotCard, LotListSkeleton } from './LotCard';
import { LotFilters, type LotFilterValues } from './LotFilters';

const SCOPES = ['live', 'myBids', 'myLots'] as const;
const EMPTY_PICTURES = { live: 'ram', myBids: 'horse', myLots: 'cow' } as const;

export function AuctionScreen(): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const navigation = useNavigation();
  const [scope, setScope] = useState<LotScope>('live');
  const [filters, setFilters] = useState<LotFilterValues>({});
  const parameters = scope === 'live' ? { scope, ...filters } : { scope };
  const { query, listProps } = usePagedQuery(listLotsInfiniteOptions({ query: parameters }));
  const { refetch } = query;
  // Events update the listed lots; only a refetch brings new ones.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const sellAction = { label: t('list.sell'), onPress: () => navigation.navigate('LotForm', {}) };
  const browseAction = { label: t('list.browse'), onPress: () => setScope('live') };
  const isFiltered = scope === 'live' && Boolean(filters.species ?? filters.region);
  const emptyState = isFiltered ? (
    <NoResults message={t('list.noResults')} onReset={() => setFilters({})} />
  ) : (
    <EmptyState
      picture={EMPTY_PICTURES[scope]}
      title={t(`list.empty.${scope}.title`)}
      message={t(`list.empty.${scope}.message`)}
      action={scope === 'myBids' ? browseAction : sellAction}
    />
  );

  return (
    <Screen
      title={t('common:tabs.auction')}
      isScrollable={false}
      strip={query.data && <ConnectionStrip />}
      actions={<MessagesButton />}
      floatingAction={query.data?.length && scope !== 'myBids' ? sellAction : undefined}
    >
      <ChipRow
        label={t('common:tabs.auction')}
        options={SCOPES.map((value) => ({ value, label: t(`list.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'live' && <LotFilters filters={filters} onChange={setFilters} />}
      <QueryView query={query} skeleton={<LotListSkeleton />} empty={emptyState}>
        {(lots) => (
          <CardList
            key={JSON.stringify(parameters)}
            {...listProps}
            variant="cards"
            // An extension between two page requests moves a lot onto both pages.
            data={[...new Map(lots.map((lot) => [lot.id, lot])).values()]}
            keyExtractor={(lot) => lot.id}
            renderItem={(lot) => <LiveLotCard lot={lot} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
