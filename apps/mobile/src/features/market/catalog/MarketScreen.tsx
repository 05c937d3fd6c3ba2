import { useNavigation } from '@react-navigation/native';
import { searchProductsInfiniteOptions } from '@yaylov/api-client/query';
import { useDebouncedValue } from '@yaylov/common/hooks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import {
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  NoResults,
  QueryView,
  Screen,
  SearchField,
  Text,
} from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { useProfile } from '../../../session';
import { MessagesButton } from '../../chat';
import { CATEGORIES } from '../constants';
import { countSheetFilters, DEFAULT_FILTERS } from './filters';
import { FilterSheet } from './FilterSheet';
import { ProductCard, ProductGridSkeleton } from './ProductCard';

const SEARCH_DEBOUNCE_MS = 300;

export function MarketScreen(): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const { isSeller } = useProfile();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const parameters = { ...filters, search };
  const { query, listProps } = usePagedQuery(searchProductsInfiniteOptions({ query: parameters }));
  const isFiltered = Boolean(search || filters.category || filters.region);
  const hasNoResults = isFiltered && query.data?.length === 0;

  function resetSearch(): void {
    setSearchText('');
    setFilters(DEFAULT_FILTERS);
  }

  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
  ];
  const emptyState = isFiltered ? (
    <NoResults onReset={resetSearch} />
  ) : (
    <EmptyState
      picture="grain"
      title={t('catalog.emptyTitle')}
      message={t('catalog.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('common:tabs.market')}
      isScrollable={false}
      strip={query.data && <ConnectionStrip />}
      actions={
        <>
          <MessagesButton />
          <Chip
            icon="package-variant-closed"
            label={t('myOrders.short')}
            onPress={() => navigation.navigate('MyOrders')}
          />
        </>
      }
      floatingAction={
        query.data && !hasNoResults
          ? {
              label: t(isSeller ? 'catalog.openShop' : 'catalog.sell'),
              icon: isSeller ? 'storefront-outline' : 'plus',
              onPress: () => navigation.navigate('SellerConsole', {}),
            }
          : undefined
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('catalog.searchPlaceholder')}
        activeFilterCount={countSheetFilters(filters)}
        onFilterPress={() => setIsSheetOpen(true)}
      />
      <ChipRow
        label={t('fields.category')}
        options={categoryOptions}
        value={filters.category ?? null}
        onChange={(category) => setFilters({ ...filters, category: category ?? undefined })}
      />
      <QueryView query={query} skeleton={<ProductGridSkeleton />} empty={emptyState}>
        {(products) => (
          <CardList
            // A new search starts at the top, also when its results are cached.
            key={JSON.stringify(parameters)}
            {...listProps}
            variant="grid"
            data={products}
            keyExtractor={(product) => product.id}
            renderItem={(product) => <ProductCard product={product} />}
            footer={
              <Text variant="caption" align="center">
                {t('catalog.currencyNote')}
              </Text>
            }
          />
        )}
      </QueryView>
      <FilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        onChange={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
