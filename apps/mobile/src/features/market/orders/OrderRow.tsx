import { useNavigation } from '@react-navigation/native';
import type { OrderResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { ProductTile } from '../ProductImage';
import { useMarketText } from '../useMarketText';
import { getStatusKey, STATUS_TONES } from './orderStatus';

export function OrderRow({ order }: { order: OrderResponse }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const format = useFormat();
  const { formatQuantity } = useMarketText();
  const statusKey = getStatusKey(order);
  return (
    <ListRow
      leading={<ProductTile product={order} />}
      title={order.title}
      subtitle={`${formatQuantity(order.qty, order.unit)} · ${format.money(order.totalUzs)}`}
      trailing={null}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row isWrapping gap="xs" style={styles.badges}>
        <Badge tone={STATUS_TONES[statusKey]} label={t(`statuses.${statusKey}`)} />
        <Text variant="caption">{format.relativeDate(order.createdAt)}</Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
