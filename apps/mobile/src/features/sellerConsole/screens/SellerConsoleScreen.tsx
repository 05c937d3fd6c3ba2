import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { SellerResponse } from '@yaylov/api-client';
import { getOrderOverviewOptions, getSellerOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, IconButton, LoadedScreen, Screen } from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { MessagesButton } from '../../chat';
import { IncomingOrderList } from '../components/IncomingOrderList';
import { OwnProductList } from '../components/OwnProductList';
import { SellerForm } from '../components/SellerForm';

type Section = 'open' | 'products' | 'closed';

interface ConsoleProps {
  seller: SellerResponse;
  section: Section;
  onSectionChange: (section: Section) => void;
}

function SellerConsole({ seller, section, onSectionChange }: ConsoleProps): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const newOrderCount = useQuery(getOrderOverviewOptions()).data?.newOrderCount;
  const sections = [
    { value: 'open', label: [t('sections.open'), newOrderCount].filter(Boolean).join(' ') },
    { value: 'products', label: t('sections.products') },
    { value: 'closed', label: t('sections.closed') },
  ] as const;
  const addProduct = {
    label: t('products.add'),
    onPress: () => navigation.navigate('ProductForm', {}),
  };

  return (
    <Screen
      title={seller.shopName}
      isScrollable={false}
      strip={<ConnectionStrip />}
      floatingAction={section === 'products' ? addProduct : undefined}
      actions={
        <>
          <MessagesButton />
          <IconButton
            icon="store-edit-outline"
            label={t('shopForm.editTitle')}
            onPress={() => navigation.navigate('SellerForm')}
          />
        </>
      }
    >
      <ChipRow label={t('title')} options={sections} value={section} onChange={onSectionChange} />
      {section === 'products' ? (
        <OwnProductList seller={seller} />
      ) : (
        <IncomingOrderList key={section} stage={section} />
      )}
    </Screen>
  );
}

export function SellerConsoleScreen({
  route,
}: StaticScreenProps<{ section?: Section }>): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const query = useQuery(getSellerOptions());
  const showSection = (section: Section): void => navigation.navigate('SellerConsole', { section });

  function addFirstProduct(): void {
    // A new shop has no orders, so its first product's form returns to the products.
    showSection('products');
    navigation.navigate('ProductForm', {});
  }

  return (
    <LoadedScreen title={t('title')} query={query}>
      {({ seller }) =>
        seller ? (
          <SellerConsole
            seller={seller}
            section={route.params.section ?? 'open'}
            onSectionChange={showSection}
          />
        ) : (
          <SellerForm seller={null} onSaved={addFirstProduct} />
        )
      }
    </LoadedScreen>
  );
}
