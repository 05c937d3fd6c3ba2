import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useProfile } from '../../../session';

export function ShopRow(): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const { isSeller } = useProfile();
  return (
    <ListRow
      icon="storefront-outline"
      title={t(isSeller ? 'title' : 'intro.becomeSeller')}
      subtitle={t(isSeller ? 'subtitle' : 'intro.title')}
      onPress={() => navigation.navigate('SellerConsole', {})}
    />
  );
}
