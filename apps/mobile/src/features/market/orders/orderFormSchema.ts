import { z } from 'zod';

import { fieldSchemas, i18n } from '../../../i18n';
import { DELIVERY_METHODS, MAX_ADDRESS_LENGTH, MAX_STOCK } from '../constants';

export const quantitySchema = fieldSchemas.integer({ min: 1, max: MAX_STOCK });

export const orderFormSchema = z
  .object({
    qty: quantitySchema,
    delivery: fieldSchemas.choice(DELIVERY_METHODS),
    address: fieldSchemas.optionalText(MAX_ADDRESS_LENGTH),
  })
  .refine(({ delivery, address }) => delivery === 'pickup' || address !== null, {
    path: ['address'],
    error: () => i18n.t('market:orderForm.addressRequired'),
  });
