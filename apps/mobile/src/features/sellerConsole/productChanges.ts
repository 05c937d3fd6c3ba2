import type { ProductResponse, ProductUpdate } from '@yaylov/api-client';

export type ProductValues = Pick<
  ProductResponse,
  | 'category'
  | 'title'
  | 'priceUzs'
  | 'unit'
  | 'stock'
  | 'description'
  | 'hasDelivery'
  | 'deliveryTerms'
  | 'photoId'
>;

/** Returns only what the seller changed, so that an edit keeps what orders changed meanwhile. */
export function getProductChanges(baseline: ProductValues, values: ProductValues): ProductUpdate {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== baseline[name as keyof ProductValues],
  );
  const changes: ProductUpdate = Object.fromEntries(changedEntries);
  return 'stock' in changes ? { ...changes, expectedStock: baseline.stock } : changes;
}
