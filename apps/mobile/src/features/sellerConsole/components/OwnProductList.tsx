import { useNavigation } from '@react-navigation/native';
import type { ProductResponse, SellerResponse } from '@yaylov/api-client';
import { listOwnProductsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../../api';
import {
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Row,
  SwipeList,
} from '../../../components';
import { spacing } from '../../../theme';
import { ProductTile, useMarketText } from '../../market';
import { useProductActions } from '../useProductActions';
import { LicenceNotice } from './LicenceNotice';

function ProductRow({
  product,
  onOpenMenu,
}: {
  product: ProductResponse;
  onOpenMenu: () => void;
}): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const { formatQuantity, formatUnitPrice } = useMarketText();
  const { status, stock, unit } = product;
  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={product.title}
      subtitle={formatUnitPrice(product)}
      action={
        <IconButton
          icon="dots-vertical"
          label={`${t('common:actions.more')}: ${product.title}`}
          onPress={onOpenMenu}
        />
      }
      onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
    >
      <Row isWrapping gap="xs" style={styles.badges}>
        {stock > 0 ? (
          <Badge tone="neutral" label={formatQuantity(stock, unit)} />
        ) : (
          <Badge tone="danger" label={t('product.soldOut')} />
        )}
        {status !== 'listed' && (
          <Badge
            tone={status === 'hidden' ? 'danger' : 'warning'}
            label={t(`listingStatuses.${status}.title`)}
          />
        )}
      </Row>
    </ListRow>
  );
}

export function OwnProductList({ seller }: { seller: SellerResponse }): ReactNode {
  const { t } = useTranslation('sellerConsole');
  const navigation = useNavigation();
  const { listSwipeActions, openMenu } = useProductActions();
  const { query, listProps } = usePagedQuery(listOwnProductsInfiniteOptions());
  const hasLicenceNews = seller.licenceStatus === 'pending' || seller.licenceStatus === 'rejected';
  return (
    <QueryView query={query}>
      {(products) => (
        <SwipeList
          {...listProps}
          data={products}
          keyExtractor={(product) => product.id}
          renderItem={(product) => (
            <ProductRow product={product} onOpenMenu={() => void openMenu(product)} />
          )}
          getActions={listSwipeActions}
          header={
            hasLicenceNews && (
              <LicenceNotice seller={seller} onPress={() => navigation.navigate('SellerForm')} />
            )
          }
          empty={
            <EmptyState
              isCompact
              picture="grain"
              title={t('products.emptyTitle')}
              message={t('products.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
