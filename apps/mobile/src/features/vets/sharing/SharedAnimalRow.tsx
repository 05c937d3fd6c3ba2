import type { SharedAnimal } from '@yaylov/api-client';
import type { ReactNode } from 'react';

import { getSpeciesPicture, getTileStyle, ListRow, PictureTile } from '../../../components';
import { getAnimalTitle, joinDetails, useAnimalText } from '../../farm';
import { Photo } from '../../photos';

interface SharedAnimalRowProps {
  animal: SharedAnimal;
  subtitle?: string;
  onPress?: () => void;
}

export function SharedAnimalRow({ animal, subtitle, onPress }: SharedAnimalRowProps): ReactNode {
  const { species, sex, breed, photoId } = animal;
  const kind = useAnimalText().getKind(animal);
  return (
    <ListRow
      title={getAnimalTitle(animal) || kind}
      subtitle={subtitle ?? joinDetails([kind, breed])}
      onPress={onPress}
      leading={
        <Photo
          photoId={photoId}
          size="thumbnail"
          style={getTileStyle('md')}
          fallback={<PictureTile picture={getSpeciesPicture(species, sex)} />}
        />
      }
    />
  );
}
