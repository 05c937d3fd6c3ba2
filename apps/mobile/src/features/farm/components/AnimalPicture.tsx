import type { ReactElement } from 'react';

import { getSpeciesPicture, getTileStyle, PictureTile } from '../../../components';
import type { TileSize } from '../../../theme';
import { Photo } from '../../photos';
import type { Animal } from '../types';

interface AnimalPictureProps {
  animal: Pick<Animal, 'species' | 'sex'> & { photoId?: string | null };
  size?: TileSize;
}

/** The animal's photo, or a drawing of its species while there is none to show. */
export function AnimalPicture({ animal, size = 'md' }: AnimalPictureProps): ReactElement {
  const drawing = (
    <PictureTile picture={getSpeciesPicture(animal.species, animal.sex)} size={size} />
  );
  if (!animal.photoId) return drawing;
  return (
    <Photo
      photoId={animal.photoId}
      size="thumbnail"
      style={getTileStyle(size)}
      fallback={drawing}
    />
  );
}
