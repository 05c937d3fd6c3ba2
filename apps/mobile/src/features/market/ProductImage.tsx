import type { ProductSummary } from '@yaylov/api-client';
import type { ReactNode } from 'react';

import { getTileStyle, Picture, type PictureName, PICTURES, PictureTile } from '../../components';
import { sizes, tileSizes, tones } from '../../theme';
import { Photo } from '../photos';

interface ProductImageProps {
  product: Pick<ProductSummary, 'category' | 'unit' | 'photoId'>;
}

const BANNER_VARIANTS = {
  grid: {
    photoSize: 'thumbnail',
    photoHeight: tileSizes.xl,
    fallbackHeight: tileSizes.xl,
    pictureSize: tileSizes.md,
  },
  cover: {
    photoSize: 'full',
    photoHeight: sizes.cover,
    fallbackHeight: sizes.chart,
    pictureSize: tileSizes.xl,
  },
} as const;

/** Feed that is not sold in bales is drawn as grain. */
function getFallbackPicture({ category, unit }: ProductImageProps['product']): PictureName {
  return category === 'feed' && unit !== 'bale' ? 'grain' : category;
}

export function ProductTile({ product }: ProductImageProps): ReactNode {
  return (
    <Photo
      photoId={product.photoId}
      style={getTileStyle('md')}
      fallback={<PictureTile picture={getFallbackPicture(product)} />}
    />
  );
}

/** Fills the width of its parent. */
export function ProductBanner({
  product,
  variant,
}: ProductImageProps & { variant: keyof typeof BANNER_VARIANTS }): ReactNode {
  const { photoSize, photoHeight, fallbackHeight, pictureSize } = BANNER_VARIANTS[variant];
  const height = product.photoId ? photoHeight : fallbackHeight;
  const picture = getFallbackPicture(product);
  return (
    <Photo
      photoId={product.photoId}
      size={photoSize}
      style={{ height, backgroundColor: tones[PICTURES[picture].tone].fill }}
      fallback={<Picture name={picture} size={pictureSize} />}
    />
  );
}
