import type { ProductResponse } from '@yaylov/api-client';
import { z } from 'zod';

import { fieldSchemas } from '../../i18n';
import { formatNumber, toInputText } from '../../text';
import { CATEGORIES, MAX_STOCK, UNITS } from '../market';

export const MAX_DELIVERY_TERMS_LENGTH = 300;

export const productFormSchema = z.object({
  category: fieldSchemas.choice(CATEGORIES),
  title: fieldSchemas.text(80),
  photoId: z.string().nullable(),
  unit: fieldSchemas.choice(UNITS),
  priceUzs: fieldSchemas.money(),
  stock: fieldSchemas.integer({ min: 0, max: MAX_STOCK }),
  description: fieldSchemas.optionalText(2000),
  hasDelivery: z.boolean(),
  deliveryTerms: fieldSchemas.optionalText(MAX_DELIVERY_TERMS_LENGTH),
});

export function getDefaultValues(product?: ProductResponse): z.input<typeof productFormSchema> {
  return {
    category: product?.category ?? 'feed',
    title: product?.title ?? '',
    photoId: product?.photoId ?? null,
    unit: product?.unit ?? null,
    priceUzs: product ? formatNumber(product.priceUzs) : '',
    stock: toInputText(product?.stock),
    description: product?.description ?? '',
    hasDelivery: product?.hasDelivery ?? false,
    deliveryTerms: product?.deliveryTerms ?? '',
  };
}
