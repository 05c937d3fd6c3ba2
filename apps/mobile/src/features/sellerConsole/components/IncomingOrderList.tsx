import { useNavigation } from '@react-navigation/native';
import type { OrderResponse } from '@yaylov/api-client';
import { listOrdersInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../../api';
import {
  Column,
  Divider,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  SwipeList,
  Text,
  useDial,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { OrderActionButtons, type OrderActions, OrderRow, useOrderActions } from '../../market';

function BuyerPanel({
  order,
  orderActions,
}: {
  order: OrderResponse;
  orderActions: OrderActions;
}): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const format = useFormat();
  const dial = useDial();
  const phone = order.counterparty?.phone;
  return (
    <View style={styles.panel}>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="label">{order.counterparty?.name ?? t('order.buyer')}</Text>
          {phone && <Text variant="caption">{format.phone(phone)}</Text>}
          <Text variant="caption">
            {order.address ? `${t('delivery.delivery')}: ${order.address}` : t('delivery.pickup')}
          </Text>
        </Column>
        {phone && (
          <IconButton
            icon="phone-outline"
            variant="outline"
            label={t('common:actions.call')}
            onPress={() => dial(phone)}
          />
        )}
      </Row>
      {order.availableActions.length > 0 && (
        <OrderActionButtons isCompact order={order} orderActions={orderActions} />
      )}
    </View>
  );
}

export function IncomingOrderList({ stage }: { stage: 'open' | 'closed' }): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const orderActions = useOrderActions();
  const { query, listProps } = usePagedQuery(
    listOrdersInfiniteOptions({ query: { role: 'seller', stage } }),
  );
  const addProduct = {
    label: t('products.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ProductForm', {}),
  } as const;
  const emptyState = (
    <EmptyState
      picture={stage === 'open' ? 'parcel' : 'clipboard'}
      title={t(`orders.${stage}.emptyTitle`)}
      message={t(`orders.${stage}.emptyMessage`)}
      action={stage === 'open' ? addProduct : undefined}
    />
  );

  function renderOrder(order: OrderResponse): ReactNode {
    return (
      <>
        <OrderRow order={order} />
        {stage === 'open' && (
          <>
            <Divider />
            <BuyerPanel order={order} orderActions={orderActions} />
          </>
        )}
      </>
    );
  }

  return (
    <>
      <QueryView query={query} empty={emptyState}>
        {(orders) => (
          <SwipeList
            {...listProps}
            data={orders}
            keyExtractor={(order) => order.id}
            renderItem={renderOrder}
            getActions={orderActions.listActions}
          />
        )}
      </QueryView>
      {orderActions.declineSheet}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
