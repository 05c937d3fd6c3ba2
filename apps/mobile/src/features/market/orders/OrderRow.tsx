import { useNavigation } from '@react-navigation/native';
import type { OrderResponse, OrderStatus } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing, type Tone } from '../../../theme';
import { ProductTile } from '../ProductImage';
import { useMarketText } from '../useMarketText';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'warning',
  accepted: 'info',
  shipped: 'primary',
  received: 'success',
  cancelled: 'neutral',
};

export function OrderRow({ order }: { order: OrderResponse }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { formatQuantity, formatStatus } = useMarketText();
  return (
    <ListRow
      leading={<ProductTile product={order} />}
      title={order.title}
      subtitle={`${formatQuantity(order.qty, order.unit)} · ${format.money(order.totalUzs)}`}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row isWrapping style={styles.badges}>
        <Badge
          tone={STATUS_TONES[order.status]}
          label={formatStatus(order.status, order.delivery)}
        />
        <Text variant="caption">{format.relativeDate(order.createdAt)}</Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
