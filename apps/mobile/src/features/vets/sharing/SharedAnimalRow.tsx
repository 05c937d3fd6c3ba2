import type { SharedAnimal } from '@yaylov/api-client';
import type { ReactNode } from 'react';

import {
  getSpeciesPicture,
  getTileStyle,
  ListRow,
  type ListRowProps,
  PictureTile,
} from '../../../components';
import { getAnimalTitle, joinDetails, useAnimalText } from '../../farm';
import { Photo } from '../../photos';

interface SharedAnimalRowProps extends Pick<ListRowProps, 'subtitle' | 'action' | 'onPress'> {
  animal: SharedAnimal;
}

export function SharedAnimalRow({
  animal,
  subtitle,
  ...rowProps
}: SharedAnimalRowProps): ReactNode {
  const { species, sex, breed, photoId } = animal;
  const kind = useAnimalText().getKind(animal);
  return (
    <ListRow
      {...rowProps}
      title={getAnimalTitle(animal) || kind}
      subtitle={subtitle ?? joinDetails([kind, breed])}
      leading={
        <Photo
          photoId={photoId}
          size="thumbnail"
          style={getTileStyle('sm')}
          fallback={<PictureTile size="sm" picture={getSpeciesPicture(species, sex)} />}
        />
      }
    />
  );
}
