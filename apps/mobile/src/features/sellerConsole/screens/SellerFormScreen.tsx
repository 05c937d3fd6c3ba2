import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { saveSeller, type SellerResponse, type SellerUpdate } from '@yaylov/api-client';
import { getSellerOptions, getSellerQueryKey } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormCard,
  FormScreen,
  LoadedScreen,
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
import { LicenceNotice } from '../components/LicenceNotice';

const sellerSchema = z.object({
  shopName: fieldSchemas.text(60),
  phone: fieldSchemas.phone(),
  region: fieldSchemas.choice(REGION_CODES),
  pickupAddress: fieldSchemas.text(MAX_ADDRESS_LENGTH),
  licenceNumber: fieldSchemas.optionalText(40),
});

function SellerForm({ seller }: { seller: SellerResponse | null }): ReactNode {
  const { t } = useTranslation(['sellerConsole', 'market', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const format = useFormat();
  const queryClient = useQueryClient();
  const refetchMarket = useRefetchMarket();
  const { updateProfile } = useSession();
  const profile = useProfile();
  const { phone, region } = seller ?? profile;
  const form = useZodForm(sellerSchema, {
    shopName: seller?.shopName ?? '',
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
    if (seller) navigation.goBack();
    else navigation.dispatch(StackActions.replace('ProductForm', {}));
  }

  return (
    <FormScreen
      title={t(seller ? 'shopForm.editTitle' : 'shopForm.newTitle')}
      strip={<ConnectionStrip />}
      form={form}
      onSubmit={submitSeller}
    >
      <FormCard title={t('shopForm.shop')}>
        <TextField
          control={control}
          name="shopName"
          label={t('shopForm.shopName')}
          placeholder={t('shopForm.shopNamePlaceholder')}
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
        <TextField
          multiline
          control={control}
          name="pickupAddress"
          label={t('shopForm.pickupAddress')}
          placeholder={t('market:fields.addressPlaceholder')}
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

export function SellerFormScreen(): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const query = useQuery(getSellerOptions());
  return (
    <LoadedScreen title={t('shopForm.editTitle')} query={query}>
      {({ seller }) => <SellerForm seller={seller} />}
    </LoadedScreen>
  );
}
