import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { placeOrder, type ProductResponse } from '@yaylov/api-client';
import { getOrderQueryKey } from '@yaylov/api-client/query';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormCard,
  FormScreen,
  ListCard,
  ListRow,
  Notice,
  NumberField,
  Stepper,
  useToast,
  useZodForm,
} from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { createId } from '../../../sync';
import { ProductTile } from '../ProductImage';
import { getErrorNumber, useRefetchMarket } from '../requests';
import { useMarketText } from '../useMarketText';
import { DeliveryFields } from './DeliveryFields';
import { orderFormSchema, quantitySchema } from './orderFormSchema';
import { OrderTotal } from './OrderTotal';

interface OrderFormProps {
  product: ProductResponse;
  /** May arrive after the form has opened. */
  lastAddress: string;
}

export function OrderForm({ product, lastAddress }: OrderFormProps): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const refetchMarket = useRefetchMarket();
  const { formatQuantity, formatUnitPrice } = useMarketText();
  // One id for every attempt, so that a retry after a lost response makes no second order.
  const [orderId] = useState(createId);
  // The price changes only through a refusal, never silently through a refetch.
  const [price, setPrice] = useState({ priceUzs: product.priceUzs, hasChanged: false });
  const form = useZodForm(orderFormSchema, {
    qty: '1',
    delivery: product.hasDelivery ? 'delivery' : 'pickup',
    address: '',
  });
  const { control } = form;
  const qtyText = useWatch({ control, name: 'qty' });
  const qty = quantitySchema.safeParse(qtyText).data ?? 0;
  const { unit } = product;
  const unitPrice = formatUnitPrice({ priceUzs: price.priceUzs, unit });

  useEffect(() => {
    if (!form.getFieldState('address').isDirty) {
      form.resetField('address', { defaultValue: lastAddress });
    }
  }, [form, lastAddress]);

  /** Shows a stock or price refusal in the form, and rethrows any other `error`. */
  function showRefusal(error: unknown): void {
    const stock = getErrorNumber(error, 'out_of_stock', 'stock');
    const priceUzs = getErrorNumber(error, 'price_changed', 'priceUzs');
    if (stock !== null) {
      const quantity = formatQuantity(stock, unit);
      const message = stock > 0 ? t('orderForm.onlyLeft', { quantity }) : t('orderForm.noneLeft');
      form.setError('qty', { message }, { shouldFocus: true });
    } else if (priceUzs !== null) {
      setPrice({ priceUzs, hasChanged: true });
    } else {
      throw error;
    }
  }

  async function submitOrder(values: z.output<typeof orderFormSchema>): Promise<void> {
    setPrice({ ...price, hasChanged: false });
    try {
      const { data: order } = await placeOrder({
        body: { ...values, id: orderId, productId: product.id, expectedPriceUzs: price.priceUzs },
      });
      queryClient.setQueryData(getOrderQueryKey({ path: { id: orderId } }), order);
      toast.show(t('orderForm.sent'));
      navigation.dispatch(StackActions.replace('OrderDetail', { orderId }));
    } catch (error) {
      showRefusal(error);
    } finally {
      void refetchMarket('orders', 'products');
    }
  }

  return (
    <FormScreen
      title={t('orderForm.title')}
      strip={<ConnectionStrip />}
      form={form}
      onSubmit={submitOrder}
      submitLabel={t('orderForm.submit')}
      failureTitle={t('orderForm.notSent')}
      summary={
        <>
          {price.hasChanged && (
            <Notice
              isAlert
              tone="warning"
              title={t('orderForm.priceChanged', { price: unitPrice })}
              message={t('orderForm.confirmNewPrice')}
            />
          )}
          <OrderTotal priceUzs={price.priceUzs} qty={qty} unit={unit} />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<ProductTile product={product} />}
          title={product.title}
          subtitle={unitPrice}
        />
      </ListCard>
      <FormCard title={t('fields.quantity')}>
        <Stepper
          label={t('fields.quantity')}
          value={qty}
          min={1}
          max={product.stock}
          onChange={(value) =>
            form.setValue('qty', String(value), { shouldDirty: true, shouldValidate: true })
          }
        >
          <NumberField
            isInteger
            isLabelHidden
            selectTextOnFocus
            control={control}
            name="qty"
            label={t('fields.quantity')}
            unit={t(`units.${unit}`)}
            hint={t('product.inStock', { quantity: formatQuantity(product.stock, unit) })}
          />
        </Stepper>
      </FormCard>
      <DeliveryFields control={control} product={product} />
      <Notice tone="neutral" icon="cash" message={t('orderForm.paymentNote')} />
    </FormScreen>
  );
}
