import type { ProductResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  ChoiceField,
  FormCard,
  ListCard,
  ListRow,
  SectionLabel,
  TextField,
} from '../../../components';
import { DELIVERY_METHODS, MAX_ADDRESS_LENGTH } from '../constants';
import { useMarketText } from '../useMarketText';
import type { orderFormSchema } from './orderFormSchema';

interface DeliveryFieldsProps {
  control: Control<z.input<typeof orderFormSchema>, unknown, z.output<typeof orderFormSchema>>;
  product: ProductResponse;
}

export function DeliveryFields({ control, product }: DeliveryFieldsProps): ReactNode {
  const { t } = useTranslation('market');
  const { describeDelivery } = useMarketText();
  const delivery = useWatch({ control, name: 'delivery' });

  // A buyer who chose delivery before the seller withdrew it still needs the choice.
  if (!product.hasDelivery && delivery === 'pickup') {
    return (
      <>
        <SectionLabel title={t('delivery.title')} />
        <ListCard>
          <ListRow
            icon="storefront-outline"
            title={t('delivery.pickupOnly')}
            subtitle={describeDelivery(product, 'pickup')}
          />
        </ListCard>
      </>
    );
  }
  return (
    <FormCard title={t('delivery.title')}>
      <ChoiceField
        isLabelHidden
        control={control}
        name="delivery"
        label={t('delivery.title')}
        hint={describeDelivery(product, delivery ?? 'pickup')}
        options={DELIVERY_METHODS.map((value) => ({ value, label: t(`delivery.${value}`) }))}
      />
      {delivery === 'delivery' && (
        <TextField
          multiline
          control={control}
          name="address"
          maxLength={MAX_ADDRESS_LENGTH}
          label={t('fields.address')}
          placeholder={t('fields.addressPlaceholder')}
          hint={t('orderForm.deliveryFeeNote')}
          autoComplete="street-address"
        />
      )}
    </FormCard>
  );
}
