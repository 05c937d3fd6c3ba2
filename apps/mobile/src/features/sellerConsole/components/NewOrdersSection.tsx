import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { listOrdersOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { useProfile } from '../../../session';
import { OrderRow } from '../../market';

const MAX_ROW_COUNT = 3;

/** Home's list of orders that await this seller's answer. Renders nothing without any. */
export function NewOrdersSection(): ReactNode {
  const { t } = useTranslation(['sellerConsole', 'common']);
  const navigation = useNavigation();
  const { data } = useQuery({
    ...listOrdersOptions({ query: { role: 'seller', stage: 'new', limit: MAX_ROW_COUNT } }),
    enabled: useProfile().isSeller,
  });
  if (!data?.items.length) return null;
  return (
    <>
      <SectionLabel
        title={t('orders.new')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('SellerConsole', {}),
        }}
      />
      <ListCard>
        {data.items.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </ListCard>
    </>
  );
}
