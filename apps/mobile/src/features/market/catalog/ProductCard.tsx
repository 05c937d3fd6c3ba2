import { useNavigation } from '@react-navigation/native';
import type { ProductSummary } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Row, Skeleton, SkeletonBlock, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing, tileSizes } from '../../../theme';
import { ProductBanner } from '../ProductImage';
import { useMarketText } from '../useMarketText';

export function ProductCard({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const { formatUnitPrice } = useMarketText();
  const region = t(`common:regionsShort.${product.region}`);
  const soldOutLabel = product.stock === 0 && t('product.soldOut');
  const labelParts = [product.title, formatUnitPrice(product), region, soldOutLabel];

  return (
    <Card
      isFlush
      style={styles.card}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <ProductBanner product={product} variant="grid" />
      {soldOutLabel && (
        <View style={styles.badge}>
          <Badge label={soldOutLabel} tone="danger" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" weight="extrabold">
          {format.number(product.priceUzs)}
          <Text variant="caption">{` /\u00a0${t(`units.${product.unit}`)}`}</Text>
        </Text>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {product.title}
        </Text>
        <Row gap="xxs">
          <Icon name="map-marker-outline" size="xs" />
          <Text variant="caption" numberOfLines={1} style={styles.region}>
            {region}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

export function ProductGridSkeleton(): ReactNode {
  const cell = (
    <Card style={styles.skeletonCell}>
      <SkeletonBlock height={tileSizes.lg} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock width="90%" />
    </Card>
  );
  const row = (
    <Row gap="md">
      {cell}
      {cell}
    </Row>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.md },
  texts: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  title: { flexGrow: 1 },
  region: { flexShrink: 1 },
  skeletonCell: { flex: 1 },
});
