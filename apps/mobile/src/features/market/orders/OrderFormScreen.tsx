import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getOrderOverviewOptions, getProductOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '../../../components';
import { OrderForm } from './OrderForm';

export function OrderFormScreen({ route }: StaticScreenProps<{ productId: string }>): ReactNode {
  const { t } = useTranslation('market');
  const query = useQuery(getProductOptions({ path: { id: route.params.productId } }));
  const overview = useQuery(getOrderOverviewOptions());
  return (
    <LoadedScreen title={t('orderForm.title')} query={query}>
      {(product) => <OrderForm product={product} lastAddress={overview.data?.lastAddress ?? ''} />}
    </LoadedScreen>
  );
}
