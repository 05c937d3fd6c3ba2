import { useQueryClient } from '@tanstack/react-query';
import { saveSeller, type SellerResponse, type SellerUpdate } from '@yaylov/api-client';
import { getSellerQueryKey } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormCard,
  FormScreen,
  Notice,
  PhoneField,
  SelectField,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import { fieldSchemas, REGION_CODES, useFormat } from '../../../i18n';
import { ConnectionStrip } from '../../../realtime';
import { useProfile, useSession } from '../../../session';
import { MAX_ADDRESS_LENGTH, useRefetchMarket } from '../../market';
import { LicenceNotice } from './LicenceNotice';

const sellerSchema = z.object({
  shopName: fieldSchemas.text(60),
  phone: fieldSchemas.phone(),
  region: fieldSchemas.choice(REGION_CODES),
  pickupAddress: fieldSchemas.text(MAX_ADDRESS_LENGTH),
  licenceNumber: fieldSchemas.optionalText(40),
});

interface SellerFormProps {
  /** Null opens a new shop. */
  seller: SellerResponse | null;
  onSaved: () => void;
}

export function SellerForm({ seller, onSaved }: SellerFormProps): ReactNode {
  const { t } = useTranslation(['sellerConsole', 'market', 'common']);
  const toast = useToast();
  const format = useFormat();
  const queryClient = useQueryClient();
  const refetchMarket = useRefetchMarket();
  const { updateProfile } = useSession();
  const profile = useProfile();
  const { phone, region } = seller ?? profile;
  const form = useZodForm(sellerSchema, {
    shopName: seller?.shopName ?? profile.name ?? '',
    phone: phone ? format.phone(phone) : '',
    region,
    pickupAddress: seller?.pickupAddress ?? '',
    licenceNumber: seller?.licenceNumber ?? '',
  });
  const { control } = form;

  async function submitSeller(body: SellerUpdate): Promise<void> {
    const { data } = await saveSeller({ body });
    if (!profile.isSeller) await updateProfile({ isSeller: true });
    queryClient.setQueryData(getSellerQueryKey(), { seller: data });
    void refetchMarket('products');
    toast.show(t(seller ? 'common:saved' : 'shopForm.opened'));
    onSaved();
  }

  return (
    <FormScreen
      title={t(seller ? 'shopForm.editTitle' : 'shopForm.newTitle')}
      strip={<ConnectionStrip />}
      form={form}
      onSubmit={submitSeller}
      submitLabel={seller ? undefined : t('shopForm.open')}
    >
      {!seller && (
        <Notice icon="storefront-outline" title={t('intro.title')} message={t('intro.message')} />
      )}
      <FormCard title={t('shopForm.shop')}>
        <TextField control={control} name="shopName" label={t('shopForm.shopName')} />
        <TextField
          multiline
          control={control}
          name="pickupAddress"
          label={t('shopForm.pickupAddress')}
          placeholder={t('market:fields.addressPlaceholder')}
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('shopForm.phone')}
          hint={t('shopForm.phoneHint')}
        />
        <SelectField
          control={control}
          name="region"
          label={t('market:fields.region')}
          options={REGION_CODES.map((value) => ({ value, label: t(`common:regions.${value}`) }))}
        />
      </FormCard>
      <FormCard title={t('shopForm.medicines')}>
        <LicenceNotice seller={seller} />
        <TextField
          isOptional
          control={control}
          name="licenceNumber"
          label={t('shopForm.licenceNumber')}
          hint={t(seller?.isLicensed ? 'shopForm.licenceChangeHint' : 'shopForm.licenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}
