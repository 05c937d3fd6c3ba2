import { useNavigation } from '@react-navigation/native';
import { listOrdersInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import { CardList, EmptyState, QueryView, Screen } from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { OrderRow } from './OrderRow';

export function MyOrdersScreen(): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { query, listProps } = usePagedQuery(
    listOrdersInfiniteOptions({ query: { role: 'buyer' } }),
  );
  const emptyState = (
    <EmptyState
      picture="parcel"
      title={t('myOrders.emptyTitle')}
      message={t('myOrders.emptyMessage')}
      action={{
        label: t('myOrders.browse'),
        icon: 'storefront-outline',
        onPress: () => navigation.goBack(),
      }}
    />
  );
  return (
    <Screen
      title={t('myOrders.title')}
      isScrollable={false}
      strip={query.data && <ConnectionStrip />}
    >
      <QueryView query={query} empty={emptyState}>
        {(orders) => (
          <CardList
            {...listProps}
            data={orders}
            keyExtractor={(order) => order.id}
            renderItem={(order) => <OrderRow order={order} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
