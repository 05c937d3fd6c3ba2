import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ProductResponse } from '@yaylov/api-client';
import { getSellerOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FormCard,
  FormScreen,
  MoneyField,
  NumberField,
  SwitchField,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import {
  CATEGORIES,
  getErrorNumber,
  ListingStatusNotice,
  UNITS,
  useMarketText,
} from '../../market';
import { PhotoField } from '../../photos';
import type { ProductValues } from '../productChanges';
import {
  getDefaultValues,
  MAX_DELIVERY_TERMS_LENGTH,
  productFormSchema,
} from '../productFormSchema';
import { useSaveProduct } from '../useSaveProduct';
import { LicenceNotice } from './LicenceNotice';

export function ProductForm({ product }: { product?: ProductResponse }): ReactNode {
  const { t } = useTranslation(['sellerConsole', 'market', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const { formatQuantity } = useMarketText();
  const saveProduct = useSaveProduct(product);
  const seller = useQuery(getSellerOptions()).data?.seller;
  const form = useZodForm(productFormSchema, getDefaultValues(product));
  const { control } = form;
  const [category, unit, hasDelivery] = useWatch({
    control,
    name: ['category', 'unit', 'hasDelivery'],
  });
  const unitLabel = unit ? t(`market:units.${unit}`) : undefined;
  const lacksLicence = category === 'medicine' && seller?.isLicensed === false;

  async function submitProduct(values: ProductValues): Promise<void> {
    try {
      await saveProduct(values);
    } catch (error) {
      const stock = getErrorNumber(error, 'stock_changed', 'stock');
      if (stock === null) throw error;
      const message = t('productForm.stockChanged', {
        quantity: formatQuantity(stock, values.unit),
      });
      return form.setError('stock', { message }, { shouldFocus: true });
    }
    toast.show(t(product ? 'common:saved' : 'productForm.listed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(product ? 'productForm.editTitle' : 'productForm.newTitle')}
      strip={<ConnectionStrip />}
      form={form}
      onSubmit={submitProduct}
      submitLabel={product ? undefined : t('productForm.submit')}
    >
      {product && <ListingStatusNotice status={product.status} />}
      <FormCard title={t('market:product.title')}>
        <ChoiceField
          variant="pictures"
          control={control}
          name="category"
          label={t('market:fields.category')}
          options={CATEGORIES.map((value) => ({
            value,
            picture: value,
            label: t(`market:categories.${value}`),
          }))}
        />
        {lacksLicence && (
          <LicenceNotice seller={seller} onPress={() => navigation.navigate('SellerForm')} />
        )}
        <TextField
          control={control}
          name="title"
          label={t('productForm.title')}
          placeholder={t(`productForm.titlePlaceholders.${category ?? 'feed'}`)}
        />
        <PhotoField isOptional form={form} name="photoId" label={t('productForm.photo')} />
      </FormCard>
      <FormCard title={t('productForm.priceAndStock')}>
        <ChoiceField
          control={control}
          name="unit"
          label={t('productForm.unit')}
          options={UNITS.map((value) => ({ value, label: t(`market:units.${value}`) }))}
        />
        <MoneyField
          control={control}
          name="priceUzs"
          label={t('productForm.price')}
          unit={[t('common:units.uzs'), unitLabel].filter(Boolean).join(' / ')}
        />
        <NumberField
          isInteger
          control={control}
          name="stock"
          label={t('productForm.stock')}
          unit={unitLabel}
          hint={t('productForm.stockHint')}
        />
      </FormCard>
      <FormCard title={t('productForm.details')}>
        <TextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('productForm.description')}
        />
        <SwitchField control={control} name="hasDelivery" label={t('productForm.hasDelivery')} />
        {hasDelivery && (
          <TextField
            isOptional
            multiline
            control={control}
            name="deliveryTerms"
            maxLength={MAX_DELIVERY_TERMS_LENGTH}
            label={t('productForm.deliveryTerms')}
            placeholder={t('productForm.deliveryTermsPlaceholder')}
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
