import type { SharedAnimal } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpeciesPicture, getTileStyle, ListRow, PictureTile } from '../../../components';
import { getAnimalTitle, joinDetails } from '../../farm';
import { Photo } from '../../photos';

interface SharedAnimalRowProps {
  animal: SharedAnimal;
  subtitle?: string;
  onPress?: () => void;
}

export function SharedAnimalRow({ animal, subtitle, onPress }: SharedAnimalRowProps): ReactNode {
  const { t } = useTranslation();
  const { species, sex, breed, photoId } = animal;
  const kind = t(`animalKind.${species}.${sex}`);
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
