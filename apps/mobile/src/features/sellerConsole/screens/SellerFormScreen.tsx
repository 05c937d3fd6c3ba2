import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getSellerOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '../../../components';
import { SellerForm } from '../components/SellerForm';

export function SellerFormScreen(): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const query = useQuery(getSellerOptions());
  return (
    <LoadedScreen title={t('shopForm.editTitle')} query={query}>
      {({ seller }) => <SellerForm seller={seller} onSaved={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
