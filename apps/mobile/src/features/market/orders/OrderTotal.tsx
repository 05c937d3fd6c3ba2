import type { OrderResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useMarketText } from '../useMarketText';

export function OrderTotal({
  priceUzs,
  qty,
  unit,
}: Pick<OrderResponse, 'priceUzs' | 'qty' | 'unit'>): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { formatQuantity } = useMarketText();
  return (
    <Row isWrapping justify="space-between">
      <Column gap="xxs">
        <Text variant="label">{t('fields.total')}</Text>
        <Text variant="caption">{`${format.number(priceUzs)} × ${formatQuantity(qty, unit)}`}</Text>
      </Column>
      <Text variant="title" aria-live="polite">
        {format.money(priceUzs * qty)}
      </Text>
    </Row>
  );
}
