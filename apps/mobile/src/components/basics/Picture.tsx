import { Image } from 'expo-image';

import type { ReactNode } from 'react';

import { tileSizes } from '../../theme';
import { type PictureName, PICTURES } from './pictures';

interface PictureProps {
  name: PictureName;
  size?: number;
}

/** A decorative drawing; screen readers skip it. */
export function Picture({ name, size = tileSizes.sm }: PictureProps): ReactNode {
  return (
    <Image
      source={PICTURES[name].source}
      contentFit="contain"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
