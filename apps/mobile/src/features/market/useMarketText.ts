import type {
  OrderResponse,
  ProductResponse,
  ProductSummary,
  ProductUnit,
} from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';

interface MarketText {
  /** The delivery terms, or the pickup address. */
  describeDelivery: (product: ProductResponse, method: OrderResponse['delivery']) => string;
  /** "4 тюка". */
  formatQuantity: (count: number, unit: ProductUnit) => string;
  /** "45 000 сум / тюк". */
  formatUnitPrice: (product: Pick<ProductSummary, 'priceUzs' | 'unit'>) => string;
}

export function useMarketText(): MarketText {
  const { t } = useTranslation('market');
  const format = useFormat();
  return {
    describeDelivery: ({ deliveryTerms, seller }, method) =>
      method === 'delivery'
        ? (deliveryTerms ?? t('delivery.termsByAgreement'))
        : (seller.pickupAddress ?? t('delivery.askForAddress')),
    formatQuantity: (count, unit) =>
      t(`quantities.${unit}`, { count, amount: format.number(count) }),
    formatUnitPrice: ({ priceUzs, unit }) => `${format.money(priceUzs)} / ${t(`units.${unit}`)}`,
  };
}
