import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { openProductConversation, type ProductResponse } from '@yaylov/api-client';
import { getProductOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorReason } from '../../../api';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  LoadedScreen,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { ConnectionStrip } from '../../../realtime';
import { useProfile } from '../../../session';
import { ContactCard, PhotoLink } from '../../chat';
import { ReportMenu } from '../../moderation';
import { ProductBanner } from '../ProductImage';
import { useMarketText } from '../useMarketText';
import { ListingStatusNotice } from './ListingStatusNotice';

interface ProductProps {
  product: ProductResponse;
}

function PriceCard({ product }: ProductProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const format = useFormat();
  const { formatQuantity } = useMarketText();
  const { stock, unit } = product;
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="headline">
          {format.number(product.priceUzs)}
          <Text
            color="textMuted"
            weight="semibold"
          >{` ${t('common:units.uzs')}\u00a0/\u00a0${t(`units.${unit}`)}`}</Text>
        </Text>
        <Text variant="heading">{product.title}</Text>
      </Column>
      <Row isWrapping>
        {stock > 0 ? (
          <Badge
            tone="success"
            label={t('product.inStock', { quantity: formatQuantity(stock, unit) })}
          />
        ) : (
          <Badge tone="danger" label={t('product.soldOut')} />
        )}
        <Badge
          tone="neutral"
          icon="map-marker-outline"
          label={t(`common:regionsShort.${product.region}`)}
        />
      </Row>
      {product.description && <Text color="textSecondary">{product.description}</Text>}
    </Card>
  );
}

function DeliveryCard({ product }: ProductProps): ReactNode {
  const { t } = useTranslation('market');
  const { describeDelivery } = useMarketText();
  return (
    <ListCard>
      {product.hasDelivery ? (
        <ListRow
          icon="truck-outline"
          tone="info"
          title={t('delivery.delivery')}
          subtitle={describeDelivery(product, 'delivery')}
        />
      ) : (
        <ListRow icon="truck-remove-outline" tone="neutral" title={t('delivery.unavailable')} />
      )}
      <ListRow
        icon="storefront-outline"
        title={t('delivery.pickup')}
        subtitle={describeDelivery(product, 'pickup')}
      />
    </ListCard>
  );
}

function ProductView({
  product,
  onRefresh,
}: ProductProps & { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const { id: productId, seller } = product;
  const isOwn = useProfile().id === product.sellerId;
  const footer = isOwn ? (
    <Button
      icon="pencil-outline"
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate('ProductForm', { productId })}
    />
  ) : (
    <Button
      label={t(product.stock > 0 ? 'product.order' : 'product.soldOut')}
      isDisabled={product.stock === 0}
      onPress={() => navigation.navigate('OrderForm', { productId })}
    />
  );

  return (
    <Screen
      title={t(`categories.${product.category}`)}
      actions={
        !isOwn && (
          <ReportMenu
            productId={productId}
            user={{ id: seller.profileId, name: seller.shopName }}
          />
        )
      }
      strip={<ConnectionStrip />}
      cover={
        <PhotoLink photoId={product.photoId}>
          <ProductBanner product={product} variant="cover" />
        </PhotoLink>
      }
      footer={footer}
      onRefresh={onRefresh}
    >
      <ListingStatusNotice status={product.status} />
      <PriceCard product={product} />
      {!isOwn && (
        <ContactCard
          name={seller.shopName}
          phone={seller.phone}
          openConversation={() => openProductConversation({ path: { id: productId } })}
          details={
            product.category === 'medicine' &&
            seller.isLicensed && (
              <Badge tone="success" icon="check-decagram" label={t('product.licensed')} />
            )
          }
        />
      )}
      <SectionLabel title={t('delivery.title')} />
      <DeliveryCard product={product} />
    </Screen>
  );
}

export function ProductDetailScreen({
  route,
}: StaticScreenProps<{ productId: string }>): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const query = useQuery(getProductOptions({ path: { id: route.params.productId } }));

  if (getErrorReason(query.error) === 'not_found') {
    return (
      <Screen title={t('product.title')}>
        <EmptyState
          picture="parcel"
          title={t('product.goneTitle')}
          message={t('product.goneMessage')}
          action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={t('product.title')} query={query}>
      {(product) => <ProductView product={product} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
