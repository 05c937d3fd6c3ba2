import { Image } from 'expo-image';

import { tileSizes } from '../../theme';
import { type PictureName, PICTURES } from './pictures';

interface PictureProps {
  name: PictureName;
  size?: number;
}

/** A decorative drawing; screen readers skip it. */
export function Picture({ name, size = tileSizes.sm }: PictureProps) {
  return (
    <Image
      source={PICTURES[name].source}
      contentFit="contain"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
