import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { openOrderConversation, type OrderResponse } from '@yaylov/api-client';
import { getOrderOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  IconTile,
  ListCard,
  ListRow,
  LoadedScreen,
  Notice,
  Screen,
  SectionLabel,
} from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { spacing } from '../../../theme';
import { ContactCard } from '../../chat';
import { ReportMenu } from '../../moderation';
import { ProductTile } from '../ProductImage';
import { useMarketText } from '../useMarketText';
import { OrderActionButtons } from './OrderActionButtons';
import { OrderStatusNotice } from './OrderStatusNotice';
import { OrderTimeline } from './OrderTimeline';
import { OrderTotal } from './OrderTotal';
import { useOrderActions } from './useOrderActions';

function OrderContents({ order }: { order: OrderResponse }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { formatUnitPrice } = useMarketText();
  const { productId, delivery } = order;
  return (
    <ListCard>
      <ListRow
        leading={<ProductTile product={order} />}
        title={order.title}
        subtitle={formatUnitPrice(order)}
        onPress={productId ? () => navigation.navigate('ProductDetail', { productId }) : undefined}
      />
      <ListRow
        leading={
          <IconTile
            size="md"
            tone="info"
            icon={delivery === 'delivery' ? 'truck-outline' : 'storefront-outline'}
          />
        }
        title={t(`delivery.${delivery}`)}
        subtitle={order.address ?? order.pickupAddress}
      />
      <Divider />
      <View style={styles.total}>
        <OrderTotal priceUzs={order.priceUzs} qty={order.qty} unit={order.unit} />
      </View>
    </ListCard>
  );
}

function OrderView({
  order,
  onRefresh,
}: {
  order: OrderResponse;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation('market');
  const orderActions = useOrderActions();
  const { counterparty } = order;
  const counterpartyLabel = t(order.role === 'buyer' ? 'order.seller' : 'order.buyer');
  const name = counterparty?.name ?? counterpartyLabel;

  return (
    <Screen
      title={t('order.title')}
      actions={counterparty && <ReportMenu user={{ id: counterparty.id, name }} />}
      strip={<ConnectionStrip />}
      footer={
        order.availableActions.length > 0 && (
          <OrderActionButtons order={order} orderActions={orderActions} />
        )
      }
      onRefresh={onRefresh}
    >
      <OrderStatusNotice order={order} />
      <OrderContents order={order} />
      <SectionLabel title={counterpartyLabel} />
      {counterparty ? (
        <ContactCard
          name={name}
          phone={counterparty.phone}
          openConversation={() => openOrderConversation({ path: { id: order.id } })}
        />
      ) : (
        <Notice tone="neutral" icon="account-off-outline" message={t('order.accountDeleted')} />
      )}
      <SectionLabel title={t('order.history')} />
      <OrderTimeline order={order} />
      {orderActions.declineSheet}
    </Screen>
  );
}

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation('market');
  const query = useQuery(getOrderOptions({ path: { id: route.params.orderId } }));
  return (
    <LoadedScreen title={t('order.title')} query={query}>
      {(order) => <OrderView order={order} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ total: { padding: spacing.lg } });
